import {clean} from './clean';
import type {ParseContext} from './reading';
import type {Source} from './tokens';

/** Korean words average three letters, so a run this long has lost its spaces. */
const CRAMPED_LETTERS_PER_WORD = 7;

export function sourceOf(message: string, context: ParseContext): Source {
  const typed = clean(message);
  const words = typed.split(/[ \n]/).length;
  return {
    ...context,
    typed,
    text: typed.replace(/[A-Z]/g, letter => letter.toLowerCase()),
    cramped:
      words === 1
        ? typed.length > 4
        : words <= 3 &&
          typed.length / words > CRAMPED_LETTERS_PER_WORD &&
          !/ \d+\S{0,3} /.test(typed),
  };
}
