import {finalOf, vowelOf, withFinal, withVowel} from './hangul';

/** The shapes of a verb that endings attach to, shown for 먹다 and 버리다. */
export type Base =
  | 'stem' // 먹, 버리
  | 'clipped' // 만드 of 만들다, before ㄴ
  | 'open' // 먹으, 버리
  | 'infinitive' // 먹어, 버려
  | 'past' // 먹었, 버렸
  | 'gerund' // 먹음, 버림
  | 'future' // 먹을, 버릴
  | 'perfect' // 먹은, 버린
  | 'formal' // 먹습, 버립
  | 'noun'; // 추가 of 추가하다

const CONTRACTED: Record<string, string> = {
  ㅗ: 'ㅘ',
  ㅜ: 'ㅝ',
  ㅣ: 'ㅕ',
  ㅚ: 'ㅙ',
};

const isBright = (word: string): boolean => /[ㅏㅗ]/.test(vowelOf(word));

function infinitivesOf(stem: string): string[] {
  const head = stem.slice(0, -1);
  const vowel = vowelOf(stem);
  const long = stem + (isBright(stem) ? '아' : '어');
  if (stem.endsWith('하')) {
    return [`${head}해`, `${stem}여`];
  }
  if (finalOf(stem) || vowel === 'ㅟ') {
    return [long];
  }
  if (head && stem.endsWith('르')) {
    return [withFinal(head, 'ㄹ') + (isBright(head) ? '라' : '러')];
  }
  if (vowel === 'ㅡ') {
    return [withVowel(stem, isBright(head) ? 'ㅏ' : 'ㅓ')];
  }
  const contracted = CONTRACTED[vowel];
  if (!contracted) {
    return [stem];
  }
  return stem.endsWith('오')
    ? [withVowel(stem, contracted)]
    : [withVowel(stem, contracted), long];
}

/**
 * An entry is a dictionary form. `굽다*` turns its ㅂ into 우, and `놓다/놔`
 * names further infinitives, whether contracted or misspelt.
 */
export function basesOf(entry: string): [string, Base][] {
  const [headword = '', ...spellings] = entry.split('/');
  const stem = headword.replace(/다\*?$/, '');
  const softened = headword.endsWith('*') ? `${withFinal(stem, '')}우` : null;
  const final = finalOf(stem);
  const closed = final !== '' && final !== 'ㄹ';
  const open = softened ?? (closed ? `${stem}으` : stem);
  const infinitives = [...infinitivesOf(softened ?? stem), ...spellings];
  const bases: [string, Base][] = [
    [stem, 'stem'],
    [open, 'open'],
    [withFinal(open, 'ㅁ'), 'gerund'],
    [withFinal(open, 'ㄹ'), 'future'],
    [withFinal(open, 'ㄴ'), 'perfect'],
    [closed ? `${stem}습` : withFinal(stem, 'ㅂ'), 'formal'],
  ];
  if (final === 'ㄹ') {
    bases.push([withFinal(stem, ''), 'clipped']);
  }
  for (const infinitive of infinitives) {
    bases.push(
      [infinitive, 'infinitive'],
      [withFinal(infinitive, 'ㅆ'), 'past'],
      // Thumbs often miss the shift key: 넣엇어.
      [withFinal(infinitive, 'ㅅ'), 'past'],
    );
  }
  return bases;
}
