import { toSentenceCase } from '../format';
import type { Vehicle } from '../model';

/** Words whose usual spelling the general rules in `formatWord` get wrong. */
const IRREGULAR_WORDS = `
  SEAT MINI BSA DAF LEVC MAN ORA AJS AC McLaren SsangYong DeLorean
  EcoSport EcoBoost BlueMotion BlueHDi PureTech MiTo xDrive sDrive ProCeed
  AMG GTI GTE GTA GTO TDI TSI FSI TFSI SDI CDI HDi dCi TDCi CDTi CRDi SRi SXi GDi VVT VTEC MPI
  SE SEL HSE ES EX LE XE XLE EV PHEV MHEV HEV SUV AWD ASX IS UX iQ iX ID
  CLA CLE GLA GLE EQA EQB EQC EQE EQS MGA`;

const USUAL_SPELLINGS = new Map(
  IRREGULAR_WORDS.trim()
    .split(/\s+/)
    .map((word) => [word.toUpperCase(), word]),
);

function formatWord(word: string): string {
  const usualSpelling = USUAL_SPELLINGS.get(word);
  if (usualSpelling) return usualSpelling;
  // Hyundai i10 and ix35, BMW i3 and 320d.
  if (/^(I\d{1,3}|IX\d{2}|\d{3}[DIE])$/.test(word)) return word.toLowerCase();
  // Codes and initialisms: A3, RAV4, BMW, CR-V.
  if (/\d/.test(word) || !/[AEIOU]|.{3}Y|Y.{2}/.test(word)) return word;
  return toSentenceCase(word);
}

/** Converts a provider's make or model to its usual case: "Ford", "BMW", "CR-V". */
function formatName(name: string): string {
  return name
    .toUpperCase()
    .replace(/[^\s\-./()+!&]+/g, formatWord)
    .replace(/\bE-Tron\b/, 'e-tron');
}

/** Returns "Ford Focus", or whichever of make and model is recorded. */
export function formatVehicleLabel(vehicle: Pick<Vehicle, 'make' | 'model'>): string {
  const { make = '', model = '' } = vehicle;
  const modelIncludesMake = `${model} `.toUpperCase().startsWith(`${make} `.toUpperCase());
  return formatName(modelIncludesMake ? model : `${make} ${model}`).trim() || 'Make not recorded';
}
