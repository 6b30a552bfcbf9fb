import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

/** Prints the addresses and the demo login, then starts Metro on the dev entry. */
export function startExpo(
  apiDescription: string,
  environment: Record<string, string>,
): ChildProcess {
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            http://${getLanAddress()}:${PREVIEW_PORT} in the development build
  API              ${apiDescription}
  Demo login       ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
  Dev controls     F2 in the browser, or the developer menu on the phone
`);
  const expoCli = createRequire(__filename).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', 'dev', '--dev-client', '--port', PREVIEW_PORT],
    {
      stdio: 'inherit',
      env: { ...process.env, ...environment },
    },
  );
}
