import { BYTES_PER_MB } from '@efb/shared/records/pilotDocument';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { Tablet } from './tablet';

/** A PDF with numbered pages, padded to about `sizeMb`. */
export async function pdfBytes(pageCount: number, sizeMb = 0) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pageCount; page++) {
    pdf.addPage().drawText(`Chart ${page}`, { x: 60, y: 740, size: 48 });
    pdf.context.register(pdf.context.stream(randomBytes(Math.floor((sizeMb * BYTES_PER_MB) / pageCount))));
  }
  return Buffer.from(await pdf.save());
}

export async function importFile(tablet: Tablet, name: string, bytes: Buffer) {
  const folder = `.cache/playwright/${randomUUID()}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/${name}`, bytes);
  const [chooser] = await Promise.all([
    tablet.page.waitForEvent('filechooser'),
    tablet.tap('Import a PDF or image'),
  ]);
  await chooser.setFiles(`${folder}/${name}`);
}
