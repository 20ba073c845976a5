/** The names of the letters a to z. */
const LETTER_NAMES =
  'E bi si di i ef ji eC ay jE kE el em en O pi kyu ar es ti yu vi dVblyu eks way jed';

/**
 * Applied in order, to the notation of `englishRules.ts`. Y stands for the vowel
 * of "time", U for that of "use" and W for that of "house" until the last step.
 */
const LETTER_TO_SOUND_RULES: ReadonlyArray<[RegExp, string]> = [
  [/^[kg]n/, 'n'],
  [/^wr/, 'r'],
  [/^ps/, 's'],
  [/^x/, 'z'],
  [/mb$/, 'm'],
  [/(?:ss|[tsc])i(?:o|a)(?=n|l)/g, 'sho'],
  [/ture/g, 'C3r'],
  [/ous$/, 'Vs'],
  [/igh/g, 'Y'],
  [/([aeiou])gh(?=t|$)/g, '$1'],
  [/sch/g, 'sk'],
  [/ch(?=[rl])/g, 'k'],
  [/t?ch/g, 'C'],
  [/([swgr])h/g, '$1'],
  [/ph/g, 'f'],
  [/th/g, 'T'],
  [/ck/g, 'kk'],
  [/qu/g, 'kw'],
  [/x/g, 'ks'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/dg/g, 'jj'],
  [/([^g])g(?=[eiy])/g, '$1j'],
  [/ie(?=[sd]?$)|ee|ea|ie|ey$/g, 'ii'],
  [/oo/g, 'uu'],
  [/a[iy]|e[iy]/g, 'E'],
  [/oa|ow(?=s?$)/g, 'O'],
  [/o[uw]/g, 'W'],
  [/a[uw]/g, 'oo'],
  [/e[uw]/g, 'U'],
  [/oi/g, 'oy'],
  [/([^aeiouyEOWUY])y(?![aeiou])/g, '$1ii'],
  [/(^|[^aeiou])a(?=sho|[^aeiouyr](?:e[sdr]?|ing|ely|ement)$)/g, '$1E'],
  [/(^|[^aeiou])i(?=[^aeiouy](?:e[sdr]?|ing|ely|ement)$)/g, '$1Y'],
  [/(^|[^aeiou])o(?=$|[^aeiouy](?:e[sdr]?|ing|ely|ement)$)/g, '$1O'],
  [/(^|[bfhkmpv])u(?=[^aeiouy][aeiou])/g, '$1U'],
  [/([^aeiouylr])le(?=[sd]?$)/, '$13l'],
  [/([aeiouEOWUY].*[^aeiou])e(?=$|ly$|ment$)/, '$1'],
  [/([aeiouEOWUY].*[^aeioutd])ed$/, '$1d'],
  [/([aeiouEOWUY].*[^aeiousjzC])es$/, '$1s'],
  [/(^|[^aeiou])[eiu]r(?![aeiour])/g, '$13r'],
  [/(^|[^aeiou])u(?=[^aeiouy](?:[^aeiouy]|$))/g, '$1V'],
  [/^([^aeiouEOWUY]*)a(?=[^aeiour](?:[^aeiou]|$))/, '$1A'],
  [/ia/g, 'i@'],
  [/ng(?![aeiourl])/g, 'N'],
  [/n(?=[kg])/g, 'N'],
  [/(.)\1/g, '$1'],
  [/Y/g, 'ay'],
  [/U/g, 'yu'],
  [/W/g, 'aw'],
];

/** Letter patterns that Santali in Latin letters does not have. */
export function hasEnglishSpelling(word: string): boolean {
  return /[qx]|^[^aeiou]+$|^(?:s[ptkclmw]|wh|[cfgbp]l)|tion|sion|ght|ck$|ce$|ous$|ness$|ment$|[^aeiou]y$|[^aeiou]s$|...ing$|ll$|ss$/.test(
    word,
  );
}

/** Pronounces a lowercase word that the table lacks. One with no vowel is spelled out. */
export function guessEnglishPhonemes(word: string): string {
  if (!/[aeiouy]/.test(word)) {
    const letterNames = LETTER_NAMES.split(' ');
    return word.replace(
      /[a-z]/g,
      letter => letterNames[letter.charCodeAt(0) - 'a'.charCodeAt(0)],
    );
  }
  return LETTER_TO_SOUND_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}
