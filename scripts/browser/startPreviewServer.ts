import { spawn } from 'node:child_process';

import { retry } from 'es-toolkit/function';

const PREVIEW_PORT = 8097;

/** Starts the dev server, unless PREVIEW_URL names one that is already running. */
export async function startPreviewServer(
  expoArguments: string[] = [],
): Promise<{ url: string; stop: () => void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => undefined };

  const server = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--go',
      '--offline',
      '--port',
      String(PREVIEW_PORT),
      ...expoArguments,
    ],
    {
      env: { ...process.env, CI: 'true' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const url = `http://localhost:${PREVIEW_PORT}`;
  await retry(() => fetch(url), { retries: 120, delay: 1000 });
  return { url, stop: () => server.kill() };
}
