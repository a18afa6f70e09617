import {grouped, setOf, suffixesOf} from '../wordList';

const CUE_WORDS = {
  /** Interjections and adverbs: read, and dropped from the edges of a name. */
  filler: `그중 그중에 그중에서 도대체 대체 무려 에 에또 어어 어디보자 가만있자 가만 글쎄 글쎄요 잠깐 잠깐만 잠깐만요 잠시만 잠시만요 한번 그러는데 그런데요 저기말이야 뭐지
    수고많으십니다 수고하십니다 실례합니다 죄송한데 죄송하지만 미안한데 미안하지만 부탁드리겠습니다 부탁할게 부탁할게요 그거는 이거는
    아 아아 앗 아차 아참 아맞다 맞다 음 음음 흠 으 으음 엥 헐 헉 와 우와 와우 휴 에휴 어휴 아휴 하 하하 후 에고 에구
    아이고 아이구 아이쿠 어머 어머나 이런 저런 으악 아놔 아오 앗싸 아싸 야 자 얘 얘야 저기 저기요 여보세요 있잖아
    있잖아요 그 저 이 요 그거 이거 저거 요거 그것 이것 그건 이건 그게 이게 그걸 이걸 거 것 것들 거기 여기
    뭐냐 뭐더라 뭐시기 거시기 그뭐냐 그러니까 그니까 그래서 그럼 그러면 근데 그런데 하지만 암튼 아무튼 어쨌든 일단
    우선 먼저 그냥 걍 그만 결국 드디어 겨우 역시 또 또한 다시 더 추가로 새로 따로 같이 함께 혼자 혼자서 둘이 둘이서
    셋이서 다같이 직접 미리 얼른 빨리 급히 대충 잘 고이 그대로 바로 딱 꼭 막 총 대략 참 오 저희 혹시 혹시나 제발 너무 넘 진짜 정말
    완전 엄청 아주 되게 많이들 아직 벌써 이미 마저 실수로 어쩌다 괜히 조심히 깨끗이 열심히 간신히 모처럼 오랜만에
    간만에 참고로 특별히 싸게 맛있게 맛나게 시원하게 공짜로 나 난 나는 내가 나도 저는 제가 저도 우리가 저희가
    우리는 우리집 저희집 집에 집엔 부탁해 부탁해요 부탁합니다 부탁드려요 부탁드립니다 수고 수고해 대박 굿 끝 완료 이상
    수량 개수 갯수 품목 위치 장소 ㄱㄱ please add the`,
  /** Dropped before an amount, and words elsewhere: 약 200g, 감기 약. */
  about: '한 약',
  /** Words that may or may not be part of a name: 매일 우유, 새 칫솔. */
  soft: '매일 옛날 우리 내 제 새 걸 건 게 전 간식 야식 후식 반찬 아침 점심 저녁 오전 오후 새벽',
  when: `방금 방금거 방금꺼 방금것 아까거 아까꺼 방금전 아까 아까전 좀전 조금전 지금 이제 인제 현재 요즘 최근 어젯밤 간밤 엊그제 엊저녁 지난번 저번 요전 이번
    요번 예전 전에 며칠전 얼마전 지난밤 그때 이따 이따가 나중 낮 하루종일 종일`,
  person: `엄마 어머니 어머님 아빠 아버지 아버님 할머니 할아버지 외할머니 시어머니 시엄마 친정엄마 친정어머니 장모님 부모님
    이모 고모 삼촌 숙모 언니 누나 오빠 형 형님 동생 남편 신랑 아내 와이프 집사람 영감 아들 딸 딸아이 막내 큰애 작은애
    첫째 둘째 애 애들 아이 아이들 아기 애기 손주 손자 손녀 손주들 며느리 사위 조카 친구 친구들 동료 이웃 옆집 앞집 윗집 아랫집
    손님 손님들 가족 가족들 식구 식구들 남친 여친 룸메 사장님 선생님 아주머니 아줌마 아저씨 지인 강아지 고양이`,
  and: '그리고 그리구 그리고요 글고 글구 그러고 및 또는 하고 이랑 랑 and',
  /** Closes a phrase that says when or why: 밥 지을 때. */
  while:
    '때 데 데에 때는 때에 때문에 땜에 김에 바람에 덕분에 동안 대신해서 위해 위해서 핑계로 기념으로 겸 삼아 보니 보니까 하니 하니까',
  each: '각 각각',
  /** Rejects what was said just before it. */
  instead: '말고 말구 아니고 아니구 아니라 아니고요 아니라요 대신 대신에',
  sorry:
    '잘못 잘못말했어 잘못말했네 잘못말했어요 잘못썼어 잘못쳤어 잘못적었어 오타 실수 미안 죄송 죄송해요 죄송합니다 사실 사실은',
  /** Nothing after it has happened. */
  suppose:
    '만약 만약에 만일 꿈에 꿈에서 꿈속에서 하마터면 아마 아마도 설마 언젠가 농담 농담이야 뻥이야 거짓말이야',
  why: '왜 어째서 어떻게 어케',
  /** With the present tense, it tells of a habit. */
  usually: '보통 항상 늘 원래 주로 가끔 자주 맨날 평소 대개 무조건 절대',
  except: '빼고 빼곤 제외 제외하고 남기고',
  yes: `응 응응 웅 엉 어 네 넵 넹 네네 예 옙 그래 그래요 그럼요 좋아 좋아요 좋습니다 맞아 맞아요 맞습니다 맞음 오케이 오키 콜 ㅇ ㅇㅇ
    ㅇㅇㅇ 그렇게 그렇게해줘 그렇게해주세요 그래줘 만들어 만들어줘 만들어주세요 만들어요 당연하지 물론 ok okay yes y`,
  no: '아니 아니요 아니오 아뇨 아냐 아니야 아니다 아니에요 아닙니다 아닌데 아님 아니아니 아니네 아니지 노 노노 ㄴ ㄴㄴ 싫어 싫어요 no n',
  none: '없음 없이 몰라 몰라요 모름 모르겠어 모르겠어요 모르겠네 모르겠네요 모르겠습니다 모르겠는데 패스 생략 안적혀있어 none',
  drop: `됐어 됐어요 됐다 됐음 됐습니다 됐네 됬어 됐고 관둬 관둘래 그만둬 그만할래 그만해 안할래 안할래요 하지마 하지마세요 필요없어
    필요없어요 냅둬`,
  greeting:
    '안녕 안녕하세요 안녕하십니까 하이 헬로 반가워 반갑습니다 도움말 사용법 도와줘 hi hello help',
  thanks:
    '고마워 고마워요 고맙다 고맙습니다 감사 감사해 감사해요 감사합니다 땡큐 ㄱㅅ 수고했어 수고하세요 thanks',
  sellBy: '유통기한 유통기간 유통일자 유통일 유통 유통기안 유기 판매기한',
  useBy: '소비기한 소비기간 사용기한 사용기간 유효기간 유효기한 유효일 소비일',
  checkBy: '날짜 기한 기간 확인일 확인날짜 마감일 만료일 보관기한 보관기간',
  madeOn:
    '제조일 제조일자 제조날짜 제조년월일 제조 생산일 생산일자 포장일 포장일자 산란일 산란일자 구매일 구입일 개봉일 도정일 산날 만든날',
  where: '어디 어디다 어디다가 어딨 어느칸 어느 어따 어디쯤 어디서 where',
  what: '뭐 뭐뭐 머 뭘 뭣 무엇 뭐가 무슨 어떤 어떤거 어떤게 뭔가 목록 리스트 재고 현황 내용물',
  howMuch: '얼마 얼마나 얼만큼 언제 언제까지 며칠 몇일 며칠까지 언제쯤',
  urgent: `임박 임박한 임박상품 급한 뭐부터 무엇부터 머부터 뭐먼저 뭘먼저 어떤거부터 곧 얼마안남은 얼마안남았 다되어가는 다돼가는 다된
    다가오는 다가온 가까운 끝나가는 끝나는 간당간당한 위험한 촉박한 짧은 상하기전에 빨리먹어야 먼저먹어야 빨리써야 얼른먹어야`,
};

