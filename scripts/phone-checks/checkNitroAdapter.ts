import { readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';
import { createOutputDirectory, PROJECT_DIRECTORY } from './paths';

const NITRO_SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native-nitro-modules/cpp',
);

/** Type-checks the transfer server's hybrid object against the generated, Nitro and JSI headers. */
export function checkNitroAdapter(): void {
  runCommand('g++', [
    '-std=c++20',
    '-fsyntax-only',
    `-I${createNitroIncludeDirectory()}`,
    '-Inode_modules/react-native/ReactCommon/jsi',
    '-Imodules/transfer-server/nitrogen/generated/shared/c++',
    '-Imodules/transfer-server/cpp',
    'modules/transfer-server/cpp/HybridTransferServer.cpp',
  ]);
}

/** Gradle and CocoaPods flatten Nitro's headers into `<NitroModules/...>`; this does the same. */
function createNitroIncludeDirectory(): string {
  const headerDirectory = createOutputDirectory('nitro-include/NitroModules');
  const relativePaths = readdirSync(NITRO_SOURCE_DIRECTORY, { encoding: 'utf8', recursive: true });

  for (const headerPath of relativePaths.filter(relativePath => relativePath.endsWith('.hpp'))) {
    symlinkSync(
      path.join(NITRO_SOURCE_DIRECTORY, headerPath),
      path.join(headerDirectory, path.basename(headerPath)),
    );
  }
  return path.dirname(headerDirectory);
}
