import {entriesOf, grouped, listOf, setOf, split, WordList} from '../wordList';

const KEPT_AS_SAID = `
  개 병 팩 봉 봉지 봉투 봉다리 캔 통 모 판 단 마리 근 장 롤 박스 상자 송이 포기 알 줄 망 손 쪽 컵
  구 매 포 묶음 인분 조각 덩이 덩어리 토막 도막 뿌리 줄기 대 톨 줌 움큼 주먹 꼬집 다발 자루 포대
  가마 가마니 되 말 관 접 두름 축 톳 쾌 궤짝 짝 세트 셋트 쌍 켤레 벌 갑 곽 정 캡슐 스틱 잔 그릇 공기
  접시 사발 냄비 솥 바구니 소쿠리 보따리 꾸러미 단지 항아리 바가지 국자 큰술 작은술 숟가락 숟갈 스푼
  티스푼 술 방울 개비 가닥 미 수 잎 꼬치 튜브 페트 번들 보루 타래 권 바퀴 트레이 피스 파운드 온스 홉
`;

/** Each spelling stands for the unit that is stored. */
export const COUNTERS = new WordList<string>([
  ...split(KEPT_AS_SAID).map((unit): [string, string] => [unit, unit]),
  ...entriesOf({
    개: 'ea pcs 게',
    g: 'g gr 그램 그람',
    kg: 'kg ㎏ 킬로 키로 킬로그램 키로그램 킬로그람 키로그람',
    ml: 'ml ㎖ cc 씨씨 시시 미리 밀리 밀리리터 미리리터',
    L: 'l ℓ 리터 리타',
  }),
]);

/** Syllables too common in names to be counters inside a word: 한수, 세대. */
export const DOUBTFUL_COUNTERS = setOf(
  '대 미 수 말 관 접 축 정 술 벌 권 되 짝 잎 게',
);

/** Counted in Sino-Korean even below ten: 삼 킬로, 이 인분. */
export const SINO_COUNTERS = setOf('g kg ml L 인분');

/** Counters that can also say what one pack holds: 계란 30구 한 판. */
export const CONTENT_COUNTERS = setOf(
  '구 매 롤 포 인분 알 개 장 정 캡슐 스틱 미 조각 피스',
);

/** Counters that people put before a name, where others start one: 3단 우산. */
export const LEADING_COUNTERS = setOf(
  '개 병 캔 팩 봉 봉지 박스 상자 마리 통 판 모 근 송이 포기 묶음 롤 망 줄 g kg ml L',
);

/** Counters that are told even when typed onto a word we do not know: 락토핏한통. */
export const GLUED_COUNTERS = setOf(
  '개 병 캔 팩 봉 봉지 박스 마리 통 판 단 근 송이 포기 롤 g kg ml L',
);

export const AMOUNT_SUFFIXES = grouped({
  each: '씩',
  size: '짜리 들이 입 입짜리 용량',
  about: '쯤 정도 가량 만큼 가까이 남짓',
  vague: '넘게 이상 이하 미만 인가 안되게',
});

/** After a number these describe a product, and belong to its name. */
export const SPECIFICATIONS = listOf(`
  분 초 단계 호 겹 등급 년 개월 일 도 종 곡 색 가지 인용 인치 중 배 차 번 세 세대 프로 퍼센트 핀 날
  칸 형 볼트 와트 칼로리 센티 미터 % + cm mm m mg kcal w v x in s t p k
`);

/** After a number these count something other than stock. */
export const OTHER_COUNTERS = grouped({
  price: '원 원어치 원치 원짜리 원주고 프로할인 %할인',
  time: '시 시반 시쯤 시간 시간동안 분전 분만 시간전 박',
  people: '명 식구 명이서 사람',
});
