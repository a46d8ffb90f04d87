import { toSentenceCase } from '../format';

export type FuelKind = 'petrol' | 'diesel' | 'electric' | 'fuel-cell' | 'hybrid' | 'diesel-hybrid' | 'other';

/** Keyed by both providers' whole values, since a substring test for "electric" also matches hybrids. */
const FUELS = new Map<string, { kind: FuelKind; label: string }>([
  ['PETROL', { kind: 'petrol', label: 'Petrol' }],
  ['DIESEL', { kind: 'diesel', label: 'Diesel' }],
  ['HEAVY OIL', { kind: 'diesel', label: 'Diesel' }],
  ['ELECTRIC', { kind: 'electric', label: 'Electric' }],
  ['ELECTRICITY', { kind: 'electric', label: 'Electric' }],
  ['FUEL CELLS', { kind: 'fuel-cell', label: 'Fuel cell' }],
  ['HYBRID ELECTRIC', { kind: 'hybrid', label: 'Hybrid' }],
  ['HYBRID ELECTRIC (CLEAN)', { kind: 'hybrid', label: 'Hybrid' }],
  ['ELECTRIC DIESEL', { kind: 'diesel-hybrid', label: 'Diesel hybrid' }],
  ['LPG', { kind: 'other', label: 'LPG' }],
  ['CNG', { kind: 'other', label: 'CNG' }],
  ['LNG', { kind: 'other', label: 'LNG' }],
]);

export function getFuelKind(fuelType: string | undefined): FuelKind {
  return FUELS.get(fuelType?.toUpperCase() ?? '')?.kind ?? 'other';
}

export function formatFuel(fuelType: string): string {
  return FUELS.get(fuelType.toUpperCase())?.label ?? toSentenceCase(fuelType);
}

export function isZeroEmission(fuelType: string | undefined): boolean {
  return ['electric', 'fuel-cell'].includes(getFuelKind(fuelType));
}
