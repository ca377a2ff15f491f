import path from 'node:path';

/** Builds the browser preview once, and serves it on a free port for the whole run. */
export default async function servePreview() {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error',
  };
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
