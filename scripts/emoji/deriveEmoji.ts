/** Derives `keyboards/emoji.json` from the Unicode data in emojibase-data. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { writeOutputFile } from '../build/writeOutputFile';

interface EmojiRecord {
  hexcode: string;
  /** 0 if the default presentation is text. */
  type: number;
  version: number;
  group?: number;
  order?: number;
  skins?: EmojiRecord[];
}

const OUTPUT_PATH = path.resolve(__dirname, '../../keyboards/emoji.json');

/** Android 7.0 draws Emoji 3.0. */
const MAX_EMOJI_VERSION = 3;
const GROUP_NUMBERS = {
  smileys: 0,
  people: 1,
  nature: 3,
  food: 4,
  travel: 5,
  activities: 6,
  objects: 7,
  symbols: 8,
  flags: 9,
};
/** India, Bangladesh, Nepal and Bhutan, where Santali is spoken, and everyday gestures. */
const LEADING_EMOJI = ['🇮🇳', '🇧🇩', '🇳🇵', '🇧🇹', '🙏', '👍'];
/** Children use this keyboard. */
const EXCLUDED_EMOJI = ['🖕'];

function getEmojiText({ hexcode, type }: EmojiRecord): string {
  const codePoints = hexcode.split('-').map(hex => parseInt(hex, 16));
  const needsSelector = type === 0 && codePoints.length === 1;
  return String.fromCodePoint(...codePoints) + (needsSelector ? '\ufe0f' : '');
}

function isDrawable({ version }: EmojiRecord): boolean {
  return version <= MAX_EMOJI_VERSION;
}

function listCategory(records: EmojiRecord[], groupNumber: number): string {
  const texts = records
    .filter(record => record.group === groupNumber)
    .map(getEmojiText)
    .filter(text => !EXCLUDED_EMOJI.includes(text));
  const leadingEmoji = LEADING_EMOJI.filter(text => texts.includes(text));
  return [...new Set([...leadingEmoji, ...texts])].join(' ');
}

function deriveEmoji(): void {
  const dataPath = require.resolve('emojibase-data/en/data.json');
  const allRecords: EmojiRecord[] = JSON.parse(readFileSync(dataPath, 'utf8'));
  const records = allRecords
    .filter(isDrawable)
    .sort((first, second) => (first.order ?? 0) - (second.order ?? 0));
  const categories = Object.entries(GROUP_NUMBERS).map(([name, number]) => [
    name,
    listCategory(records, number),
  ]);
  const skinToneBases = records
    .filter(({ skins }) => skins?.every(isDrawable))
    .map(getEmojiText)
    .filter(text => !EXCLUDED_EMOJI.includes(text))
    .join(' ');
  const catalog = { categories: Object.fromEntries(categories), skinToneBases };
  writeOutputFile(OUTPUT_PATH, JSON.stringify(catalog, null, 2) + '\n');
}

deriveEmoji();
