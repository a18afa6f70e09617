import type {Base} from '../conjugate';
import {listOf, setOf, split, suffixesOf} from '../wordList';

export type Mood =
  | 'done' // 먹었어, 먹음
  | 'request' // 넣어줘
  | 'present' // 넣어요, 넣는다
  | 'bare' // 넣어, 추가: may also lead into another word
  | 'link' // 넣고, 사서, 샀는데
  | 'reason' // 먹다가, 먹으려고
  | 'describing' // 먹는
  | 'earlier' // 먹은, 먹던
  | 'intended' // 먹을
  | 'question'
  | 'plan'
  | 'negation'
  | 'hearsay'
  /** Something that may not have happened: 먹었으면, 버릴 뻔. */
  | 'unsure';

/**
 * `_` is the base alone. An ending with `…` runs on as `RUN_ON`
 * says. A verb with an ending that is not here is never a write.
 */
export const ENDINGS: Record<Base, Partial<Record<Mood, string>>> = {
  past: {
    done: `_ 어 어요 어용 어여 어염 어유 어욤 어영 어욥 어예 엉 오 옹 으 슈 쥬 다 당 닷 음 음요 슴 습니다 습니당
      읍니다 슴다 슴당 슴니다 네 네요 넹 지 지요 죠 징 단다 답니다 거든 거든요 구만 구먼 구나 군 군요
      고요 구요 소 삼 지롱 잖아 잖아요 더라 더라고 더라고요 더라구 더라구요 다니까 어라 지뭐야 지뭐예요 다구 요`,
    link: '고 구 는데 는데요 는디 으니 으니까 으니깐 더니 지만 으며 어서 길래 기에',
    reason: '다가',
    earlier: '던',
    question:
      '나 나요 니 냐 는지 는지요 는가 던가 던가요 을까 을까요 습니까 을려나 으려나',
    hearsay:
      '대 대요 데 데요 다고 다고요 다고하… 다고해… 다고했… 다던… 다더… 다며 다네 다는… 댔… 다길래',
    unsure:
      '으면… 다면 더라면 을걸 을텐데 을거… 을지… 을수… 겠… 어야… 어도 나봐… 나보… 다치… 던것… 던거같…',
  },
  infinitive: {
    bare: '_',
    done: '써 떠 쪄 음 났어 났어요 났음 났다 낫어 낫음',
    present: '요 용 여 염 라 유 주삼',
    link: '서 서는 서요 가지고 갖고 가꼬 다가 다',
    plan: '야…',
    unsure: '도 도돼… 도되… 도될… 도됨 도괜찮…',
    hearsay: '달래 달래요 달라고… 달라는…',
  },
  stem: {
    present:
      '는다 네 네요 다 당 라 삼 셈 소 구나 군 거든 잖아 죠 는중 고있… 는중이…',
    request:
      '기바랍니다 기바라요 기바래요 길바래 길바랍니다 기바람 도록해 도록하세요 도록해줘',
    link: '고 구 고요 구요 고서 고는 고나서 곤',
    reason:
      '다가 다 길래 느라 느라고 는데 는김에 기에 더니 지만 도록 기위해 기전에 기때문에 는바람에 자마자 는동안 게',
    describing: '는 기좋은 기쉬운 기편한',
    earlier: '던',
    question:
      '나 나요 니 냐 지 지요 는지 는지요 는가 는가요 던가 던가요 는거야 는건가… 는거지',
    plan: '자 기 겠… 고싶… 고프… 고파 기로… 는게좋… 는게낫… 는거어때 는거깜빡… 는걸깜빡… 기싫… 기귀찮… 기만… 기전',
    negation:
      '지않… 진않… 지는않… 지도않… 지못… 진못… 지도못… 지마… 지말… 질않… 질못…',
    hearsay:
      '더라 더라고 더라고요 더라구 더라구요 는대 는대요 는다고… 는다던… 는다네 대 대요 재',
    unsure: '거나 든 든지 는척… 는꿈… 는법… 는방법…',
  },
  clipped: {
    present: '네 네요 세요',
    reason: '는데 니까 느라',
    describing: '는',
    question: '나요 니 냐',
  },
  open: {
    present: '세요 세용 세여 셈 십시오 십쇼 라 시오 쇼',
    reason: '려고 려구 러 니까 니깐 니 면서 며 라고',
    plan: '려고하… 려고해… 려고했… 려고함 려고요 려구요 려다… 려는… 려던… 려해… 렵니다',
    hearsay: '래 래요 라고했… 라고하… 라는… 라네 라던… 랬…',
    question: '려나 려면',
    unsure: '면 면돼… 면되… 면안… 면좋… 면어떻… 면됩… 면됨 면감사… 면고맙…',
  },
  gerund: {done: '_ 요 다'},
  future: {
    intended: '_',
    reason: '때 때는 겸 라고 려고',
    question: '까 까요 까나 지 수있… 래 래요',
    plan: '게 게요 께 께요 거야 거예요 거에요 거임 거다 건데 겁니다 꺼… 것이… 예정… 생각… 계획… 까봐… 까해… 까말까 까싶… 차례… 준비… 라구 려구',
    negation: '수없… 수가없…',
    unsure: '뻔… 걸 걸그랬… 듯… 것같… 거같… 텐데 지도… 줄… 만하… 만해…',
  },
  perfect: {
    earlier: '_',
    done: '걸로 것으로 거야 거예요 거에요 거임 겁니다 상태 상태야',
    present: '다 당 가봐',
    reason: '김에 뒤 뒤에 후 후에 다음 다음에 지 데 바람에',
    question: '가 가요 건가 건가요 거지 거맞아 거맞나 적있…',
    negation: '적없… 적이없… 게아니… 거아니… 거아냐 건아니…',
    hearsay: '대 대요 다고… 다던… 다네 다며 댔…',
    unsure: '줄… 것같… 거같… 듯… 척… 셈… 다면',
  },
  formal: {present: '니다 니당', question: '니까', plan: '시다'},
  noun: {
    bare: '_',
    done: '완료 완 끝 중 중임 중이야 중이에요 중입니다 중이요 각완료',
    request: '요 여 용 욤 염 이요 좀 부탁… 바람 바랍니다 요망 요청 ㄱ ㄱㄱ 점',
    plan: '예정… 필요… 각 계획…',
    negation: '안함 안해… 안했… 못함 못했… 금지 불가 ㄴㄴ 말고',
    unsure: '법 방법… 가능…',
  },
};

