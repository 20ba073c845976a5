import type { AndroidField } from '../protocol';
import { IME_OPTIONS, INPUT_TYPE } from './androidFlags';
import {
  createFieldProfile,
  type Capitalization,
  type EnterKey,
  type EnterKind,
  type FieldKind,
  type FieldProfile,
} from './fieldProfile';

const KINDS_BY_CLASS: Record<number, FieldKind | undefined> = {
  [INPUT_TYPE.classNumber]: 'number',
  [INPUT_TYPE.classPhone]: 'phone',
  [INPUT_TYPE.classDateTime]: 'date',
};

const KINDS_BY_TEXT_VARIATION: Record<number, FieldKind | undefined> = {
  [INPUT_TYPE.textPassword]: 'password',
  [INPUT_TYPE.textVisiblePassword]: 'password',
  [INPUT_TYPE.textWebPassword]: 'password',
  [INPUT_TYPE.textEmail]: 'email',
  [INPUT_TYPE.textWebEmail]: 'email',
  [INPUT_TYPE.textUri]: 'url',
};

const ENTER_KINDS: Record<number, EnterKind | undefined> = {
  [IME_OPTIONS.actionGo]: 'go',
  [IME_OPTIONS.actionSearch]: 'search',
  [IME_OPTIONS.actionSend]: 'send',
  [IME_OPTIONS.actionNext]: 'next',
  [IME_OPTIONS.actionDone]: 'done',
  [IME_OPTIONS.actionPrevious]: 'previous',
};

export function classifyAndroidField(field: AndroidField): FieldProfile {
  const { inputType, imeOptions } = field;
  const kind = getFieldKind(inputType);
  const profile = { ...createFieldProfile(kind), enterKey: getEnterKey(field) };
  // Flags and variations have other meanings outside the text class.
  if (kind !== 'text') {
    const isPin =
      kind === 'number' &&
      getVariation(inputType) === INPUT_TYPE.numberPassword;
    return {
      ...profile,
      isSecret: profile.isSecret || isPin,
      acceptsNewline: false,
    };
  }
  const allowsSuggestions = !hasFlag(inputType, INPUT_TYPE.flagNoSuggestions);
  return {
    ...profile,
    prefersAscii: hasFlag(imeOptions, IME_OPTIONS.flagForceAscii),
    allowsSuggestions,
    allowsLearning:
      allowsSuggestions &&
      !hasFlag(imeOptions, IME_OPTIONS.flagNoPersonalizedLearning),
    acceptsNewline: hasFlag(inputType, INPUT_TYPE.flagMultiLine),
    capitalization: getCapitalization(inputType),
  };
}

/** Whether `fieldId` identifies one field. A web page's fields share their view's id. */
export function hasUniqueId({ fieldId, inputType }: AndroidField): boolean {
  return fieldId > 0 && getVariation(inputType) !== INPUT_TYPE.textWebEditText;
}

function hasFlag(bits: number, flag: number): boolean {
  return (bits & flag) !== 0;
}

function getVariation(inputType: number): number {
  return inputType & INPUT_TYPE.variationMask;
}

function getFieldKind(inputType: number): FieldKind {
  const inputClass = inputType & INPUT_TYPE.classMask;
  // Some apps set a variation or flags and omit the text class.
  const textKind =
    KINDS_BY_TEXT_VARIATION[getVariation(inputType)] ??
    (inputClass === INPUT_TYPE.null ? 'terminal' : 'text');
  return KINDS_BY_CLASS[inputClass] ?? textKind;
}

function getCapitalization(inputType: number): Capitalization {
  if (hasFlag(inputType, INPUT_TYPE.flagCapCharacters)) {
    return 'characters';
  }
  if (hasFlag(inputType, INPUT_TYPE.flagCapWords)) {
    return 'words';
  }
  return hasFlag(inputType, INPUT_TYPE.flagCapSentences) ? 'sentences' : 'none';
}

function getEnterKey(field: AndroidField): EnterKey {
  const { imeOptions, actionId, actionLabel } = field;
  const standardActionId = imeOptions & IME_OPTIONS.actionMask;
  const kind = ENTER_KINDS[standardActionId];
  const hasCustomAction = actionId !== 0;
  if (
    field.inputType === INPUT_TYPE.null ||
    hasFlag(imeOptions, IME_OPTIONS.flagNoEnterAction) ||
    (!kind && !hasCustomAction)
  ) {
    return { kind: 'newline', actionId: null, customLabel: null };
  }
  return {
    kind: kind ?? 'go',
    actionId: hasCustomAction ? actionId : standardActionId,
    customLabel: actionLabel || null,
  };
}
