/** Merges the senses that several sources give one word, the modern and agreed ones first. */
import { sumValues } from '../../src/math/numbers';
import type {
  DictionaryEntry,
  SourceId,
} from '../../src/services/dictionary/dictionaryEntry';
import { getBaseForms } from '../../src/services/dictionary/englishForms';
import { getEnglishKey } from '../../src/services/dictionary/searchKeys';
import type { Correction } from './corrections';
import type { WeightedTerm } from './dictionaryTable';
import { getEnglishFrequency } from './englishWords';
import { isVerbTerm } from './parseGloss';
import type { SourceRow } from './readSources';

const SOURCE_WEIGHTS: Record<SourceRow['sourceId'], number> = {
  odisha: 4,
  minegishi: 4,
  wiktionary: 3,
  hembram: 3,
  campbell: 2,
  cldr: 2,
  gatitos: 1.5,
};
/** These sources write a verb without "to", so their terms show no part of speech. */
const BARE_VERB_SOURCE_IDS: SourceId[] = ['hembram', 'cldr', 'gatitos'];
/** Each later term of a gloss weighs this much of the one before it. */
const POSITION_DECAY = 0.85;
/** Uses in a million English words. */
const MIN_COMMON_WORD_FREQUENCY = 10;
const MAX_SENSE_COUNT = 6;
const MAX_TERM_COUNT = 4;

interface Term {
  text: string;
  /** True for "listen" in "to hear, listen". */
  isInVerbSense: boolean;
  pos: DictionaryEntry['pos'];
  /** The weight from each dictionary that has the term. */
  support: Map<string, number>;
  sourceIds: Set<SourceId>;
}

interface MergedSenses {
  senses: WeightedTerm[][];
  pos: DictionaryEntry['pos'];
  sourceIds: Set<SourceId>;
}

function getWeight(term: Term): number {
  return sumValues(term.support.values());
}

function getHeadKey(text: string): string {
  return getEnglishKey(text.split(' (')[0]);
}

function createTerm(text: string, isInVerbSense: boolean): Term {
  return {
    text,
    isInVerbSense,
    pos: '',
    support: new Map(),
    sourceIds: new Set(),
  };
}

/** Returns whether `text` marks the verb that `otherText` leaves bare, or lacks its qualifier. */
function isPreferredWording(text: string, otherText: string): boolean {
  return isVerbTerm(text) === isVerbTerm(otherText)
    ? otherText.startsWith(`${text} (`)
    : isVerbTerm(text);
}

/** Returns the term that `text` repeats. A bare word may repeat a verb, or a base form. */
function findTerm(
  terms: Term[],
  text: string,
  isBare: boolean,
): Term | undefined {
  const key = getHeadKey(text);
  const keys = isBare ? [key, ...getBaseForms(key)] : [key];
  const candidates = keys.flatMap(form =>
    terms.filter(term => getHeadKey(term.text) === form),
  );
  return (
    candidates.find(term => isVerbTerm(term.text) === isVerbTerm(text)) ??
    candidates.find(term => isBare || (term.isInVerbSense && isVerbTerm(text)))
  );
}

/** Returns the senses of `row` as shared `terms`, and adds the row's support to them. */
function addRow(terms: Term[], row: SourceRow): Term[][] {
  // The Ol Chiki and Latin lists of GATITOS were translated separately.
  const dictionaryName = `${row.sourceId}/${row.isConverted}`;
  const hasBareVerbs = BARE_VERB_SOURCE_IDS.includes(row.sourceId);
  let weight = SOURCE_WEIGHTS[row.sourceId];
  return row.senses.map(sense =>
    sense.terms.map(text => {
      const isInVerbSense = isVerbTerm(sense.terms[0]);
      let term = findTerm(
        terms,
        text,
        hasBareVerbs || (isInVerbSense && !isVerbTerm(text)),
      );
      if (!term) {
        term = createTerm(text, isInVerbSense);
        terms.push(term);
      } else if (
        !hasBareVerbs &&
        !term.support.has('correction') &&
        isPreferredWording(text, term.text)
      ) {
        term.text = text;
      }
      term.support.set(
        dictionaryName,
        Math.max(weight, term.support.get(dictionaryName) ?? 0),
      );
      term.sourceIds.add(row.sourceId);
      term.pos ||= isVerbTerm(term.text) ? 'verb' : sense.pos;
      weight *= POSITION_DECAY;
      return term;
    }),
  );
}

