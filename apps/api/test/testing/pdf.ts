import { extractText } from 'unpdf';

/** What a reader of the PDF would find on each page, with runs of space as one. */
export async function readPages(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(page => page.replace(/\s+/g, ' '));
}
