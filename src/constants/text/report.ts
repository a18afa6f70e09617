const en = {
  title: 'Report Draft',
  intro:
    'Only what you see here goes into the mail. Nothing is sent until you send it.',
  message: 'Original message',
  parserOutput: 'Parser output',
  comment: 'Comment (optional)',
  commentHint: 'What should have happened?',
  openMail: 'Open mail',
  copy: 'Copy text',
  copied: 'Copied',
  noMailApp: "Couldn't open a mail app. You can copy the text instead.",
  tooLong:
    'This is too long for a mail draft, so its end will be cut. Copy the text to keep all of it.',
  subject: 'Gotgan parse error report',
  commentHeading: 'Comment',
  cutMark: '[cut here]',
};

const ko: typeof en = {
  title: '오류 신고',
  intro:
    '여기 보이는 내용만 메일에 들어가요. 직접 보내기 전에는 아무것도 전송되지 않아요.',
  message: '보낸 메시지',
  parserOutput: '분석 결과',
  comment: '의견 (선택)',
  commentHint: '어떻게 되어야 했나요?',
  openMail: '메일 열기',
  copy: '내용 복사',
  copied: '복사했어요',
  noMailApp: '메일 앱을 열지 못했어요. 대신 내용을 복사할 수 있어요.',
  tooLong:
    '내용이 길어서 메일에는 뒷부분이 잘려요. 전부 보내려면 내용을 복사해 주세요.',
  subject: '곳간 분석 오류 신고',
  commentHeading: '의견',
  cutMark: '[이하 생략]',
};

export const REPORT_TEXT = {en, ko};
