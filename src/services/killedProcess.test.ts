import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import fc from 'fast-check';
import {bundleForNode} from '../testing/bundleForNode';
import {openTestCore} from '../testing/core';
import {withTempFile} from '../testing/tempFile';
import {openNodeDriver} from './storage/nodeDriver';

const WRITER = path.join(__dirname, '../testing/endlessWriter.ts');
const KILLS_PER_JOURNAL = 50;
const ITEMS_PER_MESSAGE = 3;
const TIMEOUT = 300_000;

const file = withTempFile();

/** Resolves to the ids of the replies that the writer had reported as saved. */
async function killWhileWriting(
  args: string[],
  delay: number,
): Promise<string[]> {
  const writer = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', chunk => (output += chunk));
  writer.stdout.once('data', () =>
    setTimeout(() => writer.kill('SIGKILL'), delay),
  );
  expect(await once(writer, 'close')).toEqual([null, 'SIGKILL']);
  return output.trim().split('\n');
}

async function expectWholeMessages(reported: string[]): Promise<void> {
  const {driver, store} = await openTestCore(openNodeDriver(file()));
  const messages = await driver.execute(
    'SELECT id, role FROM messages ORDER BY seq',
  );
  const sent = messages.length / 2;
  expect(messages.map(({role}) => role).join('')).toBe('userapp'.repeat(sent));
  expect(messages.map(({id}) => id)).toEqual(expect.arrayContaining(reported));
  expect(store.get().items).toHaveLength((sent % 2) * ITEMS_PER_MESSAGE);
  expect(
    await driver.execute(`SELECT
      (SELECT count(*) FROM items) AS items,
      (SELECT count(*) FROM usageEvents) AS events`),
  ).toEqual([
    {
      items: Math.ceil(sent / 2) * ITEMS_PER_MESSAGE,
      events: sent * ITEMS_PER_MESSAGE,
    },
  ]);
  expect(await driver.execute('PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
  await store.close();
}

test.each(['WAL', 'TRUNCATE'])(
  `killed ${KILLS_PER_JOURNAL} times with a %s journal, it keeps whole messages and loses none it confirmed`,
  async journal => {
    const args = [bundleForNode(WRITER, path.dirname(file())), file(), journal];
    for (const delay of fc.sample(fc.nat(20), {
      seed: 1,
      numRuns: KILLS_PER_JOURNAL,
      unbiased: true,
    })) {
      await expectWholeMessages(await killWhileWriting(args, delay));
    }
  },
  TIMEOUT,
);
