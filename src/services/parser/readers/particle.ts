import type {Source, Token} from '../tokens';
import type {Match} from '../wordList';
import {FIRM_PARTICLES, type Particle, PARTICLES} from '../words/particles';

export interface ParticleMatch extends Match<Particle> {
  /** A name may follow it with no space. */
  isFirm: boolean;
}

const SENTENCE_GOES_ON = /^ ?[^ \n.,!?~]/;

/** The particles that could follow a token. */
export function particlesAfter({text}: Source, token: Token): ParticleMatch[] {
  const found: ParticleMatch[] = [];
  PARTICLES.allAt(text, token.end).forEach(({end, value}) => {
    const letters = text.slice(token.end, end);
    // Apart from the noun, a lone syllable is more often a word: 사과 이 개.
    const isOwnWord =
      letters.length === 2 &&
      letters.charAt(0) === ' ' &&
      !FIRM_PARTICLES.has(letters.charAt(1));
    // 욕실용 is "for the bathroom", unless it ends the message.
    const isSuffix =
      value === 'polite' &&
      !letters.endsWith('요') &&
      SENTENCE_GOES_ON.test(text.slice(end, end + 2));
    const isMarker = value === 'until' && token.kind === 'date';
    if (!isOwnWord && !isSuffix && !isMarker) {
      found.push({
        end,
        value,
        isFirm: token.kind === 'cue' || FIRM_PARTICLES.has(letters),
      });
    }
  });
  return found;
}
