import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {openBrowserDriver} from './browserDriver';
import type {SqlDriver} from './driver';
import {takeTabLock} from './tabLock';

export async function openDriver(): Promise<SqlDriver> {
  const engine = await initSqlJs({locateFile: () => wasmUrl});
  const release = await takeTabLock();
  try {
    const driver = await openBrowserDriver(engine);
    return {...driver, close: () => driver.close().finally(release)};
  } catch (error) {
    release();
    throw error;
  }
}
