import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

type NativePackage = { name: string; directory: string };

const NATIVE_ENTRY_PATTERN = /^(android|ios|apple|expo-module\.config\.json|.+\.podspec)$/;

const lockfileSchema = z.object({ packages: z.record(z.string(), z.unknown()) });

/** Includes transitive and dev packages: autolinking builds native code that nothing imports. */
export function listNativePackages(): NativePackage[] {
  const lockfileText = readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8');
  return Object.keys(lockfileSchema.parse(JSON.parse(lockfileText)).packages)
    .filter((packagePath) => packagePath !== '')
    .map((packagePath) => ({
      name: packagePath.replace(/^.*node_modules\//, ''),
      directory: path.join(PROJECT_DIRECTORY, packagePath),
    }))
    .filter(
      ({ directory }) =>
        existsSync(directory) &&
        readdirSync(directory).some((entry) => NATIVE_ENTRY_PATTERN.test(entry)),
    );
}
