import {grouped, listOf, numbered} from '../wordList';

export const NATIVE_TENS = numbered({
  10: '열',
  20: '스물 스무',
  30: '서른 설흔',
  40: '마흔',
  50: '쉰',
  60: '예순',
  70: '일흔',
  80: '여든',
  90: '아흔',
});

/** These shapes stand only before a counter. */
export const NATIVE_BOUND = numbered({
  1: '한',
  2: '두',
  3: '세 석',
  4: '네 넉',
});

export const NATIVE_FREE = numbered({
  1: '하나',
  2: '둘',
  3: '셋',
  4: '넷',
  5: '다섯 닷',
  6: '여섯',
  7: '일곱',
  8: '여덟 여덜 여덞',
  9: '아홉',
});

export const SINO_DIGITS = '영일이삼사오육칠팔구';

export const SINO_POWERS: ReadonlyMap<string, number> = new Map([
  ['십', 10],
  ['백', 100],
  ['천', 1000],
  ['만', 10000],
]);

export const VAGUE_NUMERALS = listOf(`
  몇 몇몇 몇십 여러 수십 수백 한두 두세 두어 두서너 서너 너댓 네댓 너덧 네다섯 댓 대여섯 예닐곱
  일고여덟 여남은 열몇 열댓 열두세 스물몇 십여 이삼 삼사 사오 오륙 이삼백 삼사백 사오백 오륙백
`);

export const FRACTION_SIGNS = numbered({
  [1 / 2]: '½',
  [1 / 3]: '⅓',
  [2 / 3]: '⅔',
  [1 / 4]: '¼',
  [3 / 4]: '¾',
  [1 / 5]: '⅕',
  [1 / 8]: '⅛',
});

/** Amounts with no number in them. */
export const PORTIONS = grouped({
  all: `다 전부 모두 몽땅 전부다 모두다 싹 싹다 죄다 모조리 전량 전체 통째로 나머지 나머지다 둘다
    셋다 남김없이 싸그리 홀랑 깡그리`,
  half: '반 절반 반절 반정도 절반정도 반쯤 절반쯤',
  vague: `조금 쪼금 쫌 쬐끔 쪼끔 조금씩 약간 살짝 많이 잔뜩 한가득 가득 왕창 듬뿍 넉넉히 적당히
    적당량 소량 대량 대량으로 일부 대부분 거의 거의다 꽤 여럿 한입 한모금 반이상 반넘게 한참 엄청많이`,
  please: '좀',
});

export const ORDINALS = numbered({
  0: '첫번째 첫째 첫번 1번 1번째 일번 처음 맨처음 맨위 위에거 앞에거',
  1: '두번째 둘째 2번 2번째',
  2: '세번째 셋째 3번 3번째 삼번',
  3: '네번째 넷째 4번 4번째',
  4: '다섯번째 다섯째 5번 5번째',
  5: '여섯번째 6번 6번째',
  [-1]: '마지막 맨마지막 맨아래 맨끝',
});
