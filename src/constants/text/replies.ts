import {josa} from 'es-hangul';

const en = {
  saved: {
    add: (count: number) => (count === 1 ? 'Saved.' : `Saved ${count} items.`),
    use: 'Recorded as used.',
    discard: 'Recorded as discarded.',
    move: 'Moved.',
    change: 'Updated.',
    undo: 'Undone.',
  },
  notes: {
    otherLots: (lots: string) => `Also in stock: ${lots}`,
    datePassed: 'This date has already passed.',
    onlyRemained: (amount: string) =>
      `Only ${amount} remained, so that is what was recorded.`,
    newPlace: (place: string) => `New place: ${place}`,
  },
  ask: {
    name: 'What is the item called?',
    nameTooLong: 'That name is over 40 characters. What is a shorter one?',
    place: 'Which storage place?',
    amount: (name: string) => `How much ${name}?`,
    amountOf: {
      use: (name: string) => `How much ${name} did you use?`,
      discard: (name: string) => `How much ${name} did you discard?`,
      move: (name: string) => `How much ${name} did you move?`,
      recount: (name: string) => `How much ${name} is left?`,
    },
    amountRange: 'It can be from 0.01 to 9999.',
    packSize: (name: string, pack: string, unit: string) =>
      `${name} is counted in ${pack}. How many ${unit} does one ${pack} hold?`,
    date: (words: string) =>
      `I couldn't read “${words}” as a date. Until when?`,
    nearName: (name: string, nearest: string, count: number) =>
      `There is no “${name}”. Did you mean ${count > 1 ? 'one of these' : nearest}?`,
    whichPlace: (name: string) => `${name} from which place?`,
    whichLot: 'Which one?',
    newOrMoved: (name: string) =>
      `Did you move the ${name} already in stock, or is this new?`,
    newPlace: (place: string) =>
      `There is no place called “${place}” yet. Create it?`,
    unread: (words: string) =>
      `I'm not sure about “${words}”. Save it like this?`,
    replaces: (names: string) => `I dropped the unsaved ${names}.`,
    stillOpen: 'My earlier question is still open.',
    unnamed: 'item',
  },
  chips: {
    cancel: 'Cancel',
    yes: 'Yes',
    no: 'No',
    moved: 'Moved it',
    bought: "It's new",
    all: 'All',
    half: 'Half',
    noDate: 'No date',
    restToo: 'The rest too',
    keepLonger: 'Keep for a month',
    tomorrow: 'Tomorrow',
    threeDays: '3 days',
    week: '1 week',
    month: '1 month',
  },
  answer: {
    one: (name: string, place: string, amount: string) =>
      `${name}: ${amount} in ${place}.`,
    until: (day: string) => `Its date is ${day}.`,
    several: (count: number) => `${count} in stock.`,
    none: (name: string) => `There is no ${name} in stock.`,
    noneThere: (name: string, place: string) =>
      `There is no ${name} in ${place}.`,
    near: (names: string) => `Did you mean ${names}?`,
    place: (place: string, count: number) =>
      `${place} holds ${count} ${count === 1 ? 'item' : 'items'}.`,
    emptyPlace: (place: string) => `${place} is empty.`,
    noPlace: (place: string) => `There is no place called “${place}”.`,
    emptyStock: 'Nothing is in stock yet.',
    urgent: (count: number) => `${count} overdue or due within 7 days.`,
    nothingUrgent: 'Nothing is overdue or due within 7 days.',
  },
  declined: {
    unknown: "I didn't understand — try 'apples 2 in fridge until tomorrow'.",
    unreal: 'I changed nothing. Tell me once it has happened.',
    notInStock: (name: string) =>
      `There is no ${name} in stock, so nothing changed.`,
    noChange: 'That is how it is already saved.',
    openToChange: 'Open the item to edit or delete it.',
    dropped: 'Cancelled. Nothing was saved.',
    nothingToUndo: 'There is nothing to undo.',
    tooLateToUndo:
      'Undo works for 10 seconds. Correct it by saying, for example, “아니 2개”, or open the item.',
    greeting: 'Hello! Tell me what you stored, used or are looking for.',
    thanks: 'Any time.',
  },
};

