import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { seedDemoAccount } from '@/dev/demo/seedDemoAccount';

import { getLanAddress, startExpo } from './startExpo';
import { superviseProcess } from './superviseProcess';

const PYTHON = 'server/.venv/bin/python';
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock';
/** Every interface by default, so that a phone on the same network reaches the API. */
const API_HOST = process.env.API_HOST ?? '0.0.0.0';
const API_PORT = process.env.API_PORT ?? '8000';
const API_URL = `http://127.0.0.1:${API_PORT}`;
const POLL_INTERVAL_MS = 200;

async function checkPrerequisites(): Promise<void> {
  if (!existsSync('server/.venv/bin/uvicorn')) {
    throw new Error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  const listener = createServer().listen(Number(API_PORT), API_HOST);
  await once(listener, 'listening').catch(() => {
    throw new Error(`Port ${API_PORT} is in use. Stop its process, or set API_PORT to another.`);
  });
  await once(listener.close(), 'close');
}

/** Resolves to false when `server` exits first; it has then printed the cause. */
async function waitUntilHealthy(server: ChildProcess): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(`${API_URL}/health`).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

async function main(): Promise<void> {
  await checkPrerequisites();
  const server = superviseProcess(
    spawn(PYTHON, ['-m', 'dev.server', '--host', API_HOST, '--port', API_PORT], {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, PYTHONPATH: 'server' },
    }),
  );
  if (!(await waitUntilHealthy(server))) return;

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedDemoAccount({ baseUrl: API_URL, fetch }, Date.now(), timeZone);
  superviseProcess(
    startExpo(`http://${getLanAddress()}:${API_PORT}`, { EXPO_PUBLIC_API_PORT: API_PORT }),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
