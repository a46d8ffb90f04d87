import type { FileSharer } from '@platetale/mobile/lib/sharing/fileSharer';

export const browserFileSharer: FileSharer = {
  /** Opens the report in a new tab with the print dialog, which can save it as a PDF. */
  async sharePdf(_fileName, html) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!tab) throw new Error('window.open was blocked');
    tab.addEventListener('load', () => tab.print());
  },
  async shareCalendarEvent(fileName, calendarText) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([calendarText], { type: 'text/calendar' }));
    link.download = `${fileName}.ics`;
    link.click();
  },
};
