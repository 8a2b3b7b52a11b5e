import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildPageHtml } from './buildPageHtml';

const outputDirectory = path.join(__dirname, 'generated');

mkdirSync(outputDirectory, { recursive: true });
writeFileSync(
  path.join(outputDirectory, 'pageHtml.ts'),
  `export const pageHtml: string = ${JSON.stringify(buildPageHtml())};\n`,
);
