import type { UiLanguage } from '../engine/settings';
import { defineStrings } from './stringTables';

/** Each interface language in its own script, whatever the current language. */
export const UI_LANGUAGE_NAMES: Record<UiLanguage, string> = {
  en: 'English',
  sat: 'ᱥᱟᱱᱛᱟᱲᱤ',
};

export const commonStrings = defineStrings({
  en: {
    appName: 'Santali Keyboard',
    tabs: {
      Home: 'Home',
      Dictionary: 'Dictionary',
      Notepad: 'Notepad',
      Learn: 'Learn',
      Settings: 'Settings',
    },
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    clearSearch: 'Clear search',
    copied: 'Copied',
    copyFailed: 'Couldn’t copy',
    moreOptions: 'More options',
    tryAgain: 'Try again',
    interfaceLanguage: 'App language',
    saveFailed: 'Couldn’t save. Free up some space and try again.',
    setupUnfinished: 'Santali Keyboard isn’t set up yet.',
    finishSetup: 'Set up',
    errorTitle: 'Something went wrong',
    errorMessage: 'Your notes are safe.',
  },
  sat: {
    appName: 'ᱥᱟᱱᱛᱟᱲᱤ ᱠᱤᱵᱚᱰ',
    tabs: {
      Home: 'ᱚᱲᱟᱜ',
      Dictionary: 'ᱥᱟᱵᱟᱫ',
      Notepad: 'ᱠᱷᱟᱛᱟ',
      Learn: 'ᱥᱮᱪᱮᱫ',
      Settings: 'ᱥᱟᱡᱟᱣ',
    },
    back: 'ᱛᱟᱭᱚᱢ',
    cancel: 'ᱵᱟᱹᱰᱨᱟᱹ',
    close: 'ᱵᱚᱸᱫᱚᱭ ᱢᱮ',
    clearSearch: 'ᱥᱮᱸᱫᱽᱨᱟ ᱯᱷᱟᱨᱪᱟᱭ ᱢᱮ',
    copied: 'ᱱᱚᱠᱚᱞ ᱮᱱᱟ',
    copyFailed: 'ᱵᱟᱝ ᱱᱚᱠᱚᱞ ᱞᱮᱱᱟ',
    moreOptions: 'ᱟᱨᱦᱚᱸ ᱵᱟᱪᱷᱟᱣ',
    tryAgain: 'ᱫᱩᱦᱲᱟᱹ ᱠᱩᱨᱩᱢᱩᱴᱩᱭ ᱢᱮ',
    interfaceLanguage: 'ᱮᱯ ᱨᱮᱭᱟᱜ ᱯᱟᱹᱨᱥᱤ',
    saveFailed: 'ᱵᱟᱝ ᱥᱟᱧᱪᱟᱣ ᱞᱮᱱᱟ ᱾ ᱡᱟᱭᱜᱟ ᱠᱷᱟᱹᱞᱤ ᱠᱟᱛᱮ ᱫᱩᱦᱲᱟᱹ ᱠᱩᱨᱩᱢᱩᱴᱩᱭ ᱢᱮ ᱾',
    setupUnfinished: 'ᱥᱟᱱᱛᱟᱲᱤ ᱠᱤᱵᱚᱰ ᱵᱟᱝ ᱥᱟᱡᱟᱣ ᱟᱠᱟᱱᱟ ᱾',
    finishSetup: 'ᱥᱟᱡᱟᱣ ᱢᱮ',
    errorTitle: 'ᱪᱮᱫ ᱪᱚ ᱵᱷᱩᱞ ᱦᱩᱭᱮᱱᱟ',
    errorMessage: 'ᱟᱢᱟᱜ ᱚᱞ ᱠᱚ ᱴᱷᱤᱠ ᱢᱮᱱᱟᱜᱼᱟ ᱾',
  },
});
