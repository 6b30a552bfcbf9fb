import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ApiTransport } from '@/services/api/ApiTransport';
import { createHttpTransport } from '@/services/api/createHttpTransport';

import { findFreePort, LOOPBACK_HOST } from './loopback';
import { waitUntil } from './waitUntil';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');

export interface ApiServer {
  transport: ApiTransport;
  kill(): Promise<void>;
  /** Starts a killed server again, on the same port and database. */
  start(): Promise<void>;
  /** Kills the server and drops its database. */
  dispose(): Promise<void>;
}

/** With no DATABASE_URL, libpq takes the server from the PG* variables. */
function createDatabaseUrl(serverUrl = process.env.DATABASE_URL || 'postgresql:///'): string {
  const url = new URL(serverUrl);
  url.pathname = `/daypearl_integration_${randomBytes(8).toString('hex')}`;
  return url.href;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Starts the real server on a free port with a new database. `settings` are its variables. */
export async function startApiServer(settings: Record<string, string> = {}): Promise<ApiServer> {
  const port = await findFreePort();
  const baseUrl = `http://${LOOPBACK_HOST}:${port}`;
  const processOptions = {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      ...settings,
      PYTHONPATH: 'server',
      DATABASE_URL: createDatabaseUrl(settings.DATABASE_URL),
    },
  };
  let child: ChildProcess;

  async function start(): Promise<void> {
    const serverArguments = ['-m', 'dev.server', '--host', LOOPBACK_HOST, '--port', String(port)];
    child = spawn(PYTHON_PATH, serverArguments, { ...processOptions, stdio: 'pipe' });
    let errorOutput = '';
    child.stdout?.resume();
    child.stderr?.on('data', (chunk) => (errorOutput += chunk));
    await waitUntil('the API server is healthy', async () => {
      if (hasExited(child)) throw new Error(`The API server exited: ${errorOutput}`);
      const response = await fetch(`${baseUrl}/health`).catch(() => null);
      return response?.ok === true;
    });
  }

  async function kill(): Promise<void> {
    if (hasExited(child)) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async function dispose(): Promise<void> {
    await kill();
    await promisify(execFile)(PYTHON_PATH, ['-m', 'dev.server.drop_database'], processOptions);
  }

  await start();
  return { transport: createHttpTransport(baseUrl), kill, start, dispose };
}
