import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const NODE_ARGUMENTS = ['--import', 'tsx'];

/** Starts the server's development entry point on a free port and a new, empty database. */
export async function startServer(settings = {}) {
  const { getDatabaseUrl } = await import('../../server/dev/postgres.ts');
  const port = await findFreePort();
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SEED_SAMPLE_DATA: 'false',
      DATABASE_URL: getDatabaseUrl(`spotlot_e2e_${randomBytes(6).toString('hex')}`),
      ...settings,
    },
  };
  const runScript = (...scriptArguments) =>
    promisify(execFile)(process.execPath, [...NODE_ARGUMENTS, ...scriptArguments], options);

  const child = spawn(process.execPath, [...NODE_ARGUMENTS, 'dev/main.ts'], {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.stdout.on('data', output => output.includes('Spotlot API') && resolve());
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  return {
    url: options.env.PUBLIC_URL,
    runScript,
    async stop() {
      child.kill();
      await exited;
      await runScript('dev/reset.ts');
    },
  };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}
