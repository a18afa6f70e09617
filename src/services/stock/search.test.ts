import {assemble, disassemble, getChoseong} from 'es-hangul';
import fc from 'fast-check';
import {getRegExp} from 'korean-regexp';
import {sampleItem} from '../../testing/sampleItem';
import {createHighlighter, createSearch} from './search';

const NAMES = [
  '두부',
  '두부조림',
  '순두부',
  '닭가슴살',
  '달걀',
  '방울 토마토',
  '바나나우유',
  '사과',
  '볶음밥',
  'Äpfel',
  'CJ 햇반',
  '우유 (2%)',
  "kellogg's_콘",
];

function found(query: string, names: readonly string[] = NAMES): string[] {
  const items = names.map(name => sampleItem({name}));
  return createSearch(items)(query).map(({name}) => name);
}

/** What the field holds after each key of a word. */
function keyByKey(word: string): string[] {
  const keys = [...disassemble(word)];
  return keys.map((_, index) => assemble(keys.slice(0, index + 1)));
}

describe('search', () => {
  it.each([
    ['가슴', ['닭가슴살']],
    ['ㄷㅂ', ['두부', '두부조림', '순두부']],
    ['ㄷ부ㅈ', ['두부조림']],
    ['둡', ['두부', '두부조림', '순두부']],
    ['둡ㅈ', ['두부조림']],
    ['반ㄴ', ['바나나우유']],
    ['달', ['닭가슴살', '달걀']],
    ['사고', ['사과']],
    ['ㄷㄳㅅ', ['닭가슴살']],
    [
      'ㅂㆍ',
      [
        '방울 토마토',
        '바나나우유',
        '볶음밥',
        '두부',
        '두부조림',
        '순두부',
        'CJ 햇반',
      ],
    ],
    ['방울토마토', ['방울 토마토']],
    [' 바나나 우유 ', ['바나나우유']],
    ['äpfel', ['Äpfel']],
    ['cj햇', ['CJ 햇반']],
    ['순두부'.normalize('NFD'), ['순두부']],
    ['%', ['우유 (2%)']],
    ['ㅇ(', ['우유 (2%)']],
    ["'s_", ["kellogg's_콘"]],
    ['ㄷ.', []],
    ['ㄷ\\', []],
    ['ㅏ', []],
    ['두유', []],
  ])('%j finds %j', (query, names) => {
    expect(found(query)).toEqual(names);
  });

  it('gives everything for a blank query', () => {
    expect(found(' ')).toEqual(NAMES);
  });

  it('ranks exact names, then openings, then the rest, each in the given order', () => {
    const names = ['연두부', '두부조림', '순두부', '두부', '두부면'];
    expect(found('두부', names)).toEqual([
      '두부',
      '두부조림',
      '두부면',
      '연두부',
      '순두부',
    ]);
  });

  it('searches memos, but never across a name and its memo', () => {
    const tofu = sampleItem({name: '두부', memo: '된장 찌개용'});
    const stew = sampleItem({name: '찌개 양념'});
    const search = createSearch([tofu, stew]);
    expect(search('찌개')).toEqual([stew, tofu]);
    expect(search('ㄷㅈㅉ')).toEqual([tofu]);
    expect(search('부된')).toEqual([]);
    expect(search('ㅂㄷ')).toEqual([]);
  });

  it.each(NAMES)('keeps %s in sight after every key', name => {
    const typed = [...keyByKey(name.replace(/[^가-힣]/g, ' ').trim())];
    for (const query of [name, ...typed, getChoseong(name)]) {
      expect(found(query)).toContain(name);
    }
  });
});

describe('search against korean-regexp', () => {
  // Few letters, so that near misses are common.
  const letter = fc.constantFrom(
    ...'가각갂갃갈갉고과곽구귀그긔까사삿샀싸라밥값ㄱㄲㄳㅅㅆㄹㅂㅄㅏaB1.(',
  );
  const word = (maxLength: number) =>
    fc.string({unit: letter, minLength: 1, maxLength});
  const names = fc.array(word(6), {minLength: 60, maxLength: 60});

  it('misses nothing that it finds', () => {
    fc.assert(
      fc.property(names, word(3), (stock, query) => {
        const peer = getRegExp(query, {initialSearch: true, ignoreSpace: true});
        expect(found(query, stock)).toEqual(
          expect.arrayContaining(stock.filter(name => peer.test(name))),
        );
      }),
      {seed: 4, numRuns: 1500},
    );
  });

  it('highlights every name it finds', () => {
    const syllables = names.map(stock =>
      stock.map(name => name.replace(/[ㄱ-ㅣ]/g, ' ')),
    );
    fc.assert(
      fc.property(syllables, word(3), (stock, query) => {
        const highlight = createHighlighter(query);
        expect(found(query, stock).sort()).toEqual(
          stock.filter(highlight).sort(),
        );
      }),
      {seed: 4, numRuns: 1500},
    );
  });
});

describe('highlight', () => {
  it.each([
    ['ㄷㅂ', '순두부 찌개', '두부'],
    ['둡', '순두부', '두부'],
    ['울토', '방울 토마토', '울 토'],
    ['äp', 'Äpfel', 'Äp'],
    ['(2', '우유 (2%)', '(2'],
  ])('%s marks its part of %s', (query, text, part) => {
    const span = createHighlighter(query)(text);
    expect(text.slice(span?.start, span?.end)).toBe(part);
  });

  it('marks nothing for a blank query or another name', () => {
    expect(createHighlighter('')('두부')).toBeNull();
    expect(createHighlighter('우유')('두부')).toBeNull();
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), query => {
        expect(() => createHighlighter(query)('두부')).not.toThrow();
        expect(() => found(`ㄷ${query}`)).not.toThrow();
      }),
      {seed: 4},
    );
  });
});
