import { addToDate, type IsoDate } from '../calendar';
import type { Vehicle } from '../model';

type DateRange = readonly [IsoDate, IsoDate];

const GREAT_BRITAIN_2020_EXPIRIES: DateRange = ['2020-03-30', '2020-07-31'];
const NORTHERN_IRELAND_2020_EXPIRIES: DateRange = ['2020-03-24', '2021-03-23'];

/** Northern Ireland's Temporary Exemption Certificates, for cars first registered in these years. */
const TEMPORARY_EXEMPTION: { expiries: DateRange; registrations: DateRange } = {
  expiries: ['2024-06-01', '2026-05-31'],
  registrations: ['2017-06-01', '2021-05-31'],
};

function isWithinRange(date: IsoDate | undefined, [start, end]: DateRange): boolean {
  return date !== undefined && date >= start && date <= end;
}

/** Returns `expiryDate` plus any lawful extension that the test record may not show. */
export function applyLawfulExtension(
  expiryDate: IsoDate,
  vehicle: Vehicle,
  isNorthernIreland: boolean,
): IsoDate {
  if (!isNorthernIreland) {
    return isWithinRange(expiryDate, GREAT_BRITAIN_2020_EXPIRIES)
      ? addToDate(expiryDate, 6, 'month')
      : expiryDate;
  }
  const hasTemporaryExemption =
    isWithinRange(expiryDate, TEMPORARY_EXEMPTION.expiries) &&
    isWithinRange(vehicle.firstRegistrationDate ?? vehicle.firstUsedDate, TEMPORARY_EXEMPTION.registrations);
  const isExtended = hasTemporaryExemption || isWithinRange(expiryDate, NORTHERN_IRELAND_2020_EXPIRIES);
  return isExtended ? addToDate(expiryDate, 1, 'year') : expiryDate;
}
