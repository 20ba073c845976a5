import { IME_OPTIONS, INPUT_TYPE } from '../../src/engine/fields/androidFlags';
import { createAndroidField } from '../../src/engine/host/appFields';
import type { AndroidField } from '../../src/engine/protocol';

export type FieldKind =
  | 'text'
  | 'password'
  | 'email'
  | 'url'
  | 'number'
  | 'phone'
  | 'search'
  | 'noSuggestions'
  | 'noLearning'
  | 'terminal';

const { classText } = INPUT_TYPE;
const MESSAGE_INPUT_TYPE =
  classText | INPUT_TYPE.flagMultiLine | INPUT_TYPE.flagCapSentences;

/** The `EditorInfo` values that typical Android fields report. */
export const FIELD_PRESETS: Record<FieldKind, AndroidField> = {
  text: createAndroidField(MESSAGE_INPUT_TYPE, IME_OPTIONS.flagNoEnterAction),
  password: createAndroidField(
    classText | INPUT_TYPE.textPassword,
    IME_OPTIONS.actionDone,
  ),
  email: createAndroidField(
    classText | INPUT_TYPE.textEmail,
    IME_OPTIONS.actionNext,
  ),
  url: createAndroidField(classText | INPUT_TYPE.textUri, IME_OPTIONS.actionGo),
  number: createAndroidField(INPUT_TYPE.classNumber, IME_OPTIONS.actionDone),
  phone: createAndroidField(INPUT_TYPE.classPhone, IME_OPTIONS.actionDone),
  search: createAndroidField(classText, IME_OPTIONS.actionSearch),
  noSuggestions: createAndroidField(
    MESSAGE_INPUT_TYPE | INPUT_TYPE.flagNoSuggestions,
    IME_OPTIONS.flagNoEnterAction,
  ),
  noLearning: createAndroidField(
    MESSAGE_INPUT_TYPE,
    IME_OPTIONS.flagNoEnterAction | IME_OPTIONS.flagNoPersonalizedLearning,
  ),
  terminal: createAndroidField(INPUT_TYPE.null),
};
