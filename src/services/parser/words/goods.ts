import {setOf, suffixesOf} from '../wordList';

/**
 * Head nouns of things kept at home. A word needs no entry to be a name: this
 * is only evidence that a name has ended, where a sentence reads two ways.
 */
const HEAD_NOUNS = suffixesOf(`
  사과 포도 딸기 수박 참외 복숭아 자두 살구 바나나 오렌지 레몬 라임 자몽 키위 망고 멜론 파인애플 체리 베리 아보카도
  토마토 한라봉 천혜향 머스캣 석류 무화과 단감 홍시 곶감 감귤 매실 유자 모과 대추 과일 땅콩 호두 아몬드 견과 은행
  배추 상추 깻잎 시금치 부추 미나리 쑥갓 대파 쪽파 양파 마늘 생강 고추 피망 파프리카 오이 호박 가지 당근 감자
  고구마 연근 우엉 도라지 더덕 열무 나물 숙주 고사리 버섯 브로콜리 셀러리 샐러리 청경채 케일 양상추 옥수수 비트
  아스파라거스 채소 야채 샐러드 허브 바질
  고기 한우 삼겹살 목살 갈비 안심 등심 채끝 차돌박이 양지 사태 다리살 가슴살 닭다리 닭봉 날개 오리 다짐육 족발 수육
  베이컨 소시지 소세지 스팸 육포 스테이크 치킨 너겟 돈까스 돈가스 계란 달걀 메추리알 유정란
  고등어 갈치 삼치 꽁치 조기 굴비 명태 동태 황태 대구 연어 참치 멸치 오징어 낙지 문어 쭈꾸미 새우 꽃게 전복 조개
  바지락 홍합 생선 미역 다시마 어묵 맛살 명란 젓갈
  우유 두유 치즈 버터 크림 요거트 요구르트 요플레 마가린 분유 두부 유부 낫또
  김치 깍두기 동치미 장아찌 단무지 피클 반찬 볶음 조림 무침 찌개 구이 튀김 잡채 카레 짜장 스프 수프 육수 곰탕 김밥
  도시락 만두 교자 피자 핫도그 순대 떡볶이 햇반 누룽지 현미 잡곡 보리 가루 라면 국수 소면 당면 냉면 우동 파스타
  스파게티 시리얼 그래놀라 오트밀 식빵 베이글 케이크 쿠키 과자 초콜릿 사탕 젤리 푸딩 아이스크림 얼음 통조림
  간장 된장 고추장 쌈장 소금 설탕 후추 식초 기름 식용유 올리브유 오일 소스 케첩 케찹 마요네즈 드레싱 시럽 물엿 액젓
  다시다 양념 참깨 생수 탄산수 콜라 사이다 주스 쥬스 커피 원두 녹차 음료 음료수 식혜 맥주 소주 막걸리 와인
  휴지 화장지 티슈 타월 타올 수건 행주 수세미 세제 유연제 락스 세정제 탈취제 방향제 비누 샴푸 린스 워시 치약 칫솔 치실
  가글 로션 세럼 토너 스킨 클렌저 면도기 면봉 화장솜 생리대 기저귀 마스크 마스크팩 밴드 연고 영양제 비타민 유산균
  감기약 건전지 장갑 봉투 호일 지퍼백 사료
`);

/** One-syllable goods. A longer word may end in the first group only. */
const SHORT_HEADS =
  '쌀 김 떡 빵 귤 콩 햄 잼 꿀 밥 국 팥 죽 면 젓 즙 묵 탕 찜 칩 랩';
const SHORT_ENDINGS = suffixesOf(SHORT_HEADS);

export const SHORT_GOODS = setOf(
  `${SHORT_HEADS} 밤 감 물 술 굴 닭 쑥 엿 잣 껌 솜 전 갓 알 약 빗 컵 쌈 배 무 파 깨 차 게 회 초 마 조`,
);

export const LONGEST_GOODS = 6;

export function isGoods(name: string): boolean {
  const word = name.slice(name.lastIndexOf(' ') + 1);
  return (
    SHORT_GOODS.has(word) ||
    Boolean(HEAD_NOUNS.of(word) ?? SHORT_ENDINGS.of(word))
  );
}
