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
