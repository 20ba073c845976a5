import { IME_OPTIONS, INPUT_TYPE } from '../fields/androidFlags';
import type { AndroidField } from '../protocol';

export function createAndroidField(
  inputType: number,
  imeOptions: number = 0,
): AndroidField {
  return {
    platform: 'android',
    inputType,
    imeOptions,
    actionId: 0,
    actionLabel: null,
    packageName: 'org.santalikeyboard.app',
    fieldId: 0,
  };
}

/** The fields of the keyboard inside the app. */
export const APP_FIELDS = {
  text: createAndroidField(INPUT_TYPE.classText, IME_OPTIONS.actionDone),
  search: createAndroidField(INPUT_TYPE.classText, IME_OPTIONS.actionSearch),
};
