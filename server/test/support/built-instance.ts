import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface BuiltInstance {
  url: string;
  port: number;
  process: ChildProcess;
  /** Returns everything that the process has printed. */
  readLog(): Promise<string>;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function runNpmScript(
  scriptName: string,
  settings: NodeJS.ProcessEnv = {},
): Promise<void> {
  const child = spawn('npm', ['run', '--silent', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: 'inherit',
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`npm run ${scriptName} exited with code ${child.exitCode}`);
  }
}

/**
 * Starts dist/main.js on loopback, on `settings.PORT` or a free port. It sees only `settings`,
 * never the developer's environment or .env file, so it cannot reach a real provider.
 */
export async function startBuiltInstance(
  workingDirectory: string,
  settings: NodeJS.ProcessEnv,
): Promise<BuiltInstance> {
  const port = Number(settings.PORT ?? (await findFreePort()));
  const url = `http://${HOST}:${port}`;
  const logPath = path.join(workingDirectory, `instance-${port}.log`);
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, [path.join(SERVER_DIRECTORY, 'dist/main.js')], {
    cwd: workingDirectory,
    env: { PUBLIC_URL: url, ...settings, HOST, PORT: String(port) },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exitEvent = once(child, 'exit');
  await logFile.close();

  const instance: BuiltInstance = {
    url,
    port,
    process: child,
    readLog: () => readFile(logPath, 'utf8'),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
  await waitUntilHealthy(instance);
  return instance;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(instance: BuiltInstance): Promise<void> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (instance.process.exitCode === null && !signal.aborted) {
    const response = await fetch(`${instance.url}/health`, { signal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  const exitCode = await instance.stop('SIGKILL');
  throw new Error(
    `The instance did not start (exit code ${exitCode}):\n${await instance.readLog()}`,
  );
}
