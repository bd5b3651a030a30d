import { chromium, type Page } from '@playwright/test';
import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import { launchOptions } from './chromium';
import { variant } from './screenshotVariant';

const MAX_COLUMN_COUNT = 5;

function renderFigure(path: string): string {
  return `<figure>
    <figcaption>${basename(path, '.png')}</figcaption>
    <img src="data:image/png;base64,${readFileSync(path, 'base64')}">
  </figure>`;
}

async function writeContactSheet(page: Page, screenshotPaths: string[], outputPath: string) {
  const columnCount = Math.min(screenshotPaths.length, MAX_COLUMN_COUNT);
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${variant.viewport.width}px);
        gap: 16px; padding: 16px; background: #555; color: #fff; font: 15px/24px Inter, sans-serif }
      figure { margin: 0 }
      img { display: block; width: 100%; border-radius: 24px }
    </style>
    <main>${screenshotPaths.map(renderFigure).join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
}

/** Writes one image per feature, with the screens that this run captured side by side. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenshotPaths = new Set<string>();

  onTestEnd(_test: TestCase, result: TestResult): void {
    for (const { path } of result.attachments) {
      if (path?.startsWith(variant.outputDirectory)) this.screenshotPaths.add(path);
    }
  }

  async onEnd(): Promise<void> {
    if (this.screenshotPaths.size === 0) return;
    const paths = [...this.screenshotPaths];
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage();
    for (const featureDirectory of new Set(paths.map((path) => dirname(path)))) {
      const featurePaths = paths.filter((path) => dirname(path) === featureDirectory);
      await writeContactSheet(page, featurePaths, `${featureDirectory}.png`);
      console.log(`Contact sheet: ${featureDirectory}.png`);
    }
    await browser.close();
  }
}
