import { existsSync, renameSync } from 'node:fs';
import path from 'node:path';

/** Renames the file within its directory, as "a (2).mp3" if "a.mp3" exists. Returns the new path. */
export function renameUpload(uploadPath: string, fileName: string): string {
  const directory = path.dirname(uploadPath);
  const { base, name, ext } = path.parse(fileName);
  let targetPath = path.join(directory, base);
  for (let copyNumber = 2; existsSync(targetPath); copyNumber += 1) {
    targetPath = path.join(directory, `${name} (${copyNumber})${ext}`);
  }
  renameSync(uploadPath, targetPath);
  return targetPath;
}
