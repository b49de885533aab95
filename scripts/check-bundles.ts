import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory, runExpoCli } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 7 * BYTES_PER_MB;
const DEV_MODULE_PATTERN = /^\/?(dev|test)\/|\.test\.tsx?$|lokijs/i;

/** The Hermes compiler on npm has no Linux Arm binary. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Returns a function that finds the exported file of a platform by its extension. */
function exportProject(projectDirectory: string, hasBytecode: boolean) {
  const outputDirectory = createTemporaryDirectory();
  runExpoCli(
    [
      ...['export', '--output-dir', outputDirectory],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--source-maps', '--max-workers', '2'],
      ...(hasBytecode ? [] : ['--no-bytecode']),
    ],
    projectDirectory,
  );
  return (platform: string, extension: string) => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
    assert.ok(fileName, `${directory} must contain a ${extension} file`);
    return path.join(directory, fileName);
  };
}

function readModulePaths(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

const findProductionFile = exportProject('.', CAN_COMPILE_BYTECODE);
const findDevFile = exportProject('dev', false);

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(findProductionFile(platform, '.map'));

  // This also confirms the path format on which DEV_MODULE_PATTERN depends.
  void test(`${platform}: the production bundle contains the app`, () => {
    assert.ok(modulePaths.includes('/src/App.tsx'));
  });

  void test(`${platform}: the production bundle has no dev, test or LokiJS module`, () => {
    assert.deepEqual(
      modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath)),
      [],
    );
  });

  void test(
    `${platform}: the bytecode is at most 7 MB`,
    { skip: !CAN_COMPILE_BYTECODE },
    (context) => {
      const sizeBytes = statSync(findProductionFile(platform, '.hbc')).size;
      context.diagnostic(`${platform} bytecode: ${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`);
      assert.ok(
        sizeBytes <= MAX_BYTECODE_BYTES,
        `bytecode is ${sizeBytes} bytes, above ${MAX_BYTECODE_BYTES}`,
      );
    },
  );

  void test(`${platform}: the dev entry bundles the app`, () => {
    const devModulePaths = readModulePaths(findDevFile(platform, '.map'));
    assert.ok(devModulePaths.some((modulePath) => modulePath.endsWith('src/App.tsx')));
  });
}
