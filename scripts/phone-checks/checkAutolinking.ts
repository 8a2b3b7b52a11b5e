import { readdirSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { readCommandJson } from './commands';
import { PROJECT_DIRECTORY } from './paths';
import { type Platform, PLATFORMS } from './platforms';

const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const reactNativeModulesSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });

/** Checks that Gradle and CocoaPods would link every directory of modules/. */
export function checkAutolinking(): void {
  const localNames = readdirSync(path.join(PROJECT_DIRECTORY, 'modules'), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

  for (const platform of PLATFORMS) {
    const linkedNames = listLinkedModuleNames(platform);
    const missingNames = localNames.filter(name => !linkedNames.includes(name));
    if (missingNames.length > 0) {
      throw new Error(`Autolinking for ${platform} does not resolve ${missingNames.join(', ')}`);
    }
  }
}

function listLinkedModuleNames(platform: Platform): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve', platform));
  const { dependencies } = reactNativeModulesSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  return [...modules.map(expoModule => expoModule.packageName), ...Object.keys(dependencies)];
}

function runAutolinking(subcommand: string, platform: Platform): unknown {
  return readCommandJson('node_modules/.bin/expo-modules-autolinking', [
    subcommand,
    '--json',
    `--platform=${platform}`,
  ]);
}
