/** Who gets parse error reports. While it is empty, the user fills it in. */
export const REPORT_RECIPIENT = '';

/** Mail apps are not known to take a longer `mailto:` link. */
export const MAX_MAIL_URL_LENGTH = 8000;
