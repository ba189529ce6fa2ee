// Checks what can be checked of a release without the phone SDKs.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAutolinking, checkBundle, checkCodegen } from './phoneChecks.mjs';
import { OUTPUT_DIRECTORY } from './runCommand.mjs';
import { checkServerBinary } from './serverChecks.mjs';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkBundle('android');
checkBundle('ios');
checkAutolinking();
checkCodegen();
checkServerBinary();
