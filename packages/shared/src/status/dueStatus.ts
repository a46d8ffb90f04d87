import { formatDate, type IsoDate } from '../calendar';
import type { ExternalLink, Tone } from '../model';
import type { Countdown } from './countdown';

/** The content of an MOT or tax status card. */
export interface DueStatus {
  label: string;
  tone: Tone;
  countdown?: Countdown;
  /** Lines beneath the label, most important first. */
  details: string[];
  link?: ExternalLink;
}

export interface StatusDates {
  today: IsoDate;
  /** The UK date on which this half of the report was last fetched. Absent if it never was. */
  fetchedDate?: IsoDate;
}

export const MAY_BE_RENEWED_NOTE = 'It may have been renewed since this check.';

export function describeLastKnown(value: string, fetchedDate: IsoDate): string {
  return `Last known: ${value}. Checked ${formatDate(fetchedDate, 'short')}.`;
}
