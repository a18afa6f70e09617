import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Gives each test of the file a database path in a folder of its own. */
export function withTempFile(): () => string {
  let folder = '';
  beforeEach(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'gotgan-'));
  });
  afterEach(() => fs.rmSync(folder, {recursive: true}));
  return () => path.join(folder, 'gotgan.db');
}