export type Cue = keyof typeof CUE_WORDS;

/** 큰아들, 둘째 사위, 집사님: a word that ends so is a person. */
export const PERSON_ENDINGS = suffixesOf(
  `${CUE_WORDS.person.replace(/(?:^|\s)(?:애|형|아이|강아지)(?=\s)/g, '')} 님 들 씨네 댁`,
);

export const CUES = grouped(CUE_WORDS);

/** Cues that may carry a particle. */
export const NOUN_CUES: readonly Cue[] = [
  'soft',
  'when',
  'person',
  'sellBy',
  'useBy',
  'checkBy',
  'madeOn',
  'where',
  'what',
  'howMuch',
];

/** 그거를, 냉장고 거요: fillers that stand for a thing. */
export const PRONOUNS = setOf(
  '거 것 그거 이거 저거 요거 그것 이것 것들 걸 건 게 수량 개수 갯수 위치 장소 거기',
);

/** Fillers that stay in a name when they lead into a description: 바로 먹는 고구마. */
export const NAME_ADVERBS = setOf('바로 더 잘 참 딱 꼭 막 함께 그냥');

/** A sound drawn out or repeated, which no list could hold: 저어, 자자, 으아아, 오예. */
export const INTERJECTION =
  /^[아어오우으에음흠자저그야예와헐앗하휴호후잉엉옹악윽]{2,}$/;

/** Words that pick the bad lots out from the good. */
export const SPOILT = /지난 |상한|오래된|시든|썩은|곰팡이 ?핀/;