function addCorrection(terms: Term[], correction: Correction): Term[][] {
  return correction.senses.map((sense, index) =>
    sense.map(({ text, weight }) => {
      const term = createTerm(text, false);
      terms.push(term);
      term.support.set('correction', weight * POSITION_DECAY ** index);
      return term;
    }),
  );
}

/** Returns the keys of the terms that a source other than GATITOS translates. */
export function listTranslatedKeys(rows: SourceRow[]): Set<string> {
  return new Set(
    rows
      .filter(row => row.sourceId !== 'gatitos')
      .flatMap(row => row.senses.flatMap(sense => sense.terms))
      .map(getHeadKey),
  );
}

function isGatitosOnly(term: Term): boolean {
  return term.support.size === 1 && term.sourceIds.has('gatitos');
}

/**
 * GATITOS translates English words out of context. Where better sources define
 * the word, a term from GATITOS alone stays only if it is a common word
 * that nothing else translates.
 */
function selectTerms(
  terms: Term[],
  removedTerms: string[],
  translatedKeys: Set<string>,
): Set<Term> {
  const hasReliableTerm = terms.some(
    term => getWeight(term) > SOURCE_WEIGHTS.campbell && !isGatitosOnly(term),
  );
  function isUnreliable(term: Term): boolean {
    const key = getHeadKey(term.text);
    return (
      hasReliableTerm &&
      isGatitosOnly(term) &&
      (getEnglishFrequency(key) < MIN_COMMON_WORD_FREQUENCY ||
        [key, ...getBaseForms(key)].some(form => translatedKeys.has(form)))
    );
  }
  function isRemoved(term: Term): boolean {
    return removedTerms.includes('*') || removedTerms.includes(term.text);
  }
  return new Set(
    terms.filter(
      term =>
        term.support.has('correction') ||
        !(isRemoved(term) || isUnreliable(term)),
    ),
  );
}

function sortByWeight(senses: Term[][]): Term[][] {
  return senses
    .map(sense => [...sense].sort((a, b) => getWeight(b) - getWeight(a)))
    .sort((a, b) => getWeight(b[0]) - getWeight(a[0]));
}

export function mergeSenses(
  rows: SourceRow[],
  correction: Correction | undefined,
  translatedKeys: Set<string>,
): MergedSenses {
  const terms: Term[] = [];
  const correctedSenses = correction ? addCorrection(terms, correction) : [];
  const sourceSenses = [...rows]
    .sort(
      (a, b) =>
        Number(BARE_VERB_SOURCE_IDS.includes(a.sourceId)) -
        Number(BARE_VERB_SOURCE_IDS.includes(b.sourceId)),
    )
    .flatMap(row => addRow(terms, row));
  const unusedTerms = selectTerms(
    terms,
    correction?.removedTerms ?? [],
    translatedKeys,
  );
  const senses = [...correctedSenses, ...sortByWeight(sourceSenses)]
    // `delete` returns true once, so a term stays only in the first sense that has it.
    .map(sense =>
      sense.filter(term => unusedTerms.delete(term)).slice(0, MAX_TERM_COUNT),
    )
    .filter(sense => sense.length > 0);
  const finalSenses = [
    ...senses.slice(0, correctedSenses.length),
    ...sortByWeight(senses.slice(correctedSenses.length)),
  ].slice(0, MAX_SENSE_COUNT);
  const finalTerms = finalSenses.flat();
  const sourceIds = new Set(finalTerms.flatMap(term => [...term.sourceIds]));
  if (correction && finalTerms.some(term => term.sourceIds.size === 0)) {
    sourceIds.add(correction.isModelLabelled ? 'model' : 'contributor');
  }
  return {
    senses: finalSenses.map(sense =>
      sense.map(term => ({
        text: term.text,
        weight: Math.max(1, Math.round(getWeight(term))),
      })),
    ),
    pos: correction?.pos || (finalSenses[0]?.find(term => term.pos)?.pos ?? ''),
    sourceIds,
  };
}
