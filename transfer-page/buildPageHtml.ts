import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { darkPalette, lightPalette, type Palette } from '../src/theme/colors';

const ICON_PATH = path.join(__dirname, '../assets/icon/icon.svg');

function bundleEntry(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, entryPath)],
    bundle: true,
    minify: true,
    write: false,
    loader: { '.ttf': 'dataurl' },
    target: ['chrome103', 'firefox100', 'safari16'],
  });
  return outputFiles.map(file => file.text).join('');
}

function formatColorProperties(colors: Palette): string {
  const properties = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${properties.join(';')}}`;
}

/** Returns the page as one document that loads no other resource. */
export function buildPageHtml(): string {
  const iconUrl = `data:image/svg+xml;base64,${readFileSync(ICON_PATH, 'base64')}`;
  const styles = [
    formatColorProperties(lightPalette),
    `@media (prefers-color-scheme:dark){${formatColorProperties(darkPalette)}}`,
    bundleEntry('styles/index.css'),
  ].join('');

  // Replacer functions keep "$&" and similar sequences in the bundles literal.
  return readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replaceAll('{{iconUrl}}', iconUrl)
    .replace('<!-- styles -->', () => `<style>${styles}</style>`)
    .replace('<!-- script -->', () => `<script>${bundleEntry('src/main.ts')}</script>`);
}
