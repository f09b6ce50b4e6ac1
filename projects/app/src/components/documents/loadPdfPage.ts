/** pdf.js is a third of the app, so it is loaded only for a pilot who has a PDF. */
export function loadPdfPage(): Promise<typeof import('./PdfPage')> {
  return import('./PdfPage');
}
