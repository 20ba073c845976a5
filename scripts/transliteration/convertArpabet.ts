/**
 * Converts American pronunciations to the notation of `englishRules.ts`. Indian
 * English says an unstressed vowel as it is spelled, so letters are aligned first.
 */

/** For each ARPAbet phoneme, its notation and the letters that can spell it. */
const PHONEMES: Record<string, [notation: string, letters: string]> = {
  AA: ['a', 'ao'],
  AE: ['A', 'a'],
  AH: ['V', 'aeiouy'],
  AO: ['o', 'aou'],
  AW: ['aw', 'ouw'],
  AY: ['ay', 'iy'],
  EH: ['e', 'ae'],
  ER: ['3r', 'r'],
  EY: ['E', 'ae'],
  IH: ['i', 'aeiuy'],
  IY: ['i', 'eiy'],
  OW: ['O', 'o'],
  OY: ['oy', 'o'],
  UH: ['u', 'ou'],
  UW: ['u', 'ouw'],
  B: ['b', 'b'],
  CH: ['C', 'ct'],
  D: ['d', 'd'],
  DH: ['D', 't'],
  F: ['f', 'fp'],
  G: ['g', 'gx'],
  HH: ['h', 'h'],
  JH: ['j', 'dgj'],
  K: ['k', 'ckqx'],
  L: ['l', 'l'],
  M: ['m', 'm'],
  N: ['n', 'n'],
  NG: ['N', 'n'],
  P: ['p', 'p'],
  R: ['r', 'r'],
  S: ['s', 'cs'],
  SH: ['s', 'cst'],
  T: ['t', 'dt'],
  TH: ['T', 't'],
  V: ['v', 'fv'],
  W: ['w', 'uw'],
  Y: ['y', 'iy'],
  Z: ['z', 'sz'],
  ZH: ['j', 'gsz'],
};

const SCHWA_BY_LETTER: Record<string, string> = {
  a: '@',
  e: 'e',
  i: 'i',
  o: 'o',
  u: 'V',
  y: 'i',
};
const UNSTRESSED_I_BY_LETTER: Record<string, string> = { a: 'e', e: 'I' };

function removeStress(phoneme: string): string {
  return phoneme.replace(/\d/, '');
}

/** Returns each phoneme's letter, or '', by longest common subsequence. */
function alignLetters(word: string, phonemes: string[]): string[] {
  const canSpell = (phonemeCount: number, letterCount: number): boolean => {
    const [, spellingLetters] =
      PHONEMES[removeStress(phonemes[phonemeCount - 1])];
    return spellingLetters.includes(word[letterCount - 1]);
  };
  const matchCounts = Array.from({ length: phonemes.length + 1 }, () =>
    new Array<number>(word.length + 1).fill(0),
  );
  for (let row = 1; row <= phonemes.length; row++) {
    for (let column = 1; column <= word.length; column++) {
      matchCounts[row][column] = canSpell(row, column)
        ? matchCounts[row - 1][column - 1] + 1
        : Math.max(matchCounts[row - 1][column], matchCounts[row][column - 1]);
    }
  }

  const letters = phonemes.map(() => '');
  let row = phonemes.length;
  let column = word.length;
  while (row > 0 && column > 0) {
    if (canSpell(row, column)) {
      row--;
      column--;
      letters[row] = word[column];
    } else if (matchCounts[row - 1][column] > matchCounts[row][column - 1]) {
      row--;
    } else {
      column--;
    }
  }
  return letters;
}

function convertPhoneme(
  phoneme: string,
  letter: string,
  previousPhoneme: string | undefined,
): string {
  if (phoneme === 'AH0') {
    return letter === 'u' && previousPhoneme === 'Y'
      ? 'u'
      : SCHWA_BY_LETTER[letter] ?? '3';
  }
  if (phoneme === 'IH0') {
    return UNSTRESSED_I_BY_LETTER[letter] ?? 'i';
  }
  if (phoneme.startsWith('AA') && letter === 'o') {
    return 'o';
  }
  return PHONEMES[removeStress(phoneme)][0];
}

/** `arpabet` is the dictionary's entry for `word`, such as `S K UW1 L`. */
export function convertArpabet(word: string, arpabet: string): string {
  const phonemes = arpabet.replace(/ #.*/, '').split(' ');
  const letters = alignLetters(word, phonemes);
  const notation = phonemes
    .map((phoneme, index) =>
      convertPhoneme(phoneme, letters[index], phonemes[index - 1]),
    )
    .join('');
  // Indian English follows British English in "mobile", and "the" ends as "ago" begins.
  return /[^aeiou]iles?$/.test(word)
    ? notation.replace(/[i3e]l(z?)$/, 'ayl$1')
    : notation.replace(/^De$/, 'D@');
}
