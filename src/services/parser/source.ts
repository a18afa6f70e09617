import {clean} from './clean';
import type {ParseContext} from './reading';
import type {Source} from './tokens';

/** Korean words average three letters, so two this long have lost their spaces. */
const CRAMPED_LENGTH = 16;

export function sourceOf(message: string, context: ParseContext): Source {
  const typed = clean(message);
  const words = typed.split(/[ \n]/).length;
  return {
    ...context,
    typed,
    text: typed.replace(/[A-ZÀ-ÞΑ-ΩА-Я]+/g, letters => letters.toLowerCase()),
    cramped:
      words === 1
        ? typed.length > 4
        : words === 2 && typed.length > CRAMPED_LENGTH,
  };
}
