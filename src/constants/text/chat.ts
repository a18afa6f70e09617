const EXAMPLES = {
  greeting: [
    '사과 2개 냉장고에 내일까지',
    '우유 1병이랑 두부 한 모 샀어',
    '사과 어디에 있어?',
    '사과 1개 먹었어',
  ],
  composer: [
    '뭐부터 먹어야 돼?',
    '냉장고에 뭐 있어?',
    '냉동실에 뭐 있어?',
    '계란 10개 냉장고에 금요일까지',
  ],
};

const en = {
  examples: EXAMPLES,
  banner: {
    onDevice: 'Smart parsing on · stays on this phone',
    basic: 'Smart parsing off · using the basic parser',
  },
  greeting: {
    title: 'What did you bring home?',
    body: 'Tell me in Korean what you bought, used or are looking for. If something is missing, I will ask.',
    tryOne: 'Tap an example to try it',
  },
  conversation: 'Conversation',
  recentDays: ['Today', 'Yesterday'],
  time: (clockFace: string, afternoon: boolean): string =>
    `${clockFace} ${afternoon ? 'PM' : 'AM'}`,
  input: 'Message',
  placeholder: 'e.g. 우유 1병 냉장고',
  send: 'Send',
  reading: 'Reading…',
  toLatest: 'Go to the latest message',
  historyFailed: "Couldn't load earlier messages.",
  notSaved: 'Not saved yet',
  unnamed: 'No name yet',
  datePrompt: 'How long will it keep?',
  addDate: 'Add date',
  addDateTo: (name: string): string => `Add date to ${name}`,
  marks: {
    usedUp: 'None left',
    removed: 'Taken back out',
    gone: 'No longer in stock',
  },
  changed: (before: string, after: string): string =>
    `was ${before}, now ${after}`,
  seeAll: {
    inventory: (count: number): string => `See all ${count} in Inventory`,
    expiring: (count: number): string => `See all ${count} in Expiring`,
  },
  report: {
    action: 'Report parse error',
    question: 'Was this misread?',
    promise: 'You review a mail draft first. Nothing is sent without you.',
  },
};

const ko: typeof en = {
  examples: EXAMPLES,
  banner: {
    onDevice: '스마트 분석 켜짐 · 휴대폰 안에서만 처리해요',
    basic: '스마트 분석 꺼짐 · 기본 분석으로 읽어요',
  },
  greeting: {
    title: '오늘은 뭘 들여놓으셨어요?',
    body: '산 것, 쓴 것, 찾는 것을 평소 말투로 적어 주세요. 빠진 내용은 제가 여쭤볼게요.',
    tryOne: '예시를 눌러 시작해 보세요',
  },
  conversation: '대화',
  recentDays: ['오늘', '어제'],
  time: (clockFace, afternoon) => `${afternoon ? '오후' : '오전'} ${clockFace}`,
  input: '메시지',
  placeholder: '예: 우유 1병 냉장고',
  send: '보내기',
  reading: '읽는 중…',
  toLatest: '최근 메시지로 가기',
  historyFailed: '이전 대화를 불러오지 못했어요.',
  notSaved: '아직 저장 전',
  unnamed: '이름 미정',
  datePrompt: '언제까지 보관할까요?',
  addDate: '날짜 추가',
  addDateTo: name => `${name} 날짜 추가`,
  marks: {
    usedUp: '남은 게 없어요',
    removed: '담기를 취소했어요',
    gone: '지금은 재고에 없어요',
  },
  changed: (before, after) => `이전 ${before}, 지금 ${after}`,
  seeAll: {
    inventory: count => `재고에서 ${count}개 모두 보기`,
    expiring: count => `기한 임박에서 ${count}개 모두 보기`,
  },
  report: {
    action: '분석 오류 신고',
    question: '잘못 알아들었나요?',
    promise:
      '메일 초안을 먼저 보여 드려요. 직접 보내기 전에는 전송되지 않아요.',
  },
};

export const CHAT_TEXT = {en, ko};
