// Exports both phone bundles, and fails if one holds development code or exceeds the size goal.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MB = 1_000_000;
const SIZE_GOAL_MB = 8;
const APP_SOURCE_PREFIX = '/apps/mobile/';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** The bundle's source files that belong to the app, relative to the project. */
function listAppSources(bundlePath: string): string[] {
  return readJson<{ sources: string[] }>(`${bundlePath}.map`)
    .sources.filter((source) => source.startsWith(APP_SOURCE_PREFIX))
    .map((source) => source.slice(APP_SOURCE_PREFIX.length));
}

/** Prints the bundle's size and returns its violations. */
function checkBundle(platform: string, bundlePath: string): string[] {
  const sources = listAppSources(bundlePath);
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  const sizeNote = HAS_BYTECODE
    ? `of Hermes bytecode (goal: at most ${SIZE_GOAL_MB} MB)`
    : 'of JavaScript (no Hermes compiler on this system, so the goal is not checked)';
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB ${sizeNote}, ${sources.length} app modules`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development file ${source}`);
  // Guards this check against a change in the form of the source map's paths.
  if (!sources.includes('index.tsx')) violations.push('has no index.tsx in its source map');
  if (HAS_BYTECODE && sizeMb > SIZE_GOAL_MB) violations.push(`exceeds ${SIZE_GOAL_MB} MB`);
  return violations.map((violation) => `The ${platform} bundle ${violation}.`);
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'sandglass-export-'));
try {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps', '--max-workers', '2'],
    ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const violations = PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