/** The rest of the word, then the words that finish a plan, a negation or a guess. */
export const RUN_ON =
  /[가-힣]{0,6}(?: (?:하[는나지네고니겠던더]|한[다대데]|해(?:[요서야]|(?![가-힣]))|되[는나지네겠니]|된[다대]|알았|좋겠|그랬|[할함합했돼될됨됩싶같않있없중])[가-힣]{0,10}){0,4}/y;

/** With 주다 these ask as well: 넣어 주시겠어요, 넣어 주면 돼. */
export const POLITE_REQUESTS = /겠(?:[어니]요?|습니까)$|면 ?[돼되됩됨좋고감안]/;

/** The only one-syllable forms of the stock verbs that are read as verbs. */
export const ONE_SYLLABLE_VERBS = setOf(
  '사 삼 써 씀 둬 둠 놔 빼 쓴 산 둔 살 쓸',
);

/** Two-syllable forms that no noun ends in, so they can be cut from a name: 우유추가. */
export const CLEAR_SHORT_VERBS = /^[넣먹담버옮있없추등보폐]|^사서|^남음/;

/** A one-syllable stem with one of these endings is read as a noun: 가지, 사자, 틀니. */
export const NOUN_LIKE_FORMS =
  /^(?!싸게|좋지).(?:[지게나니자기재소구삼면러라대데당래]|지요|고서)$/;

/** How a when, a who or a where-from ends. */
export const ASIDE_ENDS = suffixesOf('오늘 어제 방금 아까 가 이 서 에');

/** May close any statement or request: 넣음요, 넣었어용. */
export const POLITE_TAILS = setOf('요 여 용 욤 염 영 유');

/** Typed onto the front of a verb. */
export const VERB_PREFIXES = {
  negation: '안 못',
  wholly: '다 싹 싹다 전부 전부다 모두',
  plain: '또 더 잘 새로 그냥 걍',
};

/** 추천해준, 올라온, 보관하던: any verb with these helpers tells where a thing came from. */
export const PROVENANCE = suffixesOf(
  split('해 어 아 여 워 겨 라 져 려 내 다')
    .flatMap(link =>
      split('준 주신 온 둔 놓은 논').map(helper => link + helper),
    )
    .concat('하던', '되던')
    .join(' '),
);

/** How the forms of 있다, 없다 and 남다 start, whatever their ending. */
export const EXISTING = listOf('있 없어 없나 없니 없냐 없는 없습 없음 남았');

export const MISSPELT_PAST = /.[엇앗햇겟됏][어음다네슴지는습]/;

/** How a verb ends when it is in no list. Nouns seldom end so. */
export const PREDICATE_ENDINGS = {
  reason: `해서 아서 어서 여서 워서 와서 가서 나서 라서 져서 돼서 쳐서 려서 봐서 파서 빠서 차서 써서 떠서 퍼서 펴서 내서
    러서 길래 니까 는데 은데 한데 던데 려고 느라 느라고 다가 면서 더니 지만 하러 으러 라고 다고 대서 래서
    가지고 갖고 하며 도록 자마자 보니`,
  sentence: `니다 니까요 어요 아요 해요 세요 네요 나요 까요 래요 게요 군요 데요 지요 줘 줘요 주라 줄래 봐 봐요 할까 을까
    할래 을래 할게 을게 구나 하다 한다 는다 된다 온다 간다 난다 하네 되네 오네 가네 나네 이네 하자 가자 하니 하냐 하지
    거든 잖아 더라 싶다 싶어 해라 거야 건가 인가 는지 야지 야돼 야해 야함 야됨 으면 하면 되면 다면 해 돼 됨 죠 냐 혀 져 려 겨 쳐 켜 워 러니 려요 져요 워요 여요 와요 쳐요 켜요 겨요 돼요 파요 써요 라요 빠요
    러움 거움 려움 까움 로움 더움 함 없음 있음 싶음 같음 좋음 많음 않음 어짐 아짐 해짐 아픔 고픔 바쁨 러워 거워 려워 럽다 럽네`,
};

/** Talk that takes back, quotes or asks, so it cannot be skipped as chatter. */
export const RETRACTION =
  /라고|생각[하했한]|착각|상상|치[자고]|꿈|거짓|농담|장난|뻥|아니|아닌|않|(?:^| )[안못] |줘|주세요|\?/;

/** How a sentence may end, loosely: it is asked only of words past a whole command. */
export const LOOSE_SENTENCE_END =
  /[다네지야라자어아요해임음함뻔줄끝듯중각군걸래까나니데고워][ .!~]*$/;
