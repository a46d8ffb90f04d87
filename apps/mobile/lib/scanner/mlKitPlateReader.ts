import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PlatePhoto, PlateReader } from './plateReader';

/** Saves the cropped photo as an upright JPEG. ML Kit on iOS reports rotated frames for any other orientation. */
async function saveWorkingCopy({ uri, crop }: PlatePhoto): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await (crop ? context.crop(crop) : context).renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG }).finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

function deleteFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn('Could not delete a scanned photo from the cache', error);
  }
}

export const mlKitPlateReader: PlateReader = {
  async readText(photo) {
    // The picker returns a copy in the app's cache. A file anywhere else would be the user's original.
    const isTemporary = photo.source === 'camera' || photo.uri.startsWith(Paths.cache.uri);
    const temporaryUris = isTemporary ? [photo.uri] : [];
    try {
      const workingUri = await saveWorkingCopy(photo);
      temporaryUris.push(workingUri);
      const { blocks } = await TextRecognition.recognize(workingUri);
      return blocks.flatMap((block) =>
        block.lines.map(({ text, frame }) => ({ text, height: frame?.height })),
      );
    } finally {
      temporaryUris.forEach(deleteFile);
    }
  },
};
