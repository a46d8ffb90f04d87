import type { Vehicle } from '../model';
import { findModelFigures } from './figures';

export type VehicleClass = 'car' | 'van' | 'motorcycle' | 'other' | 'unknown';

const CLASSES_BY_TYPE_APPROVAL: [RegExp, VehicleClass][] = [
  [/^M1G?$/i, 'car'],
  [/^N1G?$/i, 'van'],
  [/^L[1-5]/i, 'motorcycle'],
  [/^[LMNOT]\d/i, 'other'],
];

/** "2 AXLE RIGID BODY" is absent, since it covers cars, vans and lorries alike. */
const CLASSES_BY_WHEELPLAN: [RegExp, VehicleClass][] = [
  [/^2[ -]WHEEL/i, 'motorcycle'],
  [/^3[ -]|MULTI|ARTIC|CRAWLER/i, 'other'],
];

function matchClass(rows: [RegExp, VehicleClass][], value = ''): VehicleClass | undefined {
  return rows.find(([pattern]) => pattern.test(value))?.[1];
}

/** Decides by type approval, then wheelplan, then a known car model. */
export function getVehicleClass(vehicle: Vehicle): VehicleClass {
  const isKnownCarModel =
    findModelFigures(vehicle) !== undefined && !/\b(VAN|COMMERCIAL)\b/i.test(vehicle.model ?? '');
  return (
    matchClass(CLASSES_BY_TYPE_APPROVAL, vehicle.typeApproval) ??
    matchClass(CLASSES_BY_WHEELPLAN, vehicle.wheelplan) ??
    (isKnownCarModel ? 'car' : 'unknown')
  );
}
