/** Reads the source dictionaries into one row format. */
import path from 'node:path';

import type { Lexicon } from '../../src/language/lexicon';
import { normalizeSpelling } from '../../src/language/spelling';
import { transliterateScholarlyLatin } from '../../src/language/transliteration/scholarlyLatin';
import type {
  PartOfSpeech,
  SourceId,
} from '../../src/services/dictionary/dictionaryEntry';
import { hasProperName, normalizeGlossCase } from './englishWords';
import { parseGloss, type ParsedSense } from './parseGloss';
import { readTable } from './readTable';

export interface SourceRow {
  sourceId: Exclude<SourceId, 'model' | 'contributor'>;
  spelling: string;
  /** Whether `spelling` was converted from Latin. */
  isConverted: boolean;
  senses: ParsedSense[];
}

interface SourceFile {
  fileName: string;
  sourceId: SourceRow['sourceId'];
  /** Whether the source capitalizes glosses arbitrarily. */
  hasUnreliableCase?: boolean;
}

const SOURCE_FILES: SourceFile[] = [
  { fileName: 'odisha_course_2018', sourceId: 'odisha' },
  { fileName: 'wiktionary', sourceId: 'wiktionary' },
  {
    fileName: 'hembram_open_dictionary',
    sourceId: 'hembram',
    hasUnreliableCase: true,
  },
  {
    fileName: 'hembram_categories',
    sourceId: 'hembram',
    hasUnreliableCase: true,
  },
  {
    fileName: 'hembram_glossary_sat_eng',
    sourceId: 'hembram',
    hasUnreliableCase: true,
  },
  { fileName: 'cldr_emoji_names', sourceId: 'cldr' },
  {
    fileName: 'gatitos_ol_chiki',
    sourceId: 'gatitos',
    hasUnreliableCase: true,
  },
  { fileName: 'minegishi_murmu_2001', sourceId: 'minegishi' },
  { fileName: 'campbell_1899', sourceId: 'campbell' },
  { fileName: 'gatitos_latin', sourceId: 'gatitos', hasUnreliableCase: true },
];

const PARTS_OF_SPEECH: Record<string, PartOfSpeech> = {
  noun: 'noun',
  verb: 'verb',
  adj: 'adjective',
  adv: 'adverb',
  pron: 'pronoun',
  num: 'number',
  number: 'number',
  postp: 'postposition',
  conj: 'conjunction',
  interj: 'interjection',
  part: 'particle',
};

/** Longer headwords and phrasebook glosses are sentences, which are not copied. */
const MAX_HEADWORD_WORD_COUNT = 4;
const MAX_PHRASEBOOK_WORD_COUNT = 3;
const REGIONAL_LANGUAGES =
  /^(Santali|English|Hindi|Bengali|Bangla|Odia|Assamese|Nepali|Urdu|Sanskrit|Ol Chiki)$/i;
/** These emoji names describe a picture and do not translate the headword. */
const EMOJI_DESCRIPTION =
  /:|\b(face|hands?|with|button|pointing|person|speech|symbol|facing|thought|bubble|salute|flag|points|struck|interrobang|asterism|overline|caret|love|rolling|exploding|grinning|map|deaf|entry|hearts|mark|together|oncoming)\b/;
/** A word starts with a full letter and has a vowel. */
const WELL_FORMED_WORD = /^(?=.*[ᱚᱟᱤᱩᱮᱳ])[ᱚ-ᱶ][ᱚ-ᱽ]*$/;
/** The search finds a plural by its stem. */
const PLURAL_FORM = /^.{3,}(ᱠᱚ|ᱠᱤᱱ)$/;
/** ᱹ follows only ᱚ, ᱟ and ᱮ. */
const MISPLACED_MARK = /[^ᱚᱟᱤᱩᱮᱳᱸ]ᱹ|[ᱤᱩᱳ]ᱹ/;

/** Returns the lowercase English names of foreign languages and scripts. */
function readLanguageNames(dataDirectory: string): Set<string> {
  return new Set(
    readTable(path.join(dataDirectory, 'terminology/cldr.tsv'))
      .filter(row => /languages|scripts/.test(row.key))
      .filter(row => !REGIONAL_LANGUAGES.test(row.english))
      .map(row => row.english.toLowerCase()),
  );
}

/** Returns the spellings in a headword cell, which may list several. */
function splitHeadwords(cell: string): string[] {
  // A final period in a word list is the mark ᱹ, never a sentence end.
  return normalizeSpelling(cell.replace(/(?<=[ᱚᱟᱮ])\./g, 'ᱹ'))
    .replace(/\(.*?\)|[?!᱾]/g, '')
    .split(/[,/]/)
    .map(spelling => spelling.trim().replace(/\s+/g, ' '));
}

function isWellFormed(spelling: string): boolean {
  const words = spelling.split(' ');
  return (
    words.length <= MAX_HEADWORD_WORD_COUNT &&
    words.every(word => WELL_FORMED_WORD.test(word)) &&
    !MISPLACED_MARK.test(spelling)
  );
}

function hasLanguageName(gloss: string, languageNames: Set<string>): boolean {
  return [gloss, ...gloss.split(/,? /)].some(
    text => /^[A-Z]/.test(text) && languageNames.has(text.toLowerCase()),
  );
}

function selectGlosses(
  file: SourceFile,
  gloss: string,
  languageNames: Set<string>,
): string[] {
  if (file.sourceId === 'cldr') {
    return EMOJI_DESCRIPTION.test(gloss) ? [] : [gloss];
  }
  if (!file.hasUnreliableCase) {
    return [gloss];
  }
  return gloss
    .split('; ')
    .filter(text => text.split(' ').length <= MAX_PHRASEBOOK_WORD_COUNT)
    .filter(text => !hasLanguageName(text, languageNames))
    .flatMap(text => normalizeGlossCase(text) ?? [])
    .filter(
      text =>
        file.sourceId !== 'hembram' ||
        !hasProperName(text) ||
        REGIONAL_LANGUAGES.test(text),
    );
}

export function readSources(
  dataDirectory: string,
  lexicon: Lexicon,
): SourceRow[] {
  const languageNames = readLanguageNames(dataDirectory);
  return SOURCE_FILES.flatMap(file =>
    readTable(
      path.join(dataDirectory, `dictionary/${file.fileName}.tsv`),
    ).flatMap(row => {
      const isConverted = 'headword_latin' in row;
      const spellings = isConverted
        ? [transliterateScholarlyLatin(row.headword_latin, lexicon).text]
        : splitHeadwords(row.headword);
      const statedPos = PARTS_OF_SPEECH[row.pos?.toLowerCase()];
      const senses = selectGlosses(file, row.english, languageNames)
        .flatMap(parseGloss)
        .map(sense => ({ ...sense, pos: statedPos ?? sense.pos }));
      return spellings
        .filter(spelling => senses.length > 0 && isWellFormed(spelling))
        .filter(
          spelling =>
            !['gatitos', 'cldr'].includes(file.sourceId) ||
            !PLURAL_FORM.test(spelling),
        )
        .map(spelling => ({
          sourceId: file.sourceId,
          spelling,
          isConverted,
          senses,
        }));
    }),
  );
}
