import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
// Source paths start at the project root, so a package's own test directory does not match.
const SCHEDULE_SOURCE = '/assets/schedule.json';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson<Result>(filePath: string, schema: z.ZodType<Result>): Result {
  const { data, error } = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (error) throw new Error(`${filePath}: ${z.prettifyError(error)}`);
  return data;
}

function findBundleProblems(bundlePath: string, sizeMb: number): string[] {
  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `includes the non-production module ${source}`);
  if (!sources.includes(SCHEDULE_SOURCE)) problems.push(`does not include ${SCHEDULE_SOURCE}`);
  if (path.extname(bundlePath) !== '.hbc') problems.push('is not Hermes bytecode');
  if (sizeMb >= MAX_BUNDLE_MB) problems.push(`is not under ${MAX_BUNDLE_MB} MB`);
  return problems;
}

function checkBundles(exportDirectory: string | undefined): void {
  if (!exportDirectory) throw new Error('The exportDirectory argument is missing.');
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'), metadataSchema);

  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(exportDirectory, bundle);
    const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB`);
    for (const problem of findBundleProblems(bundlePath, sizeMb)) {
      console.error(`The ${platform} bundle ${problem}.`);
      process.exitCode = 1;
    }
  }
}

try {
  checkBundles(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  console.error('Pass the output directory of: expo export --platform ios --platform android --source-maps');
  process.exitCode = 1;
}
