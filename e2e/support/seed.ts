import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {type Core, openCore} from '../../src/services/core';
import {openNodeDriver} from '../../src/services/storage/nodeDriver';
import type {Language} from '../../src/types/settings';
import type {Instant} from '../../src/types/time';

/** The page's own, inside `evaluate`. */
declare const indexedDB: typeof import('fake-indexeddb').indexedDB;

export type Seed = (core: Core) => Promise<unknown>;

/** The database file that the app's own services leave after `seed`. */
export async function seededImage(
  seed: Seed,
  now: Instant,
  phoneLanguage: Language,
): Promise<Buffer> {
  const folder = await mkdtemp(path.join(tmpdir(), 'gotgan-'));
  try {
    const file = path.join(folder, 'seed.db');
    const driver = openNodeDriver(file);
    await driver.execute('PRAGMA synchronous = OFF');
    const clock = () => now;
    const core = await openCore({driver, clock, phoneLanguage, model: null});
    await seed(core);
    await core.store.close();
    return await readFile(file);
  } finally {
    await rm(folder, {recursive: true});
  }
}

/** Puts a database file where the preview keeps its own. The app must be closed. */
export async function storeImage(page: Page, image: Buffer): Promise<void> {
  await page.evaluate(
    base64 =>
      new Promise((resolve, reject) => {
        const bytes = Uint8Array.from(atob(base64), it => it.charCodeAt(0));
        const request = indexedDB.open('gotgan');
        request.addEventListener('error', reject);
        request.addEventListener('upgradeneeded', () =>
          request.result.createObjectStore('database'),
        );
        request.addEventListener('success', () => {
          const write = request.result.transaction('database', 'readwrite');
          write.objectStore('database').put(bytes, 'image');
          write.addEventListener('abort', reject);
          write.addEventListener('complete', () => resolve(null));
        });
      }),
    image.toString('base64'),
  );
}
