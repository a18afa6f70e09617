/** Dictionary forms, as `basesOf` takes them. */
export const VERBS = {
  put: `넣다/너어/너/느어/느/너허 담다 두다 놓다/놔 놔두다 쟁이다 집어넣다 들여놓다/들여놔 갖다놓다/갖다놔 갖다두다
    가져다놓다/가져다놔 가져다두다 쑤셔넣다`,
  /** Means `put` only after a place with 에: 볼륨 올려줘 does not. */
  stow: '올리다 채우다 쌓다 걸다 꽂다 챙기다 박다 처박다 모시다 들어가다 정리하다 세우다 매달다',
  buy: '사다 받다 얻다 사들이다 들이다 업어오다 집어오다',
  /** Only in the past: 먹어 is no command to the app. */
  use: `먹다/머거/묵어 마시다/마시 쓰다 드시다 잡수시다 잡수다 먹이다 비우다 해치우다 끝내다 뜯어먹다
    처먹다 바르다 들이키다`,
  /** Means `use` only with a number: 까먹었어 alone is "I forgot". */
  snack: '까먹다 조지다 때리다 털다',
  deduct: '빼다',
  discard: '버리다/버러/버리 내버리다 치우다 내다버리다 갖다버리다',
  runOut: '떨어지다 동나다 바닥나다',
  move: '옮기다/옴겨/옴기/옮기/욺겨 내리다',
  freeze: '얼리다',
  change: '바꾸다/바까/바꺼 고치다 늘리다 줄이다 미루다 앞당기다',
  delete: '지우다 없애다',
  undo: '되돌리다 돌리다',
  record: '적다',
  do: '하다',
  exist: '있다 잇다 들어있다 들었다 어딨다 어딧다',
  lack: '없다 업다',
  remain: '남다',
  show: '보이다 알리다 찾다 가르치다 말하다 띄우다 궁금하다',
  /** How it came into the house. */
  arrive: `주다 보내다 오다 들어오다 생기다 가져오다 갖고오다 가지고오다 들고오다 갖다주다 가져다주다
    싸오다 싸주다 나눠주다 챙겨주다 따오다 캐오다 잡아오다 데려오다 만들다 담그다/담궈 시키다 남기다`,
  /** How it came to be. After a when or a who, it is no part of the name. */
  make: '끓이다 빚다 무치다 부치다 따다 캐다 잡다 뽑다 키우다 기르다 재우다 재다 짓다/지어 쑤다 싸다',
  /** What is done to food. Said before a name, it stays: 다진 마늘. */
  prepare: `다지다 삶다 굽다* 볶다 말리다 까다 갈다 데치다 찌다 썰다 자르다 절이다 튀기다 조리다 졸이다 씻다
    깎다 데우다 녹이다 섞다 비비다 말다 타다 뿌리다 찍다 짜다 뜨다 뜯다 나누다 불리다 익히다 다듬다
    꺼내다 덜다 식히다 감싸다 묶다 곁들이다 얹다 우리다 마르다`,
  spoil: `상하다 썩다 쉬다 시들다 곯다 무르다 물러지다 눅눅해지다 오래되다 지나다 피다 슬다 굳다 깨지다 터지다
    녹다 얼다 변하다 새다 맛가다 넘다 묵히다`,
  /** How it was. It changes nothing. */
  feel: `맛있다 맛잇다 맛나다 맛없다 좋다 싫다 배부르다 배고프다 아깝다* 비싸다 덥다* 춥다* 피곤하다 힘들다 귀찮다
    시원하다 든든하다 뿌듯하다 행복하다 신나다 속상하다 슬프다 짜증나다 달다 맵다* 싱싱하다 신선하다 예쁘다
    무겁다* 졸리다 심심하다 출출하다 목마르다 미안하다 기쁘다 괜찮다 죽다 살다 미치다 바쁘다 지치다 아쉽다*`,
  /** Common verbs that the app has no use for, listed so they are not names. */
  other: `가다 자다 보다 되다/되 나다 나오다 나가다 열다 닫다 켜다/켜 끄다 틀다 낮추다 높이다 닦다 잊다 잃다
    쏟다 깨다 막히다 비다 차다 들다 다녀오다 같다 많다 작다 크다 좁다 멀다 급하다 아프다 시끄럽다*
    더럽다* 무섭다* 어렵다* 어떻다/어때 필요하다 부족하다 모자라다 이상하다 좋아하다 싫어하다 사랑하다 알다
    놀다 울다 웃다 만나다 기다리다 팔다 빌리다 망하다 깜빡하다 멈추다 고장나다 떨어뜨리다 사먹다 시켜먹다`,
};

export type Sense = keyof typeof VERBS;

/** Senses that take from a lot, and so can go with 다. */
export const CONSUMING_SENSES: ReadonlySet<Sense> = new Set([
  'use',
  'snack',
  'deduct',
  'discard',
  'runOut',
  'move',
]);

/** Senses that can change the stock. */
export const WRITING_SENSES: ReadonlySet<Sense> = new Set([
  ...CONSUMING_SENSES,
  'put',
  'stow',
  'record',
  'buy',
  'freeze',
  'change',
]);

/** Senses that speak of the stock for certain, so their verbs can be cut from a name. */
export const STOCK_SENSES: ReadonlySet<Sense> = new Set([
  ...CONSUMING_SENSES,
  'put',
  'record',
  'buy',
  'freeze',
  'change',
  'delete',
  'undo',
  'exist',
  'lack',
  'remain',
  'show',
]);

/** Nouns that are verbs alone (추가) and with 하다 or 되다. */
export const VERBAL_NOUNS: Partial<Record<Sense, string>> = {
  put: '추가 등록 보관 저장 입고 수납 비축 킵',
  buy: '구매 구입 득템 겟 수령',
  use: '섭취 복용 완식 순삭 흡입 원샷 소비 소모',
  deduct: '사용 차감',
  discard: '폐기 처분 폐기처분 버림처리 폐기처리',
  runOut: '소진',
  move: '이동',
  change: '변경 수정 정정 연장 업데이트 설정',
  delete: '삭제 제거',
  undo: '취소 실행취소 캔슬 원상복구 복구 undo cancel',
  record: '기록 입력 메모 처리 반영 표시',
  show: '조회 검색 확인 체크',
  arrive: '도착 배송 배달',
};

/** Like `VERBAL_NOUNS`, but alone they are plain nouns: 손질 고등어. */
export const ACTIVITIES: Partial<Record<Sense, string>> = {
  arrive: '주문 선물 세일 할인 행사',
  make: '수확 김장 요리 포장 개봉 준비 직구',
  prepare: '손질 소분 해동 세척 양념 밀봉 숙성 진공포장',
  spoil: '만료 임박 경과 부패 변질',
};

/** Helper verbs, which follow an infinitive: 넣어 놓다, 먹어 버리다. */
export const HELPER_VERBS = {
  favour: '주다/죠/조/쥬/줭/주',
  plain:
    '놓다/놔 노다 두다 버리다/부러 뿌다 오다 보다 치우다 드리다 있다 다놓다/다놔 다두다 다주다',
};
