/** A web page cannot print to a file, so the stand-in PDF holds the print job as JSON. */

import type { PrintJob, PrintService } from '@/services/print';

import { encodeDataUri } from './dataUris';

// The server accepts a PDF by this prefix.
const PDF_HEADER = '%PDF-1.4\n';

export function parseFakePdf(bytes: Uint8Array): PrintJob {
  return JSON.parse(new TextDecoder().decode(bytes).slice(PDF_HEADER.length));
}

export const fakePrint: PrintService = {
  async printToPdf(job) {
    const bytes = new TextEncoder().encode(PDF_HEADER + JSON.stringify(job));
    return { uri: encodeDataUri(bytes, 'application/pdf'), delete: () => undefined };
  },
};
