const NEAR_DAYS = {en: ['Today', 'Tomorrow'], ko: ['오늘까지', '내일까지']};

const en = {
  appName: 'Gotgan',
  tabs: {
    Chat: 'Chat',
    Inventory: 'Inventory',
    Expiring: 'Expiring',
    Settings: 'Settings',
  },
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  undo: 'Undo',
  daysLeft(days: number): string {
    if (days < 0) {
      return `${-days} ${days === -1 ? 'day' : 'days'} overdue`;
    }
    return NEAR_DAYS.en[days] ?? `${days} days left`;
  },
  estimated: (label: string): string => `${label} · est.`,
};

const ko: typeof en = {
  appName: '곳간',
  tabs: {
    Chat: '채팅',
    Inventory: '재고',
    Expiring: '기한 임박',
    Settings: '설정',
  },
  back: '뒤로',
  cancel: '취소',
  close: '닫기',
  retry: '다시 시도',
  undo: '되돌리기',
  daysLeft: days =>
    days < 0 ? `${-days}일 지남` : (NEAR_DAYS.ko[days] ?? `${days}일 남음`),
  estimated: label => `${label} · 추정`,
};

export const COMMON_TEXT = {en, ko};
