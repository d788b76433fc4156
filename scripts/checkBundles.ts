// Exports the production bundles, prints their sizes and fails if one contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|jest|server|src\/testing|src\/.*__tests__)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      '--source-maps',
      '--output-dir',
      OUTPUT_DIRECTORY,
    ],
    // The bundles are only inspected, so any valid URL will do.
    { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env } },
  );
}

function assertProductionSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  // If the source map's path format changed, the pattern would match nothing and always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map of ${bundlePath} does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains non-production files: ${forbiddenSources.join(', ')}`);
  }
}

exportBundles();

const { fileMetadata }: ExportMetadata = JSON.parse(
  readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
);
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  assertProductionSources(bundlePath);
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode, no dev or test files`);
}
