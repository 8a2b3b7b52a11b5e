import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runCommand } from './commands';
import { createOutputDirectory } from './paths';
import { type Platform, PLATFORMS } from './platforms';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}/hermesc`;

// Source map paths are relative to the project and start with a slash.
const ENTRY_SOURCE_PATH = '/index.js';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|__tests__)\//;

const sourceMapSchema = z.object({
  sections: z.array(z.object({ map: z.object({ sources: z.array(z.string()) }) })),
});

/** Bundles each platform as Gradle and Xcode do, and compiles the result to Hermes bytecode. */
export function checkReleaseBundles(): void {
  for (const platform of PLATFORMS) {
    const outputDirectory = createOutputDirectory(`bundles/${platform}`);
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;

    createBundle(platform, bundlePath, sourceMapPath);
    assertReleaseSources(sourceMapPath);
    runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
  }
}

function createBundle(platform: Platform, bundlePath: string, sourceMapPath: string): void {
  runCommand('node_modules/.bin/expo', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function assertReleaseSources(sourceMapPath: string): void {
  const { sections } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  const sourcePaths = sections.flatMap(section => section.map.sources);

  // If the path format changed, DEVELOPMENT_SOURCE_PATTERN would silently match nothing.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_SOURCE_PATH}`);
  }

  const developmentPaths = sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentPaths.join(', ')}`);
  }
}
