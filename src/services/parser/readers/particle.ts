import type {Candidate, Grip, Source} from '../tokens';
import {FIRM_PARTICLES, PARTICLES} from '../words/particles';

/** The candidate as it is, and with each particle that could follow it. */
export function withParticles(
  {text}: Source,
  candidate: Candidate,
): Candidate[] {
  const {token} = candidate;
  if (!('particle' in token)) {
    return [candidate];
  }
  const extended = PARTICLES.allAt(text, token.end).flatMap(({end, value}) => {
    const letters = text.slice(token.end, end);
    // Apart from the noun, a lone syllable is more often a word: 사과 이 개.
    if (
      letters.length === 2 &&
      letters.startsWith(' ') &&
      !FIRM_PARTICLES.test(letters.trim())
    ) {
      return [];
    }
    // 욕실용 is "for the bathroom", unless it ends the message.
    if (
      value === 'polite' &&
      !letters.endsWith('요') &&
      /^ ?[^ \n.,!?~]/.test(text.slice(end, end + 2))
    ) {
      return [];
    }
    const firm = FIRM_PARTICLES.test(letters) && candidate.left > 0;
    const right: Grip = firm ? 2 : 1;
    return [{...candidate, right, token: {...token, end, particle: value}}];
  });
  return [candidate, ...extended];
}
