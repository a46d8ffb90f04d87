import { addToDate, formatDate, type IsoDate } from '../calendar';
import type { Vehicle } from '../model';

/** The earliest and latest dates on which a vehicle can have been first registered. */
export interface RegistrationPeriod {
  earliestDate: IsoDate;
  latestDate: IsoDate;
  text: string;
}

/** Uses DVSA's date when it agrees with DVLA's month, and otherwise the month, since DVLA sets the tax. */
export function getRegistrationPeriod(vehicle: Vehicle): RegistrationPeriod | undefined {
  const { firstRegistrationDate: date, firstRegistrationMonth: month } = vehicle;
  if (date?.startsWith(month ?? '')) return { earliestDate: date, latestDate: date, text: formatDate(date) };
  if (!month) return undefined;
  const earliestDate = `${month}-01`;
  const latestDate = addToDate(addToDate(earliestDate, 1, 'month'), -1, 'day');
  return { earliestDate, latestDate, text: formatDate(earliestDate, 'monthYear') };
}
