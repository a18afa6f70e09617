import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {normalizeName} from '../../utils/names';
import {openNodeDriver} from '../storage/nodeDriver';
import {
  type Conversation,
  type PlayedTurn,
  replay,
  type ReplayItem,
} from './replay';

interface Case extends Conversation {
  turns: (Conversation['turns'][number] & Partial<PlayedTurn>)[];
}

const FOLDER = path.join(__dirname, 'cases');

/** Cases that the chat gets wrong, each with its reason, in the folder's README. */
const KNOWN_MISSES: string[] =
  readFileSync(path.join(FOLDER, 'README.md'), 'utf8').match(
    /(?<=^\| `)[a-z-]+-\d+(?=`)/gm,
  ) ?? [];

const describeStock = (stock: ReplayItem[]) =>
  stock
    .map(
      ({
        name,
        quantity,
        unit,
        place,
        date = null,
        dateKind,
        dateEstimated = false,
      }) =>
        [
          normalizeName(name),
          quantity,
          unit,
          place,
          date,
          dateKind ?? (date ? 'checkBy' : 'none'),
          dateEstimated,
        ].join(' '),
    )
    .sort();

/** A turn without `stock` must leave it as it was; other absent fields are free. */
function outcomes({stock = [], turns}: Case, actual: Partial<PlayedTurn>[]) {
  let current = stock;
  return turns.map((wanted, index) => {
    const {reply, about, items, stock: after = current} = actual[index]!;
    current = after;
    return {
      say: wanted.say,
      stock: describeStock(after),
      reply: wanted.reply && reply,
      about: wanted.about && about,
      items: wanted.items && items?.map(normalizeName).sort(),
    };
  });
}

const files = readdirSync(FOLDER).filter(name => name.endsWith('.jsonl'));

describe.each(files)('the model-labelled conversations of %s', file => {
  const cases: Case[] = readFileSync(path.join(FOLDER, file), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

  it('all end as labelled, but for the known misses', async () => {
    for (const testCase of cases) {
      const played = outcomes(
        testCase,
        await replay(testCase, openNodeDriver()),
      );
      const {id} = testCase;
      const labelled = outcomes(testCase, testCase.turns);
      if (KNOWN_MISSES.includes(id)) {
        // A miss that has been mended must leave the list.
        expect({id, turns: played}).not.toEqual({id, turns: labelled});
      } else {
        expect({id, turns: played}).toEqual({id, turns: labelled});
      }
    }
  });
});
