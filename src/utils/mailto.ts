import {MAX_MAIL_URL_LENGTH} from '../constants/mail';
import type {MailDraft} from '../types/device';

/** A lone surrogate, as left by a cut emoji, would make the encoder throw. */
function encode(value: string): string {
  return encodeURIComponent(
    value.replace(/\r\n?|\n/g, '\r\n').replace(/\p{Cs}/gu, '\ufffd'),
  );
}

export function mailtoUrl({to, subject, body}: MailDraft): string {
  return `mailto:${to}?subject=${encode(subject)}&body=${encode(body)}`;
}

/** The draft itself if its link is short enough, or else its start and `mark`. */
export function cutToFit(draft: MailDraft, mark: string): MailDraft {
  if (mailtoUrl(draft).length <= MAX_MAIL_URL_LENGTH) {
    return draft;
  }
  const ending = `\n${mark}`;
  let room = MAX_MAIL_URL_LENGTH - mailtoUrl({...draft, body: ending}).length;
  let kept = '';
  for (const character of draft.body) {
    room -= encode(character).length;
    if (room < 0) {
      break;
    }
    kept += character;
  }
  return {...draft, body: kept + ending};
}
