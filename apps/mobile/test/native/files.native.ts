import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { mlKitPlateReader } from '../../lib/scanner/mlKitPlateReader';
import { expoFileSharer } from '../../lib/sharing/expoFileSharer';

jest.mock('@react-native-ml-kit/text-recognition');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print');
jest.mock('expo-sharing');

function createFile(directory, name) {
  const file = new File(directory, name);
  file.write(name);
  return file;
}

describe('mlKitPlateReader', () => {
  const crop = { originX: 1, originY: 2, width: 30, height: 10 };
  let context;
  let croppedFile;

  beforeEach(() => {
    croppedFile = createFile(Paths.cache, 'cropped.jpg');
    const image = { saveAsync: async () => ({ uri: croppedFile.uri }), release: jest.fn() };
    context = { crop: jest.fn(() => context), renderAsync: jest.fn(async () => image), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    TextRecognition.recognize.mockResolvedValue({
      blocks: [{ lines: [{ text: 'AB12 CDE', frame: { height: 40 } }, { text: 'UK' }] }],
    });
  });

  it('recognises the cropped capture', async () => {
    const lines = await mlKitPlateReader.readText({
      uri: createFile(Paths.cache, 'photo.jpg').uri,
      source: 'camera',
      crop,
    });
    expect(context.crop).toHaveBeenCalledWith(crop);
    expect(TextRecognition.recognize).toHaveBeenCalledWith(croppedFile.uri);
    expect(lines).toEqual([{ text: 'AB12 CDE', height: 40 }, { text: 'UK' }]);
  });

  it.each(['camera', 'library'])('deletes a cached %s photo and its working copy', async (source) => {
    const photo = createFile(Paths.cache, 'photo.jpg');
    await mlKitPlateReader.readText({ uri: photo.uri, source });
    expect([photo.exists, croppedFile.exists]).toEqual([false, false]);
  });

  it('deletes both files when the recogniser throws', async () => {
    const photo = createFile(Paths.cache, 'photo.jpg');
    TextRecognition.recognize.mockImplementation(() => {
      throw new Error('Not linked');
    });
    await expect(mlKitPlateReader.readText({ uri: photo.uri, source: 'camera', crop })).rejects.toThrow(
      'Not linked',
    );
    expect([photo.exists, croppedFile.exists]).toEqual([false, false]);
  });

  it('never deletes a chosen photo outside the cache', async () => {
    const original = createFile(Paths.document, 'original.jpg');
    await mlKitPlateReader.readText({ uri: original.uri, source: 'library' });
    expect(original.exists).toBe(true);
  });
});

describe('expoFileSharer', () => {
  it('shares the printed PDF under its own name', async () => {
    printToFileAsync.mockResolvedValue({ uri: createFile(Paths.cache, 'printed.pdf').uri });
    await expoFileSharer.sharePdf('PlateTale-AB12CDE', '<p>Report</p>');
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/PlateTale-AB12CDE\.pdf$/),
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('printed.pdf');
  });

  it('keeps only the latest shared file', async () => {
    await expoFileSharer.shareCalendarEvent('first', 'BEGIN:VCALENDAR');
    await expoFileSharer.shareCalendarEvent('second', 'BEGIN:VCALENDAR');
    expect(shareAsync.mock.calls.map(([uri]) => new File(uri).exists)).toEqual([false, true]);
  });
});
