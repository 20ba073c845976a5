import { romanize } from '../../src/language/transliteration/romanize';

interface Pronunciation {
  /** Input for eSpeak NG's Bengali voice, without the enclosing brackets. */
  phonemes: string;
  /** What eSpeak NG must report for `phonemes`, without stress marks. */
  expectedIpa: string;
}

/** Entries are `romanization=phoneme=IPA`. The first match wins. */
const VOWEL_ENTRIES =
  'ạ̃=@~=ə̃ ạ=@=ə ã=a~=ã aː=a:=aː a=a=a ō=o=o o=O=ɔ i=i=i u=u=u e=e=e';
const CONSONANT_ENTRIES = [
  'k’=?k=ʔk c’=?c=ʔc t’=?t=ʔt p’=?p=ʔp',
  'kh=k#=kʰ gh=g#=ɡʰ th=t#=tʰ ph=p#=pʰ bh=b#=bʰ',
  'ṭ=t.=ʈ ḍ=d.=ɖ ṇ=n.=ɳ ṅ=N=ŋ ñ=n^=ɲ w̃=w~=w̃',
  // eSpeak NG 1.51 has no IPA name for its retroflex flap.
  'ṛ=r.=r.',
  'k=k=k g=g=ɡ c=c=c j=J=ɟ t=t=t d=d=d p=p=p b=b=b',
  'm=m=m n=n=n l=l=l r=R=r s=s=s h=h=h w=w=w y=j=j',
].join(' ');

/** A consonant cannot be heard alone, so a neutral vowel follows it. */
const NEUTRAL_VOWEL = 'ạ';

interface Phoneme {
  latin: string;
  name: string;
  ipa: string;
  isVowel: boolean;
}

function parseEntries(entries: string, isVowel: boolean): Phoneme[] {
  return entries.split(' ').map(entry => {
    const [latin, name, ipa] = entry.normalize('NFC').split('=');
    return { latin, name, ipa, isVowel };
  });
}

const PHONEMES = [
  ...parseEntries(VOWEL_ENTRIES, true),
  ...parseEntries(CONSONANT_ENTRIES, false),
];

function splitPhonemes(latinWord: string): Phoneme[] {
  if (latinWord === '') {
    return [];
  }
  const phoneme = PHONEMES.find(({ latin }) => latinWord.startsWith(latin));
  if (!phoneme) {
    throw new Error(`No phoneme matches the start of "${latinWord}"`);
  }
  return [phoneme, ...splitPhonemes(latinWord.slice(phoneme.latin.length))];
}

function pronounceWord(latinWord: string): Pronunciation {
  const phonemes = splitPhonemes(latinWord);
  const stressIndex = phonemes.findIndex(({ isVowel }) => isVowel);
  if (stressIndex < 0) {
    return pronounceWord(latinWord + NEUTRAL_VOWEL);
  }
  return {
    // The separator keeps two names from being read as one, as in a diphthong.
    phonemes: phonemes
      .map(({ name }, index) => (index === stressIndex ? `'${name}` : name))
      .join('|'),
    expectedIpa: phonemes.map(({ ipa }) => ipa).join(''),
  };
}

export function getPronunciation(olChikiText: string): Pronunciation {
  const words = romanize(olChikiText).split(' ').map(pronounceWord);
  return {
    phonemes: words.map(word => word.phonemes).join(' '),
    expectedIpa: words.map(word => word.expectedIpa).join(' '),
  };
}
