import { convertLatinToPhonemes } from '../../language/transliteration/latinPhonemes';
import { createPronunciationTable } from '../../language/transliteration/pronunciationTable';
import {
  spellForeignWord,
  spellUnknownWord,
} from '../../language/transliteration/readings';
import { segmentEnglish } from '../../language/transliteration/rules/englishRules';
import {
  segmentEverydayLatin,
  VOWEL_CHANGE_COST,
} from '../../language/transliteration/rules/everydayRules';
import type { Segment } from '../../language/transliteration/segments';
import {
  INITIAL_BEAM,
  searchBeams,
  spellByRule,
  type Beam,
  type Spelling,
} from '../../language/transliteration/spellingSearch';
import {
  CANDIDATE_COUNT,
  type Prediction,
  type Predictor,
} from '../prediction/types';
import type { EngineHost } from '../protocol';

interface RomanPredictor {
  /**
   * `typedText` is the Latin word before the cursor. If there is one, the first
   * candidate spells all of it. If not, the candidates are next words.
   */
  getRomanPrediction(textBefore: string): Prediction;
}

interface Candidate {
  text: string;
  /** The log of the predictor's score, less the weighted cost of the spelling. */
  score: number;
}

const LETTER = '[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ][\\u0300-\\u036f]*';
const TYPED_WORD = new RegExp(`(?:${LETTER}['’]?-?)+$`);
/** The hyphen of menak'-a is the phaarkaa. Any other joins two words. */
const PHAARKAA_ENDING = /[kgcjtdpb'’]-a[eym]?$/i;
const MAX_WORD_LENGTH = 48;
const COST_WEIGHT = 1.5;
/** A known word that scores less loses the first position to the spelling by rule. */
const RULE_SPELLING_SCORE = -18;
const MAX_SHORT_WORD_LENGTH = 4;
const OTHER_WORD_PENALTY = 3;
const COMPLETION_PENALTY = 3;
const COMPLETED_PREFIX_COUNT = 2;
const MAX_PREFIX_COST_DIFFERENCE = 1;
/** An English word's loan competes as if it were a less usual Santali spelling. */
const LOAN_PENALTY = 2;
/** Shorter English words are mostly Santali words too: do, are, am. */
const MIN_LOAN_LENGTH = 4;

function getTypedWord(textBefore: string): string {
  return TYPED_WORD.exec(textBefore.slice(-MAX_WORD_LENGTH))?.[0] ?? '';
}

/** In a short word, a changed vowel makes another word: ji is not ᱡᱮ. */
function getPenalty({ text, cost }: Spelling): number {
  const isOtherWord =
    text.length <= MAX_SHORT_WORD_LENGTH && cost >= VOWEL_CHANGE_COST;
  return COST_WEIGHT * cost + (isOtherWord ? OTHER_WORD_PENALTY : 0);
}

function sortByScore(candidates: Candidate[]): Candidate[] {
  return candidates.sort((first, second) => second.score - first.score);
}

/** Returns the cheapest spellings, without ᱠᱟᱹ beside ᱠᱟ, whose completions include its own. */
function selectPrefixes(beam: Beam): Beam {
  const prefixes: Beam = [];
  for (const spelling of beam) {
    if (
      prefixes.length < COMPLETED_PREFIX_COUNT &&
      spelling.cost <= beam[0].cost + MAX_PREFIX_COST_DIFFERENCE &&
      !prefixes.some(prefix => spelling.text.startsWith(prefix.text))
    ) {
      prefixes.push(spelling);
    }
  }
  return prefixes;
}

export function createRomanPredictor(
  predictor: Predictor,
  host: EngineHost,
): RomanPredictor {
  const pronunciations = createPronunciationTable(() =>
    host.loadModel('pronunciation'),
  );

  let lastSearch = {
    textBefore: '',
    segments: [] as Segment[],
    beams: [INITIAL_BEAM],
  };

  /** A key press changes only the last segments. Nothing is learned between two letters. */
  function searchNextBeams(textBefore: string, segments: Segment[]): Beam[] {
    let sharedCount = 0;
    if (textBefore.slice(0, -1) === lastSearch.textBefore) {
      while (
        sharedCount < segments.length &&
        segments[sharedCount] === lastSearch.segments[sharedCount]
      ) {
        sharedCount++;
      }
    }
    const beams = searchBeams(
      segments,
      predictor.getLexicon('olchiki'),
      lastSearch.beams.slice(0, sharedCount + 1),
    );
    lastSearch = { textBefore, segments, beams };
    return beams;
  }

  function scoreWord(
    context: string,
    text: string,
    penalty: number,
  ): Candidate {
    const score = Math.log(predictor.getScore(context, 'olchiki', text));
    return { text, score: score - penalty };
  }

  function findKnownWords(context: string, beam: Beam): Candidate[] {
    const lexicon = predictor.getLexicon('olchiki');
    return beam
      .filter(({ text }) => lexicon.getFrequency(text) > 0)
      .map(spelling => scoreWord(context, spelling.text, getPenalty(spelling)));
  }

  /** People type a loan in its English spelling: school, not skul. */
  function findLoans(context: string, typedWord: string): Candidate[] {
    const pronunciation =
      typedWord.length >= MIN_LOAN_LENGTH &&
      pronunciations.findWord(typedWord.toLowerCase());
    if (!pronunciation) {
      return [];
    }
    const segments = segmentEnglish(pronunciation.phonemes);
    const text = spellForeignWord(segments, predictor.getLexicon('olchiki'));
    const { score } = scoreWord(context, text, LOAN_PENALTY);
    return [{ text, score: Math.max(score, RULE_SPELLING_SCORE - 1) }];
  }

  function findCompletions(context: string, beam: Beam): Candidate[] {
    const prefixes = selectPrefixes(beam);
    return predictor
      .getCompletions(
        context,
        'olchiki',
        prefixes.map(prefix => prefix.text),
      )
      .map(word => {
        const cost =
          prefixes.find(prefix => word.startsWith(prefix.text))?.cost ?? 0;
        return scoreWord(
          context,
          word,
          COST_WEIGHT * cost + COMPLETION_PENALTY,
        );
      });
  }

  function getCandidates(context: string, typedWord: string): string[] {
    const lexicon = predictor.getLexicon('olchiki');
    const segments = segmentEverydayLatin(convertLatinToPhonemes(typedWord));
    const beams = searchNextBeams(context + typedWord, segments);
    const beam = beams[segments.length];
    const [bestMatch, ...otherMatches] = sortByScore([
      ...findKnownWords(context, beam),
      ...findLoans(context, typedWord),
      {
        text: spellUnknownWord(segments, beams, lexicon),
        score: RULE_SPELLING_SCORE,
      },
      { text: spellByRule(segments), score: RULE_SPELLING_SCORE },
    ]);
    const alternatives = sortByScore([
      ...otherMatches,
      ...findCompletions(context, beam),
    ]);
    const words = [bestMatch, ...alternatives].map(candidate => candidate.text);
    return [...new Set(words)].slice(0, CANDIDATE_COUNT);
  }

  function getCompoundCandidates(context: string, typedText: string): string[] {
    const hyphenIndex = typedText.replace(PHAARKAA_ENDING, '').lastIndexOf('-');
    if (hyphenIndex < 0) {
      return getCandidates(context, typedText);
    }
    const [firstPart] = getCompoundCandidates(
      context,
      typedText.slice(0, hyphenIndex),
    );
    const lastPart = typedText.slice(hyphenIndex + 1);
    const endings =
      lastPart === ''
        ? ['']
        : getCandidates(`${context}${firstPart} `, lastPart);
    return endings.map(ending => `${firstPart}-${ending}`);
  }

  return {
    getRomanPrediction(textBefore) {
      const typedText = getTypedWord(textBefore);
      const context = textBefore.slice(0, textBefore.length - typedText.length);
      return {
        typedText,
        candidates:
          typedText === ''
            ? predictor.getCompletions(context, 'olchiki', [''])
            : getCompoundCandidates(context, typedText),
      };
    },
  };
}
