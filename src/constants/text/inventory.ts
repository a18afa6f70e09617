import {josa} from 'es-hangul';

const en = {
  search: 'Search names and memos',
  clearSearch: 'Clear search',
  allPlaces: 'All',
  placeFilter: 'Storage place',
  count: (items: number): string =>
    `${items} ${items === 1 ? 'item' : 'items'}`,
  sort: 'Sort',
  sorts: {date: 'Date', name: 'Name', recent: 'Recently added'},
  add: 'Add item',
  empty: {
    noItems: 'No items yet — tell me in Chat or tap +',
    openChat: 'Open Chat',
    noMatch: (query: string): string => `Nothing matches “${query}”.`,
    near: 'Did you mean one of these?',
    addNamed: (name: string): string => `Add “${name}”`,
    notInPlace: (place: string): string => `No match in ${place}.`,
    emptyPlace: (place: string): string => `Nothing in ${place} yet.`,
    showElsewhere: (items: number): string => `Show ${items} in other places`,
  },
  usedUp: {
    title: 'Used up',
    about: 'What ran out in the last 30 days.',
    empty: 'Nothing has run out in the last 30 days.',
    addAgain: 'Add again',
    addedAgain: 'Added',
  },
  changes: {
    use: (what: string): string => `Used ${what}`,
    discard: (what: string): string => `Discarded ${what}`,
    add: (what: string): string => `Added ${what}`,
    edit: (name: string): string => `Saved ${name}`,
    delete: (name: string): string => `Deleted ${name}`,
    several: (items: number): string => `Changed ${items} items`,
  },
};

const ko: typeof en = {
  search: '이름, 초성, 메모로 검색',
  clearSearch: '검색어 지우기',
  allPlaces: '전체',
  placeFilter: '보관 장소',
  count: items => `품목 ${items}개`,
  sort: '정렬',
  sorts: {date: '날짜순', name: '이름순', recent: '최근 담은 순'},
  add: '품목 추가',
  empty: {
    noItems: '아직 품목이 없어요. 채팅으로 알려 주시거나 + 버튼을 눌러 주세요.',
    openChat: '채팅 열기',
    noMatch: query => `‘${query}’ 검색 결과가 없어요.`,
    near: '혹시 이걸 찾으세요?',
    addNamed: name => `‘${name}’ 추가`,
    notInPlace: place => `${place}에는 없어요.`,
    emptyPlace: place => `${josa(place, '이/가')} 비어 있어요.`,
    showElsewhere: items => `다른 장소의 품목 ${items}개 보기`,
  },
  usedUp: {
    title: '다 쓴 품목',
    about: '최근 30일 동안 다 쓴 품목이에요.',
    empty: '최근 30일 동안 다 쓴 품목이 없어요.',
    addAgain: '다시 담기',
    addedAgain: '담았어요',
  },
  changes: {
    use: what => `${what} 사용했어요`,
    discard: what => `${what} 버렸어요`,
    add: what => `${what} 담았어요`,
    edit: name => `${name} 수정했어요`,
    delete: name => `${name} 삭제했어요`,
    several: items => `품목 ${items}개를 바꿨어요`,
  },
};

export const INVENTORY_TEXT = {en, ko};
