import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Imports the .mjs files directly in directory, in name order. */
export function importModules(directory) {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.mjs'));
  return Promise.all(
    fileNames.sort().map((fileName) => import(pathToFileURL(path.join(directory, fileName)))),
  );
}
