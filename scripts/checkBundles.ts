import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
const SCHEDULE_PATH = 'assets/schedule.json';
// Source paths start at the project root, so a package's own test directory does not match.
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson<Result>(filePath: string, schema: z.ZodType<Result>): Result {
  const { data, error } = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (error) throw new Error(`${filePath}: ${z.prettifyError(error)}`);
  return data;
}

/** Source maps omit JSON modules. Hermes stores ASCII strings verbatim, so the longest one marks the asset. */
function readScheduleFingerprint(): string {
  let fingerprint = '';
  JSON.parse(readFileSync(SCHEDULE_PATH, 'utf8'), (_key, value: unknown) => {
    if (typeof value === 'string' && value.length > fingerprint.length && /^[ -~]+$/.test(value))
      fingerprint = value;
    return value;
  });
  if (!fingerprint) throw new Error(`${SCHEDULE_PATH} holds no schedule data.`);
  return fingerprint;
}

function findBundleProblems(bundlePath: string, bytecode: Buffer): string[] {
  const { sources } = readJson(`${bundlePath}.map`, sourceMapSchema);
  const problems = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `includes the non-production module ${source}`);
  if (!bytecode.includes(readScheduleFingerprint())) problems.push(`does not include ${SCHEDULE_PATH}`);
  if (path.extname(bundlePath) !== '.hbc') problems.push('is not Hermes bytecode');
  if (bytecode.length >= MAX_BUNDLE_MB * BYTES_PER_MB) problems.push(`is not under ${MAX_BUNDLE_MB} MB`);
  return problems;
}

function checkBundles(exportDirectory: string | undefined): void {
  if (!exportDirectory) throw new Error('The exportDirectory argument is missing.');
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'), metadataSchema);

  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(exportDirectory, bundle);
    const bytecode = readFileSync(bundlePath);
    console.log(`${platform}: ${(bytecode.length / BYTES_PER_MB).toFixed(2)} MB`);
    for (const problem of findBundleProblems(bundlePath, bytecode)) {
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
