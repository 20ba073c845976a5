/** Resolves the JSON layouts in `keyboards/` to rows of keys. */
import common from '../../../keyboards/common.json';
import moreSymbols from '../../../keyboards/moreSymbols.json';
import numerals from '../../../keyboards/numerals.json';
import olChikiAlphabet from '../../../keyboards/olChikiAlphabet.json';
import olChikiPhonetic from '../../../keyboards/olChikiPhonetic.json';
import pads from '../../../keyboards/pads.json';
import qwerty from '../../../keyboards/qwerty.json';
import symbols from '../../../keyboards/symbols.json';
import variants from '../../../keyboards/variants.json';
import { MUCAAD } from '../../language/olChiki';
import type { FieldKind } from '../fields/fieldProfile';
import type { Settings } from '../settings';

/** `roman` is Santali typed in Latin letters and converted to Ol Chiki. */
export type InputLanguage = 'olchiki' | 'roman' | 'english';
export type PageName =
  | 'letters'
  | 'numerals'
  | 'symbols'
  | 'moreSymbols'
  | 'pad';
export type StructuralKeyName = keyof typeof common.keyWidths | 'space';

export interface LayoutOptions {
  language: InputLanguage;
  page: PageName;
  arrangement: Settings['olChikiArrangement'];
  fieldKind: FieldKind;
  needsNextKeyboardKey: boolean;
}

/** In tenths of a row. Null shares the width that the other keys leave. */
type KeyWidth = number | null;

export interface CharacterKey {
  type: 'character';
  text: string;
  /** The long-press choices. A hint is the first of them. */
  variants: string[];
  hint?: string;
  width: KeyWidth;
  /** Punctuation among the structural keys, coloured like them. */
  isAuxiliary: boolean;
}

interface StructuralKey {
  type: 'structural';
  name: StructuralKeyName;
  width: KeyWidth;
}

export type Key = CharacterKey | StructuralKey;

/** A row lists its keys between spaces, with structural keys in braces. */
interface LayoutDefinition {
  rows: string[];
  topRowHints?: string;
}

const VARIANTS: Record<string, string | undefined> = variants;
const OL_CHIKI_LAYOUTS = {
  alphabet: olChikiAlphabet,
  phonetic: olChikiPhonetic,
};
const SYMBOL_LAYOUTS = { numerals, symbols, moreSymbols };
const COMMA_REPLACEMENTS: Partial<Record<FieldKind, string>> = {
  email: '@',
  url: '/',
};

export function hasPad(
  fieldKind: FieldKind,
): fieldKind is 'number' | 'phone' | 'date' {
  return fieldKind in pads;
}

export function getLayoutRows(options: LayoutOptions): Key[][] {
  const { page, language, fieldKind } = options;
  if (page === 'pad') {
    return getPadRows(pads[hasPad(fieldKind) ? fieldKind : 'number'], options);
  }
  const letters =
    language === 'olchiki' ? OL_CHIKI_LAYOUTS[options.arrangement] : qwerty;
  const definition: LayoutDefinition =
    page === 'letters' ? letters : SYMBOL_LAYOUTS[page];
  const hints = definition.topRowHints?.split(' ') ?? [];
  const rows = definition.rows.map((row, rowIndex) => {
    // Characters stretch to meet a structural key; other rows are centred.
    const width = row.endsWith('{backspace}') ? null : 1;
    return row
      .split(' ')
      .map((token, index) =>
        parseKey(
          token,
          width,
          false,
          rowIndex === 0 ? hints[index] : undefined,
        ),
      );
  });
  return [...rows, getBottomRow(common.bottomRow, options)];
}

export function getEmojiBottomRow(options: LayoutOptions): Key[] {
  return getBottomRow(common.emojiBottomRow, options);
}

function getBottomRow(row: string, options: LayoutOptions): Key[] {
  const { language, page, fieldKind } = options;
  const comma = page === 'letters' ? COMMA_REPLACEMENTS[fieldKind] : undefined;
  const replacements: Record<string, string | undefined> = {
    '{page}': `{${getAlternatePage(options)}}`,
    '{comma}': comma ?? ',',
    '{period}': language === 'english' || comma ? '.' : MUCAAD,
  };
  return row
    .split(' ')
    .filter(token => token !== '{nextKeyboard}' || options.needsNextKeyboardKey)
    .map(token => parseKey(replacements[token] ?? token, 1, true));
}

function getAlternatePage(options: LayoutOptions): PageName {
  if (options.page !== 'letters') {
    return 'letters';
  }
  if (hasPad(options.fieldKind)) {
    return 'pad';
  }
  return options.language === 'english' ? 'symbols' : 'numerals';
}

function getPadRows(rows: string[], options: LayoutOptions): Key[][] {
  const tokenRows = rows.map(row => row.split(' '));
  if (options.needsNextKeyboardKey) {
    // iOS expects its key at the bottom left, so the letters key moves to the top.
    tokenRows[0][0] = '{letters}';
    tokenRows[tokenRows.length - 1][0] = '{nextKeyboard}';
  }
  return tokenRows.map(tokens =>
    tokens.map((token, index) => {
      const isOuter = index === 0 || index === tokens.length - 1;
      const key = parseKey(token, null, isOuter);
      const width = pads.columnWidths[index];
      return key.type === 'character'
        ? { ...key, width, variants: [] }
        : { ...key, width };
    }),
  );
}

function parseKey(
  token: string,
  characterWidth: KeyWidth,
  isAuxiliary: boolean,
  hint?: string,
): Key {
  if (token.length > 1 && token.startsWith('{')) {
    const name = token.slice(1, -1) as StructuralKeyName;
    const width = name === 'space' ? null : common.keyWidths[name];
    return { type: 'structural', name, width };
  }
  const keyVariants = VARIANTS[token]?.split(' ') ?? [];
  return {
    type: 'character',
    text: token,
    variants: hint ? [hint, ...keyVariants] : keyVariants,
    hint,
    width: characterWidth,
    isAuxiliary,
  };
}

/** Returns the letter that is drawn faded before a mark; undefined for other text. */
export function getMarkBaseLetter(text: string): string | undefined {
  const baseLetters: Record<string, string> = common.markBaseLetters;
  return baseLetters[text];
}
