import type { Browser, Locator } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const BRIEF_HTML_PATH = join(__dirname, '../documents/riverside-brief.html');
const LETTER_PAGE_PIXELS = { width: 816, height: 1056 };

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

async function printPdf(browser: Browser, name: string, html: string): Promise<TestFile> {
  const page = await browser.newPage();
  await page.setContent(html);
  const buffer = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return { name, mimeType: 'application/pdf', buffer };
}

export function createBriefPdf(browser: Browser): Promise<TestFile> {
  return printPdf(browser, 'riverside-brief.pdf', readFileSync(BRIEF_HTML_PATH, 'utf8'));
}

/** Creates a PDF whose only content is a picture of the brief's text. */
export async function createScannedPdf(browser: Browser): Promise<TestFile> {
  const page = await browser.newPage({ viewport: LETTER_PAGE_PIXELS, isMobile: false });
  await page.setContent(readFileSync(BRIEF_HTML_PATH, 'utf8'));
  const image = await page.screenshot({ type: 'jpeg' });
  await page.close();
  const html = `<img width="700" src="data:image/jpeg;base64,${image.toString('base64')}">`;
  return printPdf(browser, 'scanned-brief.pdf', html);
}

/** Taps `control`, and answers the file picker that it opens with a file or a file's path. */
export async function pickFile(control: Locator, file: TestFile | string): Promise<void> {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.tap(),
  ]);
  await fileChooser.setFiles(file);
}
