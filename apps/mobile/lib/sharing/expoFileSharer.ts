import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from './fileSharer';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the stylesheet's page margins and takes these. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The receiving app may read a file after the sheet closes, so each share deletes the previous one's file. */
function createShareFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}

export const expoFileSharer: FileSharer = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGINS });
    const file = createShareFile(`${fileName}.pdf`);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCalendarEvent(fileName, calendarText) {
    const file = createShareFile(`${fileName}.ics`);
    file.write(calendarText);
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
  },
};
