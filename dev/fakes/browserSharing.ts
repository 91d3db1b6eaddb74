import type { OutgoingFile, SharingService } from '@/services/sharing';

import { decodeDataUri } from './dataUris';
import { parseFakePdf } from './fakePrint';

function downloadContent(name: string, content: BlobPart): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A stand-in PDF is downloaded as its HTML, which the browser can print. */
function downloadFile({ uri, name, mimeType }: OutgoingFile): void {
  const bytes = decodeDataUri(uri);
  if (mimeType === 'application/pdf') downloadContent(`${name}.html`, parseFakePdf(bytes).html);
  else downloadContent(name, bytes);
}

export const browserSharing: SharingService = {
  shareFile: async (file) => downloadFile(file),
  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
