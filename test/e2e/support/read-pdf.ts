import { extractText, getDocumentProxy } from 'unpdf';

export async function readPdf(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pages } = await extractText(pdf);
  const { width } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pages, text: pages.join(' ').replace(/\s+/g, ' '), pageWidth: Math.round(width) };
}
