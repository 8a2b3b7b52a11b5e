import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { Semaphore } from 'async-mutex';

const CPP_DIRECTORY = path.join(__dirname, '../../modules/transfer-server/cpp');
const CORE_DIRECTORY = path.join(CPP_DIRECTORY, 'core');
const CACHE_DIRECTORY = path.join(__dirname, '../../build/transfer-server');

const COMPILER = process.env.CXX ?? 'g++';
const COMMON_FLAGS = ['-std=c++20', '-pthread', '-Wall', '-Wextra', '-D_FILE_OFFSET_BITS=64'];

export const RELEASE_FLAGS = ['-O2'];

const compilerSemaphore = new Semaphore(availableParallelism());

function listCoreFiles(extension: string): string[] {
  return readdirSync(CORE_DIRECTORY)
    .filter(name => name.endsWith(extension))
    .map(name => path.join(CORE_DIRECTORY, name));
}

/** Returns the output's path, which holds a hash of everything that the output depends on. */
async function runCompiler(name: string, inputPaths: string[], flags: string[]): Promise<string> {
  const hash = createHash('sha256').update([COMPILER, ...COMMON_FLAGS, ...flags].join(' '));
  for (const filePath of [...inputPaths, ...listCoreFiles('.hpp')]) {
    hash.update(readFileSync(filePath));
  }
  const outputPath = path.join(CACHE_DIRECTORY, `${hash.digest('hex').slice(0, 16)}-${name}`);

  await compilerSemaphore.runExclusive(async () => {
    if (existsSync(outputPath)) {
      return;
    }
    // The rename keeps concurrent and interrupted runs from using a partial output.
    const partialPath = `${outputPath}.${process.pid}`;
    const compilerArguments = [...COMMON_FLAGS, ...flags, `-I${CPP_DIRECTORY}`, ...inputPaths];
    await promisify(execFile)(COMPILER, [...compilerArguments, '-o', partialPath]);
    renameSync(partialPath, outputPath);
  });
  return outputPath;
}

/** Builds `mainPath` with the server core for this computer, and returns the executable's path. */
export async function compileExecutable(mainPath: string, flags: string[]): Promise<string> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const objectPaths = await Promise.all(
    [mainPath, ...listCoreFiles('.cpp')].map(sourcePath =>
      runCompiler(`${path.parse(sourcePath).name}.o`, [sourcePath], [...flags, '-c']),
    ),
  );
  return runCompiler(path.parse(mainPath).name, objectPaths, flags);
}

export function compileHost(flags: string[]): Promise<string> {
  return compileExecutable(path.join(__dirname, 'HostMain.cpp'), flags);
}
