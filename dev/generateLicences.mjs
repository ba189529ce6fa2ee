// Collects the licences of the app's direct dependencies and fonts for the About screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const rootDirectory = path.resolve(import.meta.dirname, '..');
const FONT_LICENCE_FILES = {
  'Plus Jakarta Sans': 'PlusJakartaSans-OFL.txt',
  'Space Grotesk': 'SpaceGrotesk-OFL.txt',
};

function readText(...segments) {
  return readFileSync(path.resolve(rootDirectory, ...segments), 'utf8');
}

/** Joins hard-wrapped lines and drops ruled ones, so that a paragraph fits any screen width. */
function unwrapParagraphs(text) {
  return text
    .replace(/^[-=]{10,}\r?$/gm, '')
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicence(name) {
  const directory = path.join(rootDirectory, 'node_modules', name);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  return {
    name,
    licence: JSON.parse(readText(directory, 'package.json')).license,
    text: fileName ? unwrapParagraphs(readText(directory, fileName)) : '',
  };
}

const packageNames = Object.keys(JSON.parse(readText('package.json')).dependencies);
const fontLicences = Object.entries(FONT_LICENCE_FILES).map(([name, fileName]) => ({
  name,
  licence: 'OFL-1.1',
  text: unwrapParagraphs(readText('assets/fonts', fileName)),
}));

writeFileSync(
  path.join(rootDirectory, 'src/features/about/licences.json'),
  `${JSON.stringify([...fontLicences, ...packageNames.map(readPackageLicence)], null, 2)}\n`,
);
