const en = {
  /** For chat cards and Item Detail. */
  reminderMissed: 'No reminder — its time has already passed.',
  reminderTitle: (name: string, daysLeft: number): string =>
    `${name} is due ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`,
  reminderChannel: 'Expiry reminders',
  liveStatusTitle: 'Use these first',
  liveStatusChannel: 'Urgent items',
};

const ko: typeof en = {
  reminderMissed: '알림 시각이 이미 지나서 알림은 가지 않아요.',
  reminderTitle: (name, daysLeft) =>
    `${name}, ${['오늘까지예요', '내일까지예요'][daysLeft] ?? `${daysLeft}일 남았어요`}`,
  reminderChannel: '기한 알림',
  liveStatusTitle: '먼저 챙길 품목',
  liveStatusChannel: '임박한 품목',
};

export const ALERT_TEXT = {en, ko};
