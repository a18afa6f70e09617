import {grouped, listOf, numbered} from '../wordList';

/** Days from today. */
export const NAMED_DAYS = numbered({
  [-3]: '그끄저께 그끄제',
  [-2]: '그제 그저께',
  [-1]: '어제 어저께 yesterday',
  0: '오늘 금일 당일 오널 today',
  1: '내일 낼 명일 익일 낼일 tomorrow',
  2: '모레 모래 내일모레 낼모레 내일모래 낼모래',
  3: '글피',
  4: '그글피',
});

export const NAMED_LENGTHS = numbered({
  1: '하루',
  2: '이틀',
  3: '사흘',
  4: '나흘',
  5: '닷새',
  6: '엿새',
  7: '이레',
  8: '여드레',
  9: '아흐레',
  10: '열흘',
  11: '열하루',
  12: '열이틀',
  15: '보름',
  20: '스무날',
});

export const LENGTH_UNITS = grouped({
  day: '일',
  week: '주 주일',
  month: '달 개월',
  year: '년 해',
});

/** Days from Monday. */
export const WEEKDAYS = numbered({
  0: '월요일 월욜 월요일날',
  1: '화요일 화욜 화요일날',
  2: '수요일 수욜 수요일날',
  3: '목요일 목욜 목요일날',
  4: '금요일 금욜 금요일날',
  5: '토요일 토욜 토요일날',
  6: '일요일 일욜 일요일날 주말',
});

export const WEEKDAY_LETTERS = '월화수목금토일';

export const WEEKS = numbered({
  [-2]: '지지난주 저저번주',
  [-1]: '지난주 저번주 전주',
  0: '이번주 요번주 금주',
  1: '다음주 담주 차주 내주',
  2: '다다음주 다담주',
  3: '다다다음주',
});

/** Said straight before a weekday, without 주. */
export const WEEKDAY_LEADS = grouped({
  coming: '이번 요번 오는 돌아오는 다가오는',
  next: '다음 담',
  afterNext: '다다음 다담',
  last: '지난 저번',
});

export const MONTHS = numbered({
  [-1]: '지난달 저번달 전달',
  0: '이번달 요번달 이달 금월',
  1: '다음달 담달 내달 익월 새달',
  2: '다다음달 다담달',
});

export const IRREGULAR_MONTHS = numbered({1: '정월', 6: '유월', 10: '시월'});

export const YEARS = numbered({
  [-2]: '재작년',
  [-1]: '작년 지난해',
  0: '올해 금년 이번해',
  1: '내년 명년 다음해',
  2: '내후년 후년',
});

export const PERIOD_ENDS = grouped({month: '월말 말일', year: '연말 년말'});

export const PERIOD_PARTS = grouped({
  end: '말 말일 마지막날 끝',
  vague: '초 중 중순 초순 하순 상순 중반 봄 여름 가을 겨울',
});

export const DIRECTIONS = grouped({
  after: '후 뒤 이후 있다가 지나서까지',
  before: '전',
  since: '부터 로부터 부터는 기준 기준으로',
});

export const TIMES_OF_DAY = listOf(
  '아침 점심 저녁 밤 낮 새벽 오전 오후 정오 자정',
);

export const ROUGHLY = listOf('쯤 경 정도 께 날');

export const DEADLINE_MARKERS = listOf(`
  까지 까지인 인 까진 까정 까쥐 꺼지 가지만 전까지 안에 안에는 안으로 내에 내로 이내 중으로 중에 만료 마감
  기한 동안
`);

export const DEADLINE_PREFIXES = listOf('until till by ~');

/** Every word that can start a date without a number. */
export const DATE_OPENERS = listOf(
  [
    NAMED_DAYS,
    NAMED_LENGTHS,
    WEEKDAYS,
    WEEKS,
    WEEKDAY_LEADS,
    MONTHS,
    IRREGULAR_MONTHS,
    YEARS,
    PERIOD_ENDS,
  ]
    .flatMap(list => list.words)
    .concat('반년')
    .join(' '),
);
