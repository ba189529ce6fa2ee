import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** Fills the open date picker with `date` (YYYY-MM-DD) and confirms it. */
export async function pickDate(page, date) {
  await page.getByRole('dialog').getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Fills the open time picker with `time` (HH:MM) and confirms it. */
export async function pickTime(page, time) {
  await page.getByRole('dialog').getByLabel('Time', { exact: true }).fill(time);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

/** Presses `button` and answers the file picker with a path or {name, mimeType, buffer}. */
export async function pickFile(page, button, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

/** Presses `button` and returns the {name, buffer} of the file that the app opens or shares. */
export async function receiveFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Shares a file, given as a path or {name, mimeType, buffer}, to the app from another app. */
export async function shareFileToApp(page, file) {
  const {
    name,
    mimeType = '',
    buffer,
  } = typeof file === 'string' ? { name: path.basename(file), buffer: await readFile(file) } : file;
  const dataTransfer = await page.evaluateHandle(
    ([fileName, type, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], fileName, { type }));
      return transfer;
    },
    [name, mimeType, [...buffer]],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Shares text, such as a link, to the app from another app. */
export async function shareTextToApp(page, text) {
  const dataTransfer = await page.evaluateHandle((sharedText) => {
    const transfer = new DataTransfer();
    transfer.setData('text/plain', sharedText);
    return transfer;
  }, text);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** Opens an entente:// link in the running app. */
export async function openLink(page, url) {
  await page.evaluate((link) => {
    window.location.hash = link;
  }, url);
}

/** Returns the locator of the link that the app last handed to another app. */
export function getOpenedUrl(page) {
  return page.getByRole('status', { name: 'Opened in another app' }).last().getByRole('link');
}
