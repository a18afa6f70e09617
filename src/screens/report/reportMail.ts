import {REPORT_RECIPIENT} from '../../constants/mail';
import type {InterfaceText} from '../../constants/text';
import type {MailDraft} from '../../types/device';

interface Report {
  message: string;
  comment: string;
  parserOutput: string;
}

/** The parser's output goes last, as the part that a cut can best spare. */
export function reportMail(
  {message, comment, parserOutput}: Report,
  text: InterfaceText['report'],
): MailDraft {
  const sections: [heading: string, content: string][] = [
    [text.message, message],
    [text.commentHeading, comment],
    [text.parserOutput, parserOutput],
  ];
  return {
    to: REPORT_RECIPIENT,
    subject: text.subject,
    body: sections
      .filter(([, content]) => content.trim() !== '')
      .map(([heading, content]) => `${heading}:\n${content}`)
      .join('\n\n'),
  };
}
