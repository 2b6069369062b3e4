import { rejectAfterTimeout } from '~/services/promises';

import { buildPdfSource, type ExportContext, type ExportRequest } from './build-pdf-source';
import { type Paper, selectPaper } from './paper';

const PRINT_TIMEOUT_MS = 90_000;

export interface DocumentOutput {
  /** Prints HTML to a temporary PDF file and returns its URI. */
  printPdf(html: string, paper: Paper): Promise<string>;
  /** Opens the share sheet for a printed file, under `fileName`. */
  sharePdf(uri: string, fileName: string): Promise<void>;
}

/** Prints a client's file, or a part of it, and opens the share sheet unless `signal` was aborted meanwhile. */
export async function exportPdf(
  context: ExportContext & { documents: DocumentOutput; signal?: AbortSignal },
  request: ExportRequest,
): Promise<void> {
  const { documents, localizer, signal } = context;
  const { html, fileName } = await buildPdfSource(context, request);
  const uri = await rejectAfterTimeout(
    documents.printPdf(html, selectPaper(localizer.regionCode)),
    PRINT_TIMEOUT_MS,
  );
  if (!signal?.aborted) await documents.sharePdf(uri, fileName);
}
