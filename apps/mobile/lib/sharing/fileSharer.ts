/** Opens the system's share sheet. `fileName` has no extension. */
export interface FileSharer {
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCalendarEvent(fileName: string, calendarText: string): Promise<void>;
}
