import type {BuiltInPlaceId} from '../../../types/stock';
import {grouped, listOf, setOf, suffixesOf} from '../wordList';

export const BUILT_IN_PLACE_WORDS = grouped<BuiltInPlaceId>({
  fridge: `냉장고 냉장실 냉장칸 냉장 야채칸 채소칸 과일칸 야채실 채소실 신선칸 신선실 냉쟝고 넹장고 냉잔고
    냉자고 랭장고 fridge refrigerator`,
  freezer: '냉동실 냉동고 냉동칸 냉동 넹동실 냉돌실 냉동씰 freezer',
  pantry: '팬트리 펜트리 팬츄리 찬장 실온 상온 식료품장 pantry',
  bathroom: '욕실 화장실 욕실장 bathroom',
});

/** Also said of the food itself. */
export const STATE_WORDS = setOf('냉동 냉장 실온 상온');

/** What households call a place for short. */
export const NICKNAMES: readonly (readonly [string, string])[] = [
  ['김치냉장고', '김냉'],
  ['베란다', '배란다'],
];

/** Likely places in a home, which can be told even without 에. */
export const COMMON_PLACES = listOf(`
  김치냉장고 김냉 와인냉장고 화장품냉장고 미니냉장고 와인셀러 베란다 뒷베란다 앞베란다 발코니 창고
  다용도실 세탁실 보일러실 지하실 신발장 싱크대 씽크대 서랍 서랍장 선반 수납장 하부장 상부장 옷장 장롱
  붙박이장 화장대 식탁 책상 주방 부엌 거실 안방 작은방 현관 다락 옥상 장독대 약장 약상자 구급함 트렁크
`);

/** Rooms said before a place only to point at it: 주방 찬장. */
export const ROOMS = listOf('주방 부엌 안방 거실 우리집 저희집 집 우리 저희');

/** Parts of a place, which the app does not tell apart. */
export const PLACE_PARTS = listOf(`
  안 속 안쪽 위 위쪽 아래 아래쪽 밑 옆 앞 뒤 뒤쪽 구석 한쪽 문 문쪽 문짝 문칸 도어 홈바 칸 윗칸 위칸
  아랫칸 아래칸 밑칸 중간 가운데 맨 제일 젤 왼쪽 오른쪽 쪽 선반 서랍 수납장 첫번째 두번째 세번째 첫째
  둘째 셋째 첫 1번 2번 3번 깊숙이 야채칸 채소칸
`);

/** Goods made for a place, and named after it: 냉장고 탈취제. */
export const GOODS_FOR_PLACES = suffixesOf(`
  탈취제 세정제 방향제 제거제 클리너 세제 청소 청소용 청소솔 정리함 정리 용기 트레이 매트 슬리퍼 자석
  필터 전용 커버 스프레이 발판 락스 수납함 바구니 보관 보관용
`);

/** 냉장고에 있는 우유, 냉동실 거: the place says which one is meant. */
export const POINTERS = listOf(`
  에있는 에있던 있는 있던 에든 에들어있는 에들어있던 에넣어둔 에넣어놓은 에넣은 에넣었던 에넣어뒀던 에둔 에뒀던 에놔둔
  에보관중인 에보관한 에보관하던 에남은 에남아있는 에남아있던 의 거 꺼 것 에거 에꺼 껄로 걸로
`);

/** How the names of places end. */
export const PLACE_ENDINGS = suffixesOf(
  '실 방 장 고 칸 함 통 대 서랍 선반 상자 박스 바구니 가방 룸 셀러',
);
