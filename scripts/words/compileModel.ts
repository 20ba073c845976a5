import { getCaseMask } from '../../src/engine/prediction/letterCase';
import {
  CHARACTER_BASES,
  encodeSections,
  encodeShare,
  SHARES_BY_LEVEL,
  type ModelSections,
} from '../../src/engine/prediction/modelFormat';
import { buildMaxima } from '../../src/engine/prediction/rangeMaximum';
import type { Script } from '../../src/language/lexicon';
import { sumValues } from '../../src/math/numbers';
import {
  BACKOFF_WORD,
  ensureMap,
  indexSpellings,
  type Counts,
  type NestedCounts,
  type WordTables,
} from './wordTables';

const MAX_BYTE = 0xff;

type Sections<Prefix extends string> = Pick<
  ModelSections,
  Extract<keyof ModelSections, `${Prefix}${string}`>
>;

export function compileModel(tables: WordTables, script: Script): ArrayBuffer {
  const spellings = indexSpellings(tables.words);
  const words = [...spellings.keys()].sort();
  const casedWords = words.map(word => spellings.get(word) ?? word);
  const frequencyTotal = sumValues(tables.words.values());
  const wordLevels = Uint8Array.from(casedWords, word =>
    encodeShare((tables.words.get(word) ?? 0) / frequencyTotal),
  );
  const wordIndexes: Counts = new Map();
  words.forEach((word, index) => {
    if (wordLevels[index] > 0) {
      wordIndexes.set(word, index);
    }
  });
  const { offsets, characters } = encodeStrings(words, script);
  return encodeSections({
    shareSum: Float32Array.of(
      wordLevels.reduce((sum, level) => sum + SHARES_BY_LEVEL[level], 0),
    ),
    wordOffsets: offsets,
    wordCharacters: characters,
    wordLevels,
    wordMaxima: buildMaxima(wordLevels),
    wordCaseMasks: Uint8Array.from(
      script === 'latin' ? casedWords : [],
      getCaseMask,
    ),
    ...compileBigrams(tables.bigrams, wordIndexes, script),
    ...compileSuffixes(tables.suffixes, script),
  });
}

/** Successors without an entry in `wordIndexes` were removed or blocked. */
function compileBigrams(
  bigrams: NestedCounts,
  wordIndexes: Counts,
  script: Script,
): Sections<'context' | 'successor'> {
  const contexts = [...bigrams.keys()].sort();
  const totals: number[] = [];
  const backoffShares: number[] = [];
  const successorOffsets = [0];
  const successorWords: number[] = [];
  const levels: number[] = [];
  for (const context of contexts) {
    const counts = ensureMap(bigrams, context);
    const total = sumValues(counts.values());
    totals.push(total);
    backoffShares.push((counts.get(BACKOFF_WORD) ?? 0) / total);
    for (const word of [...counts.keys()].sort()) {
      const wordIndex = wordIndexes.get(word);
      if (wordIndex !== undefined) {
        successorWords.push(wordIndex);
        levels.push(encodeShare((counts.get(word) ?? 0) / total));
      }
    }
    successorOffsets.push(successorWords.length);
  }
  const { offsets, characters } = encodeStrings(contexts, script);
  const successorLevels = Uint8Array.from(levels);
  return {
    contextOffsets: offsets,
    contextCharacters: characters,
    contextTotals: Float32Array.from(totals),
    contextBackoffShares: Float32Array.from(backoffShares),
    successorOffsets: Uint32Array.from(successorOffsets),
    successorWords: Uint32Array.from(successorWords),
    successorLevels,
    successorMaxima: buildMaxima(successorLevels),
  };
}

function compileSuffixes(
  suffixes: NestedCounts,
  script: Script,
): Sections<'suffix'> {
  const shares: Counts = new Map();
  suffixes.forEach((row, stemEnding) =>
    row.forEach((share, suffix) => shares.set(stemEnding + suffix, share)),
  );
  const keys = [...shares.keys()].sort();
  const { offsets, characters } = encodeStrings(keys, script);
  const suffixLevels = Uint8Array.from(keys, key =>
    encodeShare(shares.get(key) ?? 0),
  );
  return {
    suffixOffsets: offsets,
    suffixCharacters: characters,
    suffixLevels,
    suffixMaxima: buildMaxima(suffixLevels),
  };
}

/** ASCII punctuation in a context keeps its code, below all of a script's letters. */
function encodeStrings(
  strings: string[],
  script: Script,
): { offsets: Uint32Array<ArrayBuffer>; characters: Uint8Array<ArrayBuffer> } {
  const base = CHARACTER_BASES[script];
  const offsets = new Uint32Array(strings.length + 1);
  const characters: number[] = [];
  strings.forEach((text, index) => {
    for (let position = 0; position < text.length; position++) {
      const code = text.charCodeAt(position);
      const byte = code < base ? code : code - base;
      if (byte > MAX_BYTE) {
        throw new Error(
          `"${text}" has a character that the ${script} model cannot store`,
        );
      }
      characters.push(byte);
    }
    offsets[index + 1] = characters.length;
  });
  return { offsets, characters: Uint8Array.from(characters) };
}
