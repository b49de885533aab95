import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'position-tracker-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runExpoCli(args: string[], cwd = process.cwd()): string {
  return runNodeScript('expo/bin/cli', args, cwd);
}

export function runAutolinkingCli(args: string[]): string {
  return runNodeScript('expo/bin/autolinking', args, process.cwd());
}

function runNodeScript(moduleName: string, args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(moduleName), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
