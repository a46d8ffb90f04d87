import type { RecognisedLine } from '@platetale/shared';

import type { CropRectangle } from './guide';

export interface PlatePhoto {
  uri: string;
  source: 'camera' | 'library';
  crop?: CropRectangle;
}

export interface PlateReader {
  /** Recognises the text in `photo` on the device, then discards the photo whether or not that succeeded. */
  readText(photo: PlatePhoto): Promise<RecognisedLine[]>;
}
