/** The display name of each source, in the order that an entry credits them. */
export const SOURCE_NAMES = {
  odisha: 'Odisha Santali course (2018)',
  minegishi: 'Minegishi & Murmu (2001)',
  wiktionary: 'Wiktionary',
  hembram: 'Prasanta Hembram',
  campbell: 'Campbell (1899)',
  cldr: 'Unicode CLDR',
  gatitos: 'GATITOS',
  contributor: 'Santali Keyboard contributors',
};

/** `model` marks an entry with a model-labelled sense. */
export type SourceId = keyof typeof SOURCE_NAMES | 'model';

export type PartOfSpeech =
  | 'noun'
  | 'verb'
  | 'adjective'
  | 'adverb'
  | 'pronoun'
  | 'number'
  | 'postposition'
  | 'conjunction'
  | 'interjection'
  | 'particle'
  | 'suffix';

export interface DictionaryEntry {
  /** The headword, which is unique and does not depend on the order of entries. */
  id: string;
  headword: string;
  romanized: string;
  /** Of the first sense; '' if no source states it and the gloss does not show it. */
  pos: PartOfSpeech | '';
  senses: string[];
  /** A phrase that recurs in the corpus; null if there is none. */
  example: string | null;
  /** Other spellings that lead to this entry. */
  variants: string[];
  sourceIds: SourceId[];
  /** False if the headword was converted from Latin and no Ol Chiki text has it. */
  isSpellingConfirmed: boolean;
  /** Uses of the headword and its variants in a million running words. */
  frequency: number;
}

/** Returns the line of `entry` in `DictionaryData.entries`. */
export function formatEntry(entry: Omit<DictionaryEntry, 'id'>): string {
  const fields = [
    entry.headword,
    entry.romanized,
    entry.pos,
    entry.senses.join('|'),
    entry.example ?? '',
    entry.variants.join('|'),
    entry.sourceIds.join('|'),
    entry.isSpellingConfirmed ? '' : '?',
    entry.frequency,
  ];
  return `${fields.join('\t')}\n`;
}

/** Parses the line that starts at `offset`. */
export function readEntry(entries: string, offset: number): DictionaryEntry {
  const [
    headword,
    romanized,
    pos,
    senses,
    example,
    variants,
    sources,
    flag,
    frequency,
  ] = entries.slice(offset, entries.indexOf('\n', offset)).split('\t');
  return {
    id: headword,
    headword,
    romanized,
    pos: pos as DictionaryEntry['pos'],
    senses: senses.split('|'),
    example: example === '' ? null : example,
    variants: variants === '' ? [] : variants.split('|'),
    sourceIds: sources.split('|') as SourceId[],
    isSpellingConfirmed: flag === '',
    frequency: Number(frequency),
  };
}
