import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { replayCase, type ReplayCase } from './replay-case';

/** Prints one line of JSON per file. A file that fails gets a line with `error`. */
async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run --silent replay -- FILE...');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      // npm runs a script in the project's root and keeps the caller's directory in INIT_CWD.
      const bytes = await readFile(path.resolve(String(process.env.INIT_CWD ?? ''), filePath));
      const input = JSON.parse(new TextDecoder().decode(bytes)) as ReplayCase;
      console.log(JSON.stringify(await replayCase(input)));
    } catch (error) {
      const message = error instanceof Error ? error.message : String(error);
      console.log(JSON.stringify({ error: `${filePath}: ${message}` }));
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
