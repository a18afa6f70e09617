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
  failures: {
    crash: {
      title: 'Something went wrong',
      message: 'Everything you saved is still there. Please try again.',
    },
    unreadable: {
      title: "Couldn't open your stock",
      message:
        'Your data has been left as it is. Check that the phone has free space, then try again. Uninstalling the app would erase it.',
    },
    newerFormat: {
      title: 'Update the app',
      message:
        'Your stock was saved by a newer version of Gotgan. It has been left as it is, and will open after the update.',
    },
    otherTab: {
      title: 'Open in another tab',
      message:
        'Gotgan runs in one tab at a time, so that nothing is overwritten. Close the other tab, then try again.',
    },
  },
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
  failures: {
    crash: {
      title: '문제가 생겼어요',
      message: '저장한 내용은 그대로 있어요. 다시 시도해 주세요.',
    },
    unreadable: {
      title: '재고를 열지 못했어요',
      message:
        '데이터는 건드리지 않고 그대로 두었어요. 저장 공간이 넉넉한지 확인한 뒤 다시 시도해 주세요. 앱을 삭제하면 데이터도 지워져요.',
    },
    newerFormat: {
      title: '앱을 업데이트해 주세요',
      message:
        '더 새로운 버전의 곳간에서 저장한 재고예요. 데이터는 그대로 있으니 업데이트한 뒤 열어 주세요.',
    },
    otherTab: {
      title: '다른 탭에서 열려 있어요',
      message:
        '내용이 서로 덮어쓰이지 않도록 곳간은 한 탭에서만 열려요. 다른 탭을 닫고 다시 시도해 주세요.',
    },
  },
};

export const COMMON_TEXT = {en, ko};
