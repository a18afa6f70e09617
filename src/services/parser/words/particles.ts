import {entriesOf, setOf, SuffixList, WordList} from '../wordList';

const PARTICLE_WORDS = {
  object: '을 를',
  topic: '은 는',
  subject: '이 가 가요 께서',
  also: '도',
  only: '만 만을 뿐 나 이나',
  /** Takes a negation to mean "only": 3개밖에 안 남았어. */
  butFor: '밖에',
  join: '랑 이랑 하고 하구 와 과 이고 이구 이고요 이며',
  at: '에 에다 에다가 에는 엔 에도 에만 다가 만에',
  to: '로 으로 로는 으로는 로다가 행',
  from: '에서 에서는 에선 한테 한테서 에게 에게서 께 로부터 서',
  of: '의',
  until: '까지 까지야 까지요 까지예요 까지임 까지입니다 까지로 까진데',
  polite: '요 이요 용 이용 여 이여 욤',
  copula: `야 이야 예요 이예요 이에요 입니다 임 이다 이네 네 네요 이네요 인데 인데요 이거든 거든 거든요
    였어 이었어 였어요 이었어요 였네 이었네 였다 이었다 였음 이었음 였습니다 이었습니다 이라고 라고
    이라니까 라니까 이구나 구나 맞아 지 고 고요 구요 죠 이죠 지요 이지요 랍니다 이랍니다 란다 이란다 였네요 이었네요 더라고요 더라구요 이더라고요`,
  asking:
    '인가 인가요 이지 이니 이냐 인지 일까 일까요 였지 이었지 였나 이었나 이더라 더라 였더라 입니까',
  because:
    '라서 이라서 라 이라 니까 이니까 여서 이어서 이길래 길래 때문에 땜에',
  hearsay: '래 이래 래요 이래요 라던데 이라던데 이면',
};

export type Particle = keyof typeof PARTICLE_WORDS;

const TAKES_YO: readonly Particle[] = [
  'object',
  'topic',
  'also',
  'only',
  'join',
  'at',
  'to',
  'from',
];

/** Each also with the 요 of speech (을요), and as thumbs misspell it (엿어). */
export const PARTICLES = new WordList(
  entriesOf(PARTICLE_WORDS).flatMap(([word, role]): [string, Particle][] =>
    [
      ...new Set([
        word,
        word.replace('였', '엿').replace('었', '엇'),
        TAKES_YO.includes(role) ? `${word}요` : word,
      ]),
    ].map(it => [it, role]),
  ),
);

/** Particles that seldom start a noun, so a name may follow with no space. */
export const FIRM_PARTICLES = setOf(
  '을 를 은 는 에 엔 랑 이랑 하고 에다 에는 에서 에다가 으로',
);

/** Particles that can be told on a word that is not in stock. */
export const OPEN_PARTICLES = new SuffixList(
  entriesOf<Particle>({
    object: '을 를 을요 를요',
    topic: '은 는 은요 는요',
    subject: '이 가 께서',
    also: PARTICLE_WORDS.also,
    only: '만',
    join: '랑 이랑 하고 하구 와 과',
    at: '에 에다 에다가 에는 에도 에요',
    to: '로 으로 로요 으로요',
    from: PARTICLE_WORDS.from,
    until: PARTICLE_WORDS.until,
    polite: '요 이요',
    copula:
      '야 이야 예요 이예요 이에요 입니다 이다 이네 네요 이네요 인데 인데요 였어 이었어 였어요 이었어요',
    because: '때문에 땜에 이라서 이라 이니까 이어서',
  }),
);

/** The sound rules, by a particle's first letter: 밥을 but 우유를. */
export const AFTER_CONSONANT = '을은과이으';
export const AFTER_VOWEL = '를는가와랑야예였로';

/** First letters of particles that can be told even after one unknown syllable. */
export const UNMISTAKABLE = '을를에으까';
