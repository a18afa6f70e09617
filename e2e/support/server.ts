import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

export interface Site {
  url: string;
  close(): Promise<void>;
}

/** Serves `dist/web`, or the build in the folder that `WEB_BUILD` names. */
export async function serveBuild(): Promise<Site> {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: false,
    root: ROOT,
    build: {outDir: process.env.WEB_BUILD ?? 'dist/web'},
    preview: {host: '127.0.0.1', port: 0},
  });
  const [url = ''] = server.resolvedUrls?.local ?? [];
  return {url, close: () => server.close()};
}
