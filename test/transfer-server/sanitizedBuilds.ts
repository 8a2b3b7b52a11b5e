import path from 'node:path';

import { compileExecutable, compileHost } from '../../scripts/transfer-host/compileExecutable';

// ThreadSanitizer cannot be combined with AddressSanitizer, so it needs a run of its own.
const SANITIZERS = process.env.SANITIZERS ?? 'address,undefined';

const FLAGS = [
  '-g1',
  `-fsanitize=${SANITIZERS}`,
  '-fno-sanitize-recover=all',
  '-D_GLIBCXX_ASSERTIONS',
];

export const COMPILE_TIMEOUT_MS = 300_000;

export function compileSanitizedHost() {
  return compileHost(FLAGS);
}

export function compilePrintParts() {
  return compileExecutable(path.join(__dirname, 'PrintParts.cpp'), FLAGS);
}
