import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { devEnvironment } from '../../dev/dev-environment.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
// The dev entry prints `API: <url>`; the release entry logs `"url":"<url>"`.
const URL_PATTERN = /(?:^API: |"url":")(http:\/\/[\d.:]+)/;

/** Runs `entryPath` as a separate process on a free port, and kills it when the test ends. */
export async function startServerProcess(entryPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      ...devEnvironment,
      PORT: '0',
      LOG_LEVEL: 'info',
      SMTP_URL: 'smtp://127.0.0.1:1',
      FLIGHT_SCHEDULE_DAYS: '0',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const sendSignal = async signal => {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  };
  onTestFinished(() => sendSignal('SIGKILL'));

  const logLines = [];
  const baseUrl = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const match = URL_PATTERN.exec(line);
      if (match) resolve(match[1]);
    });
    void exit.then(([exitCode]) => reject(new Error(`${entryPath} exited with code ${exitCode}`)));
  });
  return { baseUrl, api: supertest(baseUrl), logLines, sendSignal };
}
