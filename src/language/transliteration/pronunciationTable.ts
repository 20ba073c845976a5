interface Pronunciation {
  /** In the notation of `englishRules.ts`. */
  phonemes: string;
  /** The natural logarithm of the word's share of English text. */
  logProbability: number;
}

export interface PronunciationTable {
  /** `word` is lowercase. Returns null if the table lacks it. */
  findWord(word: string): Pronunciation | null;
}

const LINE_FEED = 0x0a;

/**
 * Binary search, in place, in the lines of `model`: ASCII rows of word, phonemes
 * and log probability, separated by tabs and sorted by word.
 */
function findPronunciation(
  model: ArrayBuffer,
  word: string,
): Pronunciation | null {
  const bytes = new Uint8Array(model);
  let low = 0;
  let high = bytes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const start =
      middle === 0 ? 0 : bytes.lastIndexOf(LINE_FEED, middle - 1) + 1;
    const end = bytes.indexOf(LINE_FEED, middle);
    if (end < 0) {
      return null;
    }
    const [rowWord, phonemes, logProbability] = String.fromCharCode(
      ...bytes.subarray(start, end),
    ).split('\t');
    if (rowWord === word) {
      return { phonemes, logProbability: Number(logProbability) };
    }
    if (rowWord < word) {
      low = end + 1;
    } else {
      high = start;
    }
  }
  return null;
}

/** `loadModel` runs once, at the first lookup. If it returns null, the table is empty. */
export function createPronunciationTable(
  loadModel: () => ArrayBuffer | null,
): PronunciationTable {
  let model: ArrayBuffer | undefined;
  return {
    findWord(word) {
      model ??= loadModel() ?? new ArrayBuffer(0);
      return findPronunciation(model, word);
    },
  };
}
