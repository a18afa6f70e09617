import path from 'node:path';
import {buildSync} from 'esbuild';

/** One file in `folder`, for a program that is started too often to compile each time. */
export function bundleForNode(program: string, folder: string): string {
  const outfile = path.join(folder, `${path.parse(program).name}.js`);
  const sqlite = require.resolve('better-sqlite3');
  buildSync({
    entryPoints: [program],
    bundle: true,
    platform: 'node',
    alias: {'better-sqlite3': sqlite},
    external: [sqlite],
    outfile,
  });
  return outfile;
}
