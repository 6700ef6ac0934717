import {join} from 'node:path';

export const PREVIEW = join(__dirname, '../dev');

/** Builds the page in this folder for production, and serves it on loopback. */
export async function serve(root: string) {
  const {build, preview} = await import('vite');
  const config = {
    configFile: join(PREVIEW, 'vite.config.mts'),
    root,
    logLevel: 'error',
  } as const;
  await build(config);
  const server = await preview(config);
  return {url: server.resolvedUrls!.local[0], close: () => server.close()};
}
