import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './paths';

const COMMAND_OPTIONS = {
  cwd: PROJECT_DIRECTORY,
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
};

/** Throws if `executable` is missing or exits with a nonzero status. */
export function runCommand(executable: string, args: string[]): void {
  execFileSync(executable, args, { ...COMMAND_OPTIONS, stdio: 'inherit' });
}

export function readCommandJson(executable: string, args: string[]): unknown {
  return JSON.parse(execFileSync(executable, args, { ...COMMAND_OPTIONS, encoding: 'utf8' }));
}
