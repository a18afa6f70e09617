const en = {
  groups: {
    overdue: 'Overdue',
    today: 'Today',
    within3: 'Within 3 days',
    within7: 'Within 7 days',
  },
  empty: 'Nothing is due in the next 7 days.',
  seeInventory: 'See inventory',
};

const ko: typeof en = {
  groups: {
    overdue: '기한 지남',
    today: '오늘',
    within3: '3일 이내',
    within7: '7일 이내',
  },
  empty: '7일 안에 기한이 끝나는 품목이 없어요.',
  seeInventory: '재고 보기',
};

export const EXPIRING_TEXT = {en, ko};
