import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {openBrowserDriver} from './browserDriver';
import {closeOnFailure} from './closeOnFailure';
import type {SqlDriver} from './driver';
import {takeTabLock} from './tabLock';

export async function openDriver(): Promise<SqlDriver> {
  const engine = await initSqlJs({locateFile: () => wasmUrl});
  const lock = await takeTabLock();
  const driver = await closeOnFailure(lock, () => openBrowserDriver(engine));
  return {...driver, close: () => driver.close().finally(lock.close)};
}
