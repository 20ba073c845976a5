/** What a field asks of the keyboard, independent of the platform. */

export type FieldKind =
  | 'text'
  | 'password'
  | 'email'
  | 'url'
  | 'number'
  | 'phone'
  | 'date'
  | 'terminal';

export type Capitalization = 'none' | 'sentences' | 'words' | 'characters';

export type EnterKind =
  | 'newline'
  | 'go'
  | 'search'
  | 'send'
  | 'next'
  | 'previous'
  | 'done';

export interface EnterKey {
  kind: EnterKind;
  /** The Android editor action. Null types a newline. */
  actionId: number | null;
  /** The host app's own label. Null shows the icon of `kind`. */
  customLabel: string | null;
}

export interface FieldProfile {
  kind: FieldKind;
  /** A password or a PIN. */
  isSecret: boolean;
  /** The field opens in English, and a language switch in it is not remembered. */
  prefersAscii: boolean;
  allowsSuggestions: boolean;
  allowsLearning: boolean;
  /** False for single-line Android fields, which expect Enter as a key event. */
  acceptsNewline: boolean;
  capitalization: Capitalization;
  enterKey: EnterKey;
}

/** The profile of a field with no flags. Only `text` fields predict and learn. */
export function createFieldProfile(kind: FieldKind): FieldProfile {
  const isText = kind === 'text';
  return {
    kind,
    isSecret: kind === 'password',
    prefersAscii: !isText,
    allowsSuggestions: isText,
    allowsLearning: isText,
    acceptsNewline: true,
    capitalization: 'none',
    enterKey: { kind: 'newline', actionId: null, customLabel: null },
  };
}
