import {setOf, suffixesOf} from '../wordList';

/** How nouns end whose last syllable would pass for a particle or an ending. */
export const LOOKALIKE_ENDINGS = suffixesOf(`
  약과 한과 견과 정과 청과 건과 생과 선과 통과
  포도 카도 황도 백도 천도 과도 식도 당도 온도 주도 완도 진도 팔도 인도 콰도 라도 네도 르도 사도 면도 농도 습도
  사랑 노랑 파랑 아리랑 호랑 그랑 프랑 토랑 자랑 고랑
  볶이 말이 절이 뱅이 팽이 냉이 송이 걸이 꽂이 잡이 닦이 깎이 받이 막이 갱이 둥이 랭이 댕이 렁이 덩이
  어린이 고양이 호랑이 겨우살이 얼갈이 돌박이 소박이 때밀이 먹이 떨이 놀이 능이 종이 깔이 털이 쟁이 숭이
  슈가 누가 메가 종가 명가 본가 요가 특가 농가 한가
  대만 낭만 포만 천만 백만 노만 디만 하만
  마요 담요 파야 타야 라야 알로에 카푸치노 기와 오키나와 치와
  제로 진로 멜로 젤로 폴로 크로 그로 트로 프로 브로 미로 타로 새로 화로 난로 일로 빼로 베로 페로 네로 레로 보로 구로 데로
  식해 동해 남해 서해 김해 보해 참깨 들깨 검은깨 믹서 클렌저 디퓨저 스펜서 밸런서 핸서 프레서 명서 소서 샤워 파워 라워 타워 사워 누들 캔들 번들 리함 관함 납함 급함
`);

/** Two syllables of one noun, which no number or verb may be cut out of. */
export const INSEPARABLE = setOf(`
  만두 호두 자두 녹두 완두 원두 앵두 연두 대두 배추 고추 상추 부추 후추 대추
  인삼 홍삼 해삼 수삼 산삼 오이 과일 오일 케일 호일 타일 수육 제육 정육 편육 양반 햇반 일반 쟁반 선반 두반
`);

/** How a word ends that describes the next. */
export const DESCRIBING = suffixesOf(`
  는 한 운 린 른 든 온 진 친 간 된 힌 긴 신 쁜 픈 담근 둥근
  좋은 작은 맑은 검은 붉은 짙은 얇은 굵은 넓은 깊은 묵은 삶은 볶은 익은 담은 넣은 섞은 씻은 말은 빚은 품은 젊은 많은 같은 높은 낮은
`);

/** Not things kept at home, though the same verbs are said of them. */
export const NOT_GOODS = setOf(`
  돈 현금 월급 용돈 카드 주식 코인 로또 복권 보험 적금 대출 표 티켓 집 땅 포인트 쿠폰 데이터 연차 휴가
  시간 나이 마음 맘 신경 힘 기운 정신 겁 욕 더위 충격 감동 상처 스트레스 오해 미움 의심 칭찬 사랑 추억 희망 꿈 미련
  기대 걱정 생각 인생 상 벌 점수 전화 문자 연락 메일 카톡 편지 일기 글 답장 사진 알람 알림 일정 약속 예약 친구
  검사 수술 치료 진료 면접 시험 수업 숙제 운동 일 날씨 노래 음악 뉴스
  청소 정리 고장 수리 온도 소리 소음 냄새 문 불 전원 전기 전기세 자리 공간 성에 곰팡이 벌레 싹 상태 맛 가격 값 양
  세일 할인 행사 특가 원플원 1+1 2+1 장 장보기 택배 배송 배달 주문 선물 마트 시장 편의점 슈퍼 백화점 코스트코 이마트
  홈플러스 다이소 쿠팡 컬리 회사 학교 병원 캠핑 여행 소풍 파티 손님 사람 다이어트 이사 공사 교체 추천 파먹기 냉파
  음식 음식물 식품 재료 식재료 물건 아이템 상품 제품 먹을거리 동네 근처 앞 옆 단골 시골 친정 시댁 고향 온라인 인터넷 퇴근 출근
`);

/** Times and occasions, which take 에 or 로 without being places. */
export const OCCASIONS = suffixesOf(`
  아침 점심 저녁 밤 낮 새벽 오전 오후 시간 때 날 일 주 주말 평일 달 봄 여름 가을 겨울 추석 설 명절 연휴 제사 휴가 방학
  길 김 중 전 후 동안 사이 번 만 원 값 가격 세일 할인 행사 특가 기념 파티 캠핑 여행 소풍 모임 덕분 바람
  간식 야식 후식 식사 안주 반찬 디저트 도시락 재료 거리 선물 택배 배달 배송 서비스 사은품 덤 용 대용 요리 이유식
  찌개 국 탕 볶음 볶음밥 라면 카레 샐러드 커피 밥 빵 찜 조림 전골 김밥 파스타 토스트 샌드위치
`);

/** A number after one of these is part of the name: 오메가3. */
export const NUMBERED_STEMS = suffixesOf(
  '오메가 비타 비타민 큐 시즌 넘버 no 버전 카카오 타입',
);

/** Words for the packaging, said between a size and a count: 500ml 페트 3병. */
export const PACKAGING = setOf(
  '캔 페트 페트병 병 팩 봉지 통 리필 대용량 소용량 소포장 묶음 박스 짜리',
);

/** Words for a product's variety, which may come after its size: 우유 1L 저지방. */
export const VARIETIES =
  /^(?:[저무](?:지방|가당|염|당|향|라벨)|오리지[널날]|제로|라이트|플레인|.+[맛용향형])$/;

/** How adverbs end. A stray word that ends so only says how. */
export const ADVERB_ENDINGS = suffixesOf('게 히 이 리 로 서 고 껏 째');

/** 돈, 냉장고 온도. After another word, one syllable may be anything: 곰돌이 상. */
export function isNotGoods(name: string): boolean {
  const head = name.slice(name.lastIndexOf(' ') + 1);
  return NOT_GOODS.has(head) && (head === name || head.length > 1);
}