const ko: typeof en = {
  saved: {
    add: count => (count === 1 ? '담았어요.' : `${count}가지를 담았어요.`),
    use: '사용한 걸로 기록했어요.',
    discard: '버린 걸로 기록했어요.',
    move: '옮겼어요.',
    change: '바꿨어요.',
    undo: '되돌렸어요.',
  },
  notes: {
    otherLots: lots => `이미 있어요: ${lots}`,
    datePassed: '이미 지난 날짜예요.',
    onlyRemained: amount => `${amount}만 남아 있어서 그만큼만 기록했어요.`,
    newPlace: place => `새 장소: ${place}`,
  },
  ask: {
    name: '어떤 품목인가요?',
    nameTooLong: '이름이 40자를 넘어요. 짧게 뭐라고 할까요?',
    place: '어디에 보관할까요?',
    amount: name => `${name} 수량은 얼마인가요?`,
    amountOf: {
      use: name => `${josa(name, '을/를')} 얼마나 쓰셨어요?`,
      discard: name => `${josa(name, '을/를')} 얼마나 버리셨어요?`,
      move: name => `${josa(name, '을/를')} 얼마나 옮기셨어요?`,
      recount: name => `${josa(name, '이/가')} 얼마나 남았나요?`,
    },
    amountRange: '0.01부터 9999까지 적을 수 있어요.',
    packSize: (name, pack, unit) =>
      `${josa(name, '은/는')} ${pack} 단위로 세고 있어요. 한 ${pack}에 몇 ${unit} 들어 있나요?`,
    date: words => `“${words}” 부분을 날짜로 읽지 못했어요. 언제까지인가요?`,
    nearName: (name, nearest, count) =>
      count > 1 ? `어느 ${name} 말씀이세요?` : `${nearest} 말씀이세요?`,
    whichPlace: name => `어디에 있는 ${name}인가요?`,
    whichLot: '어느 것인가요?',
    newOrMoved: name =>
      `있던 ${josa(name, '을/를')} 옮긴 건가요, 새로 들인 건가요?`,
    newPlace: place => `“${place}” 장소는 아직 없어요. 새로 만들까요?`,
    unread: words => `“${words}” 부분이 확실하지 않아요. 이대로 저장할까요?`,
    replaces: names => `앞서 말한 ${josa(names, '은/는')} 저장하지 않았어요.`,
    stillOpen: '앞의 질문은 아직 답을 기다리고 있어요.',
    unnamed: '품목',
  },
  chips: {
    cancel: '취소',
    yes: '네',
    no: '아니요',
    moved: '옮겼어요',
    bought: '새로 들였어요',
    all: '전부',
    half: '절반',
    noDate: '날짜 없음',
    restToo: '나머지도 전부',
    keepLonger: '날짜를 한 달 뒤로',
    tomorrow: '내일',
    threeDays: '3일',
    week: '1주',
    month: '한 달',
  },
  answer: {
    one: (name, place, amount) =>
      `${josa(name, '은/는')} ${place}에 ${amount} 있어요.`,
    until: day => `${day}까지예요.`,
    several: count => `${count}건 있어요.`,
    none: name => `${josa(name, '은/는')} 재고에 없어요.`,
    noneThere: (name, place) => `${place}에는 ${josa(name, '이/가')} 없어요.`,
    near: names => `혹시 ${josa(names, '을/를')} 찾으세요?`,
    place: (place, count) => `${place}에 ${count}가지가 있어요.`,
    emptyPlace: place => `${josa(place, '은/는')} 비어 있어요.`,
    noPlace: place => `“${place}” 장소는 없어요.`,
    emptyStock: '아직 담아 둔 품목이 없어요.',
    urgent: count =>
      `날짜가 지났거나 7일 안에 다가오는 품목이 ${count}가지 있어요.`,
    nothingUrgent: '7일 안에 날짜가 다가오는 품목은 없어요.',
  },
  declined: {
    unknown:
      '잘 이해하지 못했어요. “사과 2개를 냉장고에 내일까지 담아줘”처럼 말해 주세요.',
    unreal: '바꾼 내용은 없어요. 실제로 넣거나 쓴 뒤에 알려 주세요.',
    notInStock: name => `${josa(name, '은/는')} 재고에 없어서 그대로 뒀어요.`,
    noChange: '이미 그렇게 저장되어 있어요.',
    openToChange: '품목을 열어서 고치거나 삭제할 수 있어요.',
    dropped: '취소했어요. 저장한 내용은 없어요.',
    nothingToUndo: '되돌릴 내용이 없어요.',
    tooLateToUndo:
      '되돌리기는 10초 안에만 할 수 있어요. “아니 2개”처럼 고쳐 말하거나 품목을 열어 주세요.',
    greeting: '안녕하세요! 넣은 것, 쓴 것, 찾는 것을 말씀해 주세요.',
    thanks: '언제든 말씀해 주세요.',
  },
};

export const REPLY_TEXT = {en, ko};
