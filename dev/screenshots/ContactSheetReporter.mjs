import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLOR_SCHEMES, getCaptureOptions } from './options.mjs';

const COLUMN_COUNT = 5;
const SCREENS_PER_SHEET = 10;

function renderSheet(filePaths, screenWidth) {
  const figures = filePaths.map(
    (filePath) => `
      <figure>
        <figcaption>${path.basename(filePath, '.png')}</figcaption>
        <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
      </figure>`,
  );
  const columnCount = Math.min(COLUMN_COUNT, filePaths.length);
  return `
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 12px;
             padding: 12px; background: #d9d5e5; font: 15px/24px sans-serif; }
      figure { margin: 0; }
      img { display: block; width: ${screenWidth}px; border-radius: 24px; }
    </style>
    <main>${figures.join('')}</main>`;
}

/** Joins the screenshots of this run into sheets, per scenario file and colour scheme. */
export default class ContactSheetReporter {
  filePathsBySheetName = new Map();

  onBegin(config) {
    this.launchOptions = config.projects[0].use.launchOptions;
  }

  onTestEnd(test, result) {
    const feature = path.basename(test.location.file, '.mjs');
    for (const colorScheme of COLOR_SCHEMES) {
      const sheetName = `${feature}-${colorScheme}`;
      const filePaths = result.annotations
        .filter(({ type }) => type === `screenshot-${colorScheme}`)
        .map(({ description }) => description);
      const earlierPaths = this.filePathsBySheetName.get(sheetName) ?? [];
      this.filePathsBySheetName.set(sheetName, [...earlierPaths, ...filePaths]);
    }
  }

  async onEnd() {
    if (this.filePathsBySheetName.size === 0) {
      return;
    }
    const { outputDirectory, viewport } = getCaptureOptions();
    const browser = await chromium.launch(this.launchOptions);
    const page = await browser.newPage();
    for (const [sheetName, filePaths] of this.filePathsBySheetName) {
      for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
        const sheetNumber = index / SCREENS_PER_SHEET + 1;
        const sheetPath = path.join(outputDirectory, `${sheetName}-${sheetNumber}.png`);
        const sheetFiles = filePaths.slice(index, index + SCREENS_PER_SHEET);
        await page.setContent(renderSheet(sheetFiles, viewport.width));
        await page.locator('main').screenshot({ path: sheetPath });
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
    await browser.close();
  }
}
