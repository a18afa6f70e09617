import fs from 'node:fs';
import {openCore} from '../services/core';
import {openNodeDriver} from '../services/storage/nodeDriver';

/**
 * A program that buys three things and uses them up, over and over, until it
 * is killed. It prints the id of each reply once that is saved.
 */
async function writeForever(file: string, journal: string): Promise<void> {
  const driver = openNodeDriver(file);
  await driver.execute(`PRAGMA journal_mode = ${journal}`);
  // With no cache to speak of, pages reach the file before their COMMIT.
  await driver.execute('PRAGMA cache_size = 1');
  const {chat, store} = await openCore({
    driver,
    clock: Date.now,
    phoneLanguage: 'ko',
    model: null,
  });
  for (;;) {
    const things = '사과 2개, 우유 1병, 두부 3모';
    const {id} = await chat.send(
      store.get().items.length === 0
        ? `냉장고에 ${things} 넣었어`
        : `${things} 먹었어`,
    );
    fs.writeSync(1, `${id}\n`);
  }
}

const [file = '', journal = ''] = process.argv.slice(2);
writeForever(file, journal);
