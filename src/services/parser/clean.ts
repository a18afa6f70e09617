const FULL_WIDTH_OFFSET = 0xfee0;

const EMOJI =
  /[\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\ufe0f\u200d\ud800-\udfff]/g;
const INVISIBLE = /[^\S\n]|[\p{Cc}\u200b](?<!\n)/gu;
const FACES = /[ㅋㅎㅠㅜㄷㅡ]+|\^+[_.-]?\^*|:[)(]|;{2,}|…|\.{2,}/g;
/** A key hit after the last syllable: 보여줘ㅓ. ㄱㄱ and ㄴㄴ are words. */
const STRAY_KEYS = /[ㅏ-ㅣ]+|(?<=[가-힣])[ㄱ-ㅎ](?![ㄱ-ㅎ])/g;
const BULLET =
  /^(?:[-*•·ㄴ] |[-*•·](?=\D)|\d{1,2}[.)](?: (?=\D)|(?=[가-힣])))/gm;

/** The message with one kind of space, and without emoji, laughter or bullets. */
export function clean(message: string): string {
  return message
    .normalize('NFC')
    .replace(/[\uff01-\uff5e]/g, letter =>
      String.fromCharCode(letter.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/\r\n?/g, '\n')
    .replace(EMOJI, ' ')
    .replace(INVISIBLE, ' ')
    .replace(FACES, ' ')
    .replace(STRAY_KEYS, ' ')
    .replace(/ +/g, ' ')
    .replace(/ ?\n[\n ]*/g, '\n')
    .trim()
    .replace(BULLET, '');
}
