import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleViolations, type Bundle } from '@/dev/checks/bundleViolations';

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformSchema, ios: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJsonFile(filePath: string): unknown {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist; run npm run build first`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundle(bundlePath: string): Bundle {
  const { sources } = sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`));
  return { bytes: readFileSync(bundlePath), modulePaths: sources };
}

const outputDirectory = process.argv[2] ?? 'dist';
const { fileMetadata } = metadataSchema.parse(
  readJsonFile(path.join(outputDirectory, 'metadata.json')),
);

for (const [platform, files] of Object.entries(fileMetadata)) {
  const bundle = readBundle(path.join(outputDirectory, files.bundle));
  const violations = findBundleViolations(bundle);
  const sizeMb = (bundle.bytes.length / 1e6).toFixed(2);
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, ${sizeMb} MB, ${violations.length} violations`,
  );
  for (const violation of violations) console.error(`The ${platform} bundle ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}
