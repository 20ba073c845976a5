import type { IosField } from '../protocol';
import {
  createFieldProfile,
  type Capitalization,
  type EnterKind,
  type FieldKind,
  type FieldProfile,
} from './fieldProfile';

/** Raw values of `UIKeyboardType`. */
const KEYBOARD_TYPE = {
  asciiCapable: 1,
  numbersAndPunctuation: 2,
  url: 3,
  numberPad: 4,
  phonePad: 5,
  emailAddress: 7,
  decimalPad: 8,
  asciiCapableNumberPad: 11,
};

const KINDS_BY_KEYBOARD_TYPE: Record<number, FieldKind | undefined> = {
  [KEYBOARD_TYPE.numbersAndPunctuation]: 'number',
  [KEYBOARD_TYPE.url]: 'url',
  [KEYBOARD_TYPE.numberPad]: 'number',
  [KEYBOARD_TYPE.phonePad]: 'phone',
  [KEYBOARD_TYPE.emailAddress]: 'email',
  [KEYBOARD_TYPE.decimalPad]: 'number',
  [KEYBOARD_TYPE.asciiCapableNumberPad]: 'number',
};

/** Keyed by the raw values of `UITextContentType`. */
const KINDS_BY_CONTENT_TYPE = new Map<string | undefined, FieldKind>([
  ['password', 'password'],
  ['new-password', 'password'],
  ['one-time-code', 'number'],
  ['cc-number', 'number'],
  ['tel', 'phone'],
  ['email', 'email'],
  ['username', 'email'],
  ['url', 'url'],
]);

/** Indexed by the raw values of `UIReturnKeyType`. */
const ENTER_KINDS: EnterKind[] = [
  'newline', // default
  'go',
  'search', // google
  'go', // join
  'next',
  'go', // route
  'search',
  'send',
  'search', // yahoo
  'done',
  'go', // emergencyCall
  'next', // continue
];

/** Indexed by the raw values of `UITextAutocapitalizationType`. */
const CAPITALIZATIONS: Capitalization[] = [
  'none',
  'words',
  'sentences',
  'characters',
];

/** `UITextAutocorrectionType.no`, the only trait with which a field disables learning. */
const AUTOCORRECTION_NO = 1;

export function classifyIosField(field: IosField): FieldProfile {
  const kind = getFieldKind(field);
  const profile = createFieldProfile(kind);
  profile.enterKey.kind = ENTER_KINDS[field.returnKeyType] ?? 'newline';
  if (kind !== 'text') {
    return profile;
  }
  const allowsSuggestions = field.autocorrectionType !== AUTOCORRECTION_NO;
  return {
    ...profile,
    prefersAscii: field.keyboardType === KEYBOARD_TYPE.asciiCapable,
    allowsSuggestions,
    allowsLearning: allowsSuggestions,
    capitalization: CAPITALIZATIONS[field.autocapitalizationType] ?? 'none',
  };
}

function getFieldKind(field: IosField): FieldKind {
  const contentKind = KINDS_BY_CONTENT_TYPE.get(
    field.textContentType?.toLowerCase(),
  );
  if (field.isSecureTextEntry || contentKind === 'password') {
    return 'password';
  }
  return KINDS_BY_KEYBOARD_TYPE[field.keyboardType] ?? contentKind ?? 'text';
}
