import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { STAND_IN_CREDENTIALS } from './ig-stand-in/credentials';
import { startIgStandIn } from './ig-stand-in/server';
import { STAND_IN_PORT } from './stand-in-address';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    // Listens on every interface, so that a development build on a phone can connect.
    lan: { type: 'boolean', default: false },
  },
});

function printInstructions(): void {
  console.log(`\nPreview       http://localhost:${options.port}`);
  console.log(`Control page  http://127.0.0.1:${STAND_IN_PORT}\n`);
  console.table(Object.values(STAND_IN_CREDENTIALS));
  console.log('Press Ctrl-C to stop.\n');
}

async function startDevServers(): Promise<void> {
  const host = options.lan ? '0.0.0.0' : '127.0.0.1';
  const standIn = await startIgStandIn({ host, port: STAND_IN_PORT });
  printInstructions();

  const expoArguments = ['start', __dirname, '--port', options.port];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // Without a terminal as its input, Expo does not clear the instructions from the screen.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await standIn.close();
  process.exitCode = expo.exitCode ?? 0;
}

startDevServers().catch((error: unknown) => {
  console.error(`Could not start: ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
});
