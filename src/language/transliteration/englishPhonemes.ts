import { applyReplacements, type Replacement } from './replacements';

/** The names of the letters a to z. */
const LETTER_NAMES =
  'E bi si di i ef ji eC ay jE kE el em en O pi kyu ar es ti yu vi dVblyu eks way jed';

/**
 * Applied in order, to the notation of `englishRules.ts`. Until the last steps,
 * Y, U and W are the vowels of "time", "use" and "house", and S is the ti of "nation".
 */
const LETTER_TO_SOUND_RULES: Replacement[] = [
  [/^[kg]n/, 'n'],
  [/^wr/, 'r'],
  [/^ps/, 's'],
  [/^x/, 'z'],
  [/mb$/, 'm'],
  [/(?:ss|[tsc])i[oa](?=n|l)/g, 'So'],
  [/ture/g, 'C3r'],
  [/ous$/, 'Vs'],
  [/([aeiou].*[st])ive/, '$1iv'],
  [/ator/, 'Etor'],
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
  [/e[uw](?!a)/g, 'U'],
  [/oi/g, 'oy'],
  [/([^aeiouyEOWUY])y(?![aeiou])/g, '$1ii'],
  [/(^|[^aeiou])a(?=So|[^aeiouyr](?:e[sdr]?|ing|ely|ement)$)/g, '$1E'],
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
  [/ng(?![aeiourlEOY3])/g, 'N'],
  [/n(?=[kg])/g, 'N'],
  [/(.)\1/g, '$1'],
  [/S/g, 's'],
  [/Y/g, 'ay'],
  [/U/g, 'yu'],
  [/W/g, 'aw'],
];

/** Letter patterns of Santali and of Indian names: aspirates, checked consonants, endings. */
export function hasIndianSpelling(word: string): boolean {
  return /[bdgjk]h[aeiour]|aa|[kctph]’(?!s$)|(?:esh|pur|[^aeiou]i)$/.test(word);
}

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
  return applyReplacements(word, LETTER_TO_SOUND_RULES);
}
