// Joins server/openapi/*.yaml into server/openapi.yaml, then generates the Gin interface and the
// app's API types from it.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import YAML from 'yaml';
import { expandEntity } from './entityOperations.mjs';

const rootDirectory = path.resolve(import.meta.dirname, '..');
const serverDirectory = path.join(rootDirectory, 'server');
const partDirectory = path.join(serverDirectory, 'openapi');
const documentPath = path.join(serverDirectory, 'openapi.yaml');
const BASE_PART = 'base.yaml';

function readPart(fileName) {
  return YAML.parse(readFileSync(path.join(partDirectory, fileName), 'utf8'), { merge: true });
}

function addDefinitions(target, definitions, fileName) {
  for (const [name, definition] of Object.entries(definitions ?? {})) {
    if (name in target) {
      throw new Error(`${fileName} defines ${name}, which another part already defines`);
    }
    target[name] = definition;
  }
}

function addPart(document, part, fileName) {
  for (const [routePath, operations] of Object.entries(part.paths ?? {})) {
    document.paths[routePath] ??= {};
    addDefinitions(document.paths[routePath], operations, `${fileName} (${routePath})`);
  }
  for (const [section, definitions] of Object.entries(part.components ?? {})) {
    document.components[section] ??= {};
    addDefinitions(document.components[section], definitions, fileName);
  }
}

function joinParts() {
  const document = readPart(BASE_PART);
  const fileNames = readdirSync(partDirectory).filter((name) => name !== BASE_PART);
  for (const fileName of fileNames.sort()) {
    const part = readPart(fileName);
    for (const [name, entity] of Object.entries(part['x-entities'] ?? {})) {
      addPart(document, expandEntity(name, entity), fileName);
    }
    addPart(document, part, fileName);
  }
  return document;
}

writeFileSync(
  documentPath,
  '# Generated from openapi/*.yaml by `npm run generate`. Do not edit.\n' +
    YAML.stringify(joinParts(), { aliasDuplicateObjects: false, lineWidth: 100, version: '1.1' }),
);
execFileSync('go', ['generate', './internal/api'], { cwd: serverDirectory, stdio: 'inherit' });
writeFileSync(
  path.join(rootDirectory, 'src/api/schema.d.ts'),
  '// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n' +
    astToString(await openapiTypeScript(pathToFileURL(documentPath))),
);
