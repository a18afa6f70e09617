import {josa} from 'es-hangul';

const LANGUAGES = {ko: '한국어', en: 'English'};

const en = {
  reminders: {
    title: 'Reminders',
    on: 'Reminders on',
    off: 'Reminders off',
    unasked: 'Allow notifications to hear before a date comes.',
    denied: 'Notifications are turned off for this app.',
    needsPhone: 'Reminders and the live activity need the phone app.',
    allow: 'Allow notifications',
    openSystemSettings: 'Open system settings',
    leadDays: 'Remind me',
    lead: (days: number): string =>
      ['On the day', '1 day before'][days] ?? `${days} days before`,
    hour: 'Reminder time',
    liveStatus: 'Live activity',
    liveStatusDetail: 'Up to 3 urgent items on the lock screen',
  },
  places: {
    title: 'Storage places',
    count: (items: number): string =>
      ['Empty', '1 item'][items] ?? `${items} items`,
    add: 'Add place',
    name: 'Place name',
    save: 'Save',
    renameTitle: 'Rename place',
    rename: (place: string): string => `Rename ${place}`,
    delete: (place: string): string => `Delete ${place}`,
    deleteQuestion: (place: string): string => `Delete ${place}?`,
    confirmDelete: 'Delete',
    cannotDelete: (place: string): string => `Can't delete ${place}`,
  },
  general: {
    title: 'General',
    language: 'Language',
    languages: {...LANGUAGES, phone: 'Same as phone'},
    parser: 'Parser',
    parsers: {onDevice: 'On-device AI', basic: 'Basic parser'},
    parserDetails: {
      onDevice: 'Helps with messages that the basic parser cannot read.',
      basic: 'On-device AI is not available. Everything still works.',
    },
  },
  data: {
    title: 'Data',
    deleteAll: 'Delete all data',
    question: 'Delete all data?',
    warning:
      'Every item, message, place and setting is erased from this phone, and reminders are cancelled. This cannot be undone.',
    confirm: 'Delete all',
    deleted: 'All data was deleted.',
    unfinished: "Couldn't finish deleting. Please try again.",
  },
  about: {
    title: 'About',
    paragraphs: [
      'Estimated dates are for guidance only. The package label and storage conditions take precedence.',
      'Each time you open the app, it schedules reminders for the next 60 days, earliest first, as many as the phone allows. If you have been away, open it again.',
      'Your stock stays on this phone only, with no account and no cloud backup. If you lose the phone or remove the app, it cannot be restored.',
    ],
  },
};

const ko: typeof en = {
  reminders: {
    title: '알림',
    on: '알림 켜짐',
    off: '알림 꺼짐',
    unasked: '알림을 허용하면 기한 전에 알려 드려요.',
    denied: '휴대폰 설정에서 곳간 알림이 꺼져 있어요.',
    needsPhone: '알림과 실시간 현황은 휴대폰 앱에서만 쓸 수 있어요.',
    allow: '알림 허용',
    openSystemSettings: '휴대폰 설정 열기',
    leadDays: '알림 받을 날',
    lead: days => (days === 0 ? '당일' : `${days}일 전`),
    hour: '알림 시각',
    liveStatus: '실시간 현황',
    liveStatusDetail: '급한 품목을 3개까지 잠금 화면에 보여 줘요',
  },
  places: {
    title: '보관 장소',
    count: items => (items === 0 ? '비어 있음' : `품목 ${items}개`),
    add: '장소 추가',
    name: '장소 이름',
    save: '저장',
    renameTitle: '장소 이름 바꾸기',
    rename: place => `${place} 이름 바꾸기`,
    delete: place => `${place} 삭제`,
    deleteQuestion: place => `${josa(place, '을/를')} 삭제할까요?`,
    confirmDelete: '삭제',
    cannotDelete: place => `${josa(place, '을/를')} 삭제할 수 없어요`,
  },
  general: {
    title: '일반',
    language: '언어',
    languages: {...LANGUAGES, phone: '휴대폰 설정대로'},
    parser: '메시지 분석',
    parsers: {onDevice: '기기 내 AI', basic: '기본 분석'},
    parserDetails: {
      onDevice: '기본 분석이 읽지 못한 메시지를 AI가 도와요.',
      basic: '기기 내 AI 없이도 모든 기능을 쓸 수 있어요.',
    },
  },
  data: {
    title: '데이터',
    deleteAll: '모든 데이터 삭제',
    question: '모든 데이터를 삭제할까요?',
    warning:
      '품목, 대화, 장소, 설정이 이 휴대폰에서 모두 지워지고 알림도 취소돼요. 되돌릴 수 없어요.',
    confirm: '모두 삭제',
    deleted: '모든 데이터를 삭제했어요.',
    unfinished: '삭제를 끝내지 못했어요. 다시 시도해 주세요.',
  },
  about: {
    title: '안내',
    paragraphs: [
      '추정 날짜는 참고용이에요. 포장에 적힌 날짜와 보관 상태를 먼저 확인해 주세요.',
      '앱을 열 때마다 앞으로 60일 동안의 알림을 가까운 순서로, 휴대폰이 허용하는 만큼 예약해요. 오랫동안 열지 않았다면 다시 열어 주세요.',
      '재고는 계정이나 클라우드 백업 없이 이 휴대폰에만 저장돼요. 휴대폰을 잃어버리거나 앱을 지우면 복구할 수 없어요.',
    ],
  },
};

export const SETTINGS_TEXT = {en, ko};
