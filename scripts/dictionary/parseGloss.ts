/** Splits an English gloss into senses, each a list of near-synonymous terms. */
import type { PartOfSpeech } from '../../src/services/dictionary/dictionaryEntry';
import { CLAUSE_SEPARATOR, modernizeGloss } from './modernizeGloss';

const MAX_TERM_LENGTH = 90;
const MAX_QUALIFIER_LENGTH = 45;
const MAX_QUALIFIED_TERM_LENGTH = 130;
/** A longer fragment is a definition, whose commas do not separate synonyms. */
const MAX_SYNONYM_WORD_COUNT = 5;

/** A fragment that restricts the preceding term: "polled, as an ox". */
const QUALIFIER =
  /^(as (?!well|soon|much|if|before|yet|long|far|it were)|applied|used|said |especially|more especially|generally|mainly|usually|particularly|which|when |whose|where |of (a|an|the|women|animals|persons)\b|so called|such as|with the idea|lit\b|i\.e|e\.g)/;
/** A fragment that completes the preceding term: "to shake, knock, or brush off". */
const CONTINUATION = /^(or|and|but) \S/;
/** A fragment that ends a qualifier and starts a new term. */
const TERM_START = /^to \w/;
const SCIENTIFIC_NAME = /^[A-Z][a-z]+ [A-Za-z][a-z]+$/;
const FILLER =
  /name of (an|the) Ol Chiki letter|letter of the Ol Chiki|^(introduces |from \S+̓$|zzz$|unknown$|[b-hj-z]$)|^[^a-z]*$|\+/iu;

export function isVerbTerm(term: string): boolean {
  return /^to (?!(me|you|him|her|them|us|whom|the|a|an|and|this|that|one|no)\b)/.test(
    term,
  );
}

function countWords(text: string): number {
  return text.split(' ').length;
}

/** Cuts `text` at the last clause boundary within `maxLength`, if it has one. */
function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const boundaries = text
    .slice(0, maxLength)
    .matchAll(/[,:.] | \(| (which|who|whose|when|where|so as|as|and|used) /g);
  return text
    .slice(0, [...boundaries].pop()?.index)
    .replace(/,$| (in|into|of|on|to|with|by|for|from|so)$/, '');
}

/** A scientific name is followed by its authority and synonyms, which are dropped. */
function formatQualifiers(qualifiers: string[]): string {
  const nameIndex = qualifiers.findIndex(text => SCIENTIFIC_NAME.test(text));
  const text = qualifiers
    .slice(0, nameIndex < 0 ? undefined : nameIndex + 1)
    .join(', ');
  return shortenText(text.replace(/[()]/g, ''), MAX_QUALIFIER_LENGTH);
}

function splitFragments(clause: string): string[] {
  return clause
    .replace(/[[\]£|=]+|\.{3}|…|\?|!/g, '')
    .replace(/\(\)/g, '')
    .split(/(?:,|\.(?= [A-Z])|\/(?=s?he))(?![^()]*\))/)
    .map(fragment => fragment.replace(/\s+/g, ' ').replace(/^ |[ .:]+$/g, ''))
    .filter(fragment => !FILLER.test(fragment));
}

interface TermParts {
  head: string;
  qualifiers: string[];
}

function groupFragments(fragments: string[]): TermParts[] {
  const terms: TermParts[] = [];
  for (const fragment of fragments) {
    const previous = terms.at(-1);
    const isQualifier =
      QUALIFIER.test(fragment) || SCIENTIFIC_NAME.test(fragment);
    if (!previous || (TERM_START.test(fragment) && !isQualifier)) {
      terms.push({ head: fragment, qualifiers: [] });
    } else if (isQualifier || previous.qualifiers.length > 0) {
      previous.qualifiers.push(fragment);
    } else if (
      CONTINUATION.test(fragment) ||
      (countWords(previous.head) > MAX_SYNONYM_WORD_COUNT &&
        !/^an? /.test(fragment))
    ) {
      previous.head += `, ${fragment}`;
    } else {
      terms.push({ head: fragment, qualifiers: [] });
    }
  }
  return terms;
}

function formatTerm({ head, qualifiers }: TermParts): string {
  const shortHead = shortenText(
    // "a tree" and "tree" are one term; the article of a definition reads better kept.
    countWords(head) <= 3
      ? head.replace(/^(an?|the) (?!(little|few|lot|while|same)\b|\()/, '')
      : head,
    MAX_TERM_LENGTH,
  );
  const qualifier = formatQualifiers(qualifiers);
  const isBalanced =
    shortHead.split('(').length === shortHead.split(')').length;
  const term = isBalanced ? shortHead : shortHead.replace(/ ?\(.*|\)/g, '');
  const qualifiedTerm = `${term} (${qualifier})`;
  return term &&
    countWords(qualifier) > 1 &&
    qualifiedTerm.length <= MAX_QUALIFIED_TERM_LENGTH
    ? qualifiedTerm
    : term;
}

/** Starts a new sense where the terms change to verbs, or from verbs to a noun with an article. */
function splitSenses(terms: TermParts[]): TermParts[][] {
  const senses: TermParts[][] = [];
  for (const term of terms) {
    const sense = senses.at(-1);
    const isVerbSense = sense !== undefined && isVerbTerm(sense[0].head);
    const startsSense = isVerbSense
      ? /^(an?|the) /.test(term.head)
      : isVerbTerm(term.head);
    if (!sense || startsSense) {
      senses.push([term]);
    } else {
      sense.push(term);
    }
  }
  return senses;
}

/** Returns '' unless the wording of the sense shows its part of speech. */
function inferPartOfSpeech([{ head }]: TermParts[]): ParsedSense['pos'] {
  if (isVerbTerm(head)) {
    return 'verb';
  }
  if (/^an? (interjection|exclamation)/.test(head)) {
    return 'interjection';
  }
  const isGrammarNote = /particle|form of|[ap]\w+fix|pronoun|\bterm\b/.test(
    head,
  );
  return /^(an?|the) (?!little|few|same|\()/.test(head) && !isGrammarNote
    ? 'noun'
    : '';
}

export interface ParsedSense {
  terms: string[];
  /** '' if unknown. */
  pos: PartOfSpeech | '';
}

export function parseGloss(gloss: string): ParsedSense[] {
  return modernizeGloss(gloss)
    .replace(/;(?=applied )/g, ', ')
    .split(CLAUSE_SEPARATOR)
    .flatMap(clause => splitSenses(groupFragments(splitFragments(clause))))
    .map(sense => ({
      terms: sense.map(formatTerm).filter(term => term !== ''),
      pos: inferPartOfSpeech(sense),
    }))
    .filter(sense => sense.terms.length > 0);
}
