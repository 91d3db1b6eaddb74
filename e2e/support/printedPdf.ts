/** Prints the app's print job with Chromium, as Android does, and reads it back with Poppler. */

import { execFileSync } from 'node:child_process';

import { expect, type Page } from '@playwright/test';

import type { PrintJob } from '@/services/print';

import { API_URL } from './addresses';
import type { TestAccount } from './TestAccount';
import { parseFakePdf } from '../../dev/fakes/fakePrint';

const POINTS_PER_INCH = 72;

/** Waits for the account's only report to be uploaded, and returns what the app printed. */
export async function downloadPrintJob(account: TestAccount): Promise<PrintJob> {
  const findPdfKey = async () => (await account.listRecords('reports'))[0]?.pdfKey;
  await expect.poll(findPdfKey).toBeTruthy();
  const response = await fetch(`${API_URL}/media/${await findPdfKey()}`, {
    headers: { Authorization: `Bearer ${account.session.token}` },
  });
  return parseFakePdf(new Uint8Array(await response.arrayBuffer()));
}

/** Writes a PDF to `path`, and returns the text of each page with its whitespace collapsed. */
export async function printPages(page: Page, job: PrintJob, path: string): Promise<string[]> {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(job.html);
  await page.pdf({
    path,
    width: `${job.width / POINTS_PER_INCH}in`,
    height: `${job.height / POINTS_PER_INCH}in`,
  });
  const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  // A form feed ends each page.
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

/** Lists the lines that leave their box, run into the next cell or reach the footer. */
export function listOverflowingLines(page: Page): Promise<(string | null)[]> {
  return page.locator('main p').evaluateAll((lines) =>
    lines
      .filter((line) => {
        const range = document.createRange();
        range.selectNodeContents(line);
        const { top, bottom } = line.getBoundingClientRect();
        const sheet = line.closest('.page')!;
        const box = line.closest('main > div')!.getBoundingClientRect();
        const footer = sheet.querySelector('footer')!.getBoundingClientRect();
        const nextLine = line.closest('.row > div')?.nextElementSibling?.firstElementChild;
        const maxRight =
          nextLine?.getBoundingClientRect().left ?? sheet.getBoundingClientRect().right;
        return (
          top < box.top - 1 ||
          bottom > Math.min(box.bottom + 1, footer.top) ||
          range.getBoundingClientRect().right > maxRight
        );
      })
      .map((line) => line.textContent),
  );
}
