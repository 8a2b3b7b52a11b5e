import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute path of an empty `build/<name>` directory. */
export function createOutputDirectory(name: string): string {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', name);
  rmSync(outputDirectory, { force: true, recursive: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}
