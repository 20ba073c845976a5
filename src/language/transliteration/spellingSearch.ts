import type { Lexicon } from '../lexicon';
import {
  GAAHLAA_TTUDDAAG,
  MU_GAAHLAA_TTUDDAAG,
  MU_TTUDDAG,
  VOWELS,
} from '../olChiki';
import type { Segment } from './segments';

export interface Spelling {
  text: string;
  /** The sum of the costs of the chosen segment spellings. */
  cost: number;
}

/** The spellings of the first segments of a word that begin a known word, cheapest first. */
export type Beam = Spelling[];

export const INITIAL_BEAM: Beam = [{ text: '', cost: 0 }];

const BEAM_WIDTH = 12;
const MAX_COST = 7;

/** Keeps marks well formed: ᱸ follows a vowel, once, and merges with ᱹ. */
function appendLetters(text: string, letters: string): string {
  if (letters[0] !== MU_TTUDDAG) {
    return text + letters;
  }
  const lastLetter = text.slice(-1);
  if (lastLetter === GAAHLAA_TTUDDAAG) {
    return text.slice(0, -1) + MU_GAAHLAA_TTUDDAAG + letters.slice(1);
  }
  const followsVowel = lastLetter !== '' && VOWELS.includes(lastLetter);
  return text + (followsVowel ? letters : letters.slice(1));
}

function extendBeam(beam: Beam, segment: Segment, lexicon: Lexicon): Beam {
  const extensions: Spelling[] = [];
  for (const letters in segment) {
    for (const prefix of beam) {
      const cost = prefix.cost + segment[letters];
      if (cost <= MAX_COST) {
        extensions.push({ text: appendLetters(prefix.text, letters), cost });
      }
    }
  }
  extensions.sort((first, second) => first.cost - second.cost);

  const nextBeam: Beam = [];
  const visitedTexts = new Set<string>();
  for (const extension of extensions) {
    const { text } = extension;
    if (!visitedTexts.has(text) && lexicon.hasPrefix(text)) {
      nextBeam.push(extension);
    }
    if (nextBeam.length === BEAM_WIDTH) {
      break;
    }
    visitedTexts.add(text);
  }
  return nextBeam;
}

/**
 * Element `index` of the result is the beam after the first `index` segments.
 * `firstBeams` are the elements that an earlier search already found.
 */
export function searchBeams(
  segments: Segment[],
  lexicon: Lexicon,
  firstBeams: Beam[] = [INITIAL_BEAM],
): Beam[] {
  const beams = [...firstBeams];
  for (let index = beams.length - 1; index < segments.length; index++) {
    beams.push(extendBeam(beams[index], segments[index], lexicon));
  }
  return beams;
}

/** Appends the usual spelling of each segment to `stem`. */
export function spellByRule(segments: Segment[], stem = ''): string {
  return segments.reduce(
    (text, segment) => appendLetters(text, Object.keys(segment)[0]),
    stem,
  );
}
