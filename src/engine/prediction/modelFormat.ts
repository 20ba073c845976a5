/** The binary language model. docs/prediction.md describes each section. */
import type { Script } from '../../language/lexicon';
import { MUCAAD } from '../../language/olChiki';
import type { ModelName } from '../protocol';

export const MODEL_NAMES: Record<Script, ModelName> = {
  olchiki: 'santali',
  latin: 'english',
};

/** "SKM" and the format version, 1, as little-endian bytes. */
const MAGIC_NUMBER = 0x014d4b53;
const ALIGNMENT_BYTES = 4;

/** In file order. */
const SECTION_TYPES = {
  shareSum: Float32Array,
  wordOffsets: Uint32Array,
  wordCharacters: Uint8Array,
  wordLevels: Uint8Array,
  wordMaxima: Uint8Array,
  wordCaseMasks: Uint8Array,
  contextOffsets: Uint32Array,
  contextCharacters: Uint8Array,
  contextTotals: Float32Array,
  contextBackoffShares: Float32Array,
  successorOffsets: Uint32Array,
  successorWords: Uint32Array,
  successorLevels: Uint8Array,
  successorMaxima: Uint8Array,
  suffixOffsets: Uint32Array,
  suffixCharacters: Uint8Array,
  suffixLevels: Uint8Array,
  suffixMaxima: Uint8Array,
};

type SectionName = keyof typeof SECTION_TYPES;
export type ModelSections = {
  [Name in SectionName]: InstanceType<(typeof SECTION_TYPES)[Name]>;
};

const SECTION_NAMES = Object.keys(SECTION_TYPES) as SectionName[];
const HEADER_LENGTH = 1 + SECTION_NAMES.length;

/** Subtracted from a script's code units to store each in one byte. */
export const CHARACTER_BASES: Record<Script, number> = {
  olchiki: 0x1c00,
  latin: 0,
};

/** The previous word of a sentence's first word. */
export const SENTENCE_STARTS: Record<Script, string> = {
  olchiki: MUCAAD,
  latin: '.',
};

/**
 * The previous word after a comma, a semicolon or a colon. Both scripts share
 * the table of learned bigrams, so each needs its own.
 */
export const CLAUSE_STARTS: Record<Script, string> = {
  olchiki: ',',
  latin: ';',
};

/** The previous word after any number. */
export const NUMBER_CONTEXTS: Record<Script, string> = {
  olchiki: '#',
  latin: '%',
};

export function isSentenceStart(previousWord: string | null): boolean {
  return (
    previousWord === SENTENCE_STARTS.olchiki ||
    previousWord === SENTENCE_STARTS.latin
  );
}

const MAX_ENDING_LENGTH = 3;

/** Returns the contexts that stand for all words that end like `word`, longest first. */
export function getEndingContexts(word: string): string[] {
  const contexts: string[] = [];
  for (let length = MAX_ENDING_LENGTH; length > 0; length--) {
    contexts.push('-' + word.slice(-length));
  }
  return contexts;
}

const MAX_LEVEL = 255;
const LEVELS_PER_DOUBLING = 10;

/** Quantizes a share between 0 and 1. Level 0 is exactly 0. */
export function encodeShare(share: number): number {
  const level = MAX_LEVEL + Math.round(Math.log2(share) * LEVELS_PER_DOUBLING);
  return share === 0 ? 0 : Math.max(1, level);
}

export const SHARES_BY_LEVEL = Array.from(
  { length: MAX_LEVEL + 1 },
  (_, level) =>
    level === 0 ? 0 : 2 ** ((level - MAX_LEVEL) / LEVELS_PER_DOUBLING),
);

/** Returns each section's byte offset, followed by the file's length. */
function getSectionOffsets(header: Uint32Array): number[] {
  const offsets = [HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT];
  SECTION_NAMES.forEach((name, index) => {
    const size = header[1 + index] * SECTION_TYPES[name].BYTES_PER_ELEMENT;
    const paddedSize = Math.ceil(size / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    offsets.push(offsets[index] + paddedSize);
  });
  return offsets;
}

export function encodeSections(sections: ModelSections): ArrayBuffer {
  const lengths = SECTION_NAMES.map(name => sections[name].length);
  const header = Uint32Array.of(MAGIC_NUMBER, ...lengths);
  const offsets = getSectionOffsets(header);
  const buffer = new ArrayBuffer(offsets[SECTION_NAMES.length]);
  new Uint32Array(buffer).set(header);
  SECTION_NAMES.forEach((name, index) =>
    new SECTION_TYPES[name](buffer, offsets[index]).set(sections[name]),
  );
  return buffer;
}

/** Returns views of `buffer`. All are empty if it is null, truncated or not a model. */
export function decodeSections(buffer: ArrayBuffer | null): ModelSections {
  const header = new Uint32Array(HEADER_LENGTH);
  if (buffer && buffer.byteLength >= header.byteLength) {
    header.set(new Uint32Array(buffer, 0, HEADER_LENGTH));
  }
  const offsets = getSectionOffsets(header);
  const isValid =
    header[0] === MAGIC_NUMBER &&
    buffer?.byteLength === offsets[SECTION_NAMES.length];
  return Object.fromEntries(
    SECTION_NAMES.map((name, index) => [
      name,
      isValid
        ? new SECTION_TYPES[name](buffer, offsets[index], header[1 + index])
        : new SECTION_TYPES[name](0),
    ]),
  ) as ModelSections;
}
