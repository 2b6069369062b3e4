import type { DocumentOutput } from '~/services/pdf/export-pdf';
import { buildPageStyle } from '~/services/pdf/paper';

/** Prints through the dev server's Chromium. A download stands in for the share sheet. */
export function createBrowserDocuments(apiUrl: string): DocumentOutput {
  return {
    async printPdf(html, paper) {
      const response = await fetch(`${apiUrl}/dev/print`, {
        method: 'POST',
        body: html + buildPageStyle(paper),
      });
      if (!response.ok) throw new Error(`POST /dev/print failed with status ${response.status}`);
      return URL.createObjectURL(await response.blob());
    },
    sharePdf: async (uri, fileName) =>
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click(),
  };
}
