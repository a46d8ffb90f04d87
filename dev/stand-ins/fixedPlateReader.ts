import type { PlateReader } from '@platetale/mobile/lib/scanner/plateReader';
import type { RecognisedLine } from '@platetale/shared';

/** Returns a reader that finds `lines` in every photo. Assign to `lines` to change the reading. */
export function createFixedPlateReader(): PlateReader & { lines: RecognisedLine[] } {
  const reader = {
    lines: [{ text: 'XY19 ABC' }],
    readText: async (): Promise<RecognisedLine[]> => reader.lines,
  };
  return reader;
}
