const MAX_CORRECTION_COUNT = 3;

const LOOK_ALIKES = new Map(
  ['O0', 'I1', 'S5', 'B8', 'Z2', 'G6'].flatMap((pair) => [
    [pair.charAt(0), pair.charAt(1)],
    [pair.charAt(1), pair.charAt(0)],
  ]),
);

/** A format's score is its bonus plus the plate's length, so common, full-length formats rank highest. */
const PLATE_FORMATS = [
  { name: 'current', bonus: 3, pattern: /^[A-HJ-PR-Y]{2}(?!0[01])\d{2}[A-HJ-PR-Z]{3}$/ },
  { name: 'prefix or Q', bonus: 2, pattern: /^[A-HJ-NP-TV-Y][1-9]\d{0,2}[A-HJ-PR-Y]{3}$/ },
  { name: 'suffix', bonus: 2, pattern: /^[A-HJ-PR-Y]{3}[1-9]\d{0,2}[A-HJ-NPR-TV-Y]$/ },
  { name: 'Northern Ireland', bonus: 2, pattern: /^[A-Z]([A-Z][IZ]|I[A-Z])[1-9]\d{0,3}$/ },
  { name: 'diplomatic', bonus: 1, pattern: /^\d{3}[DX]\d{3}$/ },
  { name: 'dateless', bonus: 0, pattern: /^(?=.{2,6}$)([A-Z]{1,3}[1-9]\d{0,3}|[1-9]\d{0,3}[A-Z]{1,3})$/ },
  { name: 'current shape with unissued characters', bonus: -3, pattern: /^[A-Z]{2}\d{2}[A-Z]{3}$/ },
];

export interface PlateMatch {
  registration: string;
  formatScore: number;
  correctionCount: number;
}

function listVariants(text: string): Omit<PlateMatch, 'formatScore'>[] {
  let variants = [{ registration: '', correctionCount: 0 }];
  for (const character of text) {
    const lookAlike = LOOK_ALIKES.get(character);
    variants = variants.flatMap(({ registration, correctionCount }) => {
      const unchanged = { registration: registration + character, correctionCount };
      if (!lookAlike || correctionCount === MAX_CORRECTION_COUNT) return [unchanged];
      return [unchanged, { registration: registration + lookAlike, correctionCount: correctionCount + 1 }];
    });
  }
  return variants;
}

/** Returns every well-formed plate that the normalised `text` is, or becomes by swapping look-alikes. */
export function matchPlateFormats(text: string): PlateMatch[] {
  return listVariants(text).flatMap((variant) => {
    const format = PLATE_FORMATS.find(({ pattern }) => pattern.test(variant.registration));
    return format ? { ...variant, formatScore: format.bonus + text.length } : [];
  });
}

/** Returns up to two plates that a typed `registration` may have been meant as, likeliest first. */
export function suggestRegistrations(registration: string): string[] {
  const corrections = matchPlateFormats(registration).filter((match) => match.correctionCount > 0);
  const fewestCorrections = Math.min(...corrections.map((match) => match.correctionCount));
  return corrections
    .filter((match) => match.correctionCount === fewestCorrections)
    .sort((a, b) => b.formatScore - a.formatScore)
    .slice(0, 2)
    .map((match) => match.registration);
}
