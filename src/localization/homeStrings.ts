import { defineStrings } from './stringTables';

export const GREETING = 'ᱡᱚᱦᱟᱨ';

export const homeStrings = defineStrings({
  en: {
    tagline: 'Write Ol Chiki in every app.',
    setupTitle: 'Set up your keyboard',
    readyTitle: 'Your keyboard is ready',
    stepCount: (completed: string, total: string) => `${completed} of ${total}`,
    done: 'Done',
    enableTitle: 'Turn it on',
    enableButton: 'Enable in system settings',
    enableHint: {
      android:
        'Android warns about every keyboard. This one sends nothing you type.',
      ios: 'Tap Keyboards, then switch on Santali Keyboard.',
    },
    selectTitle: 'Switch to it',
    selectButton: { android: 'Choose input method', ios: 'Open the keyboard' },
    selectHint: {
      android: 'Pick Santali Keyboard from the list.',
      ios: 'Hold the globe key, then pick Santali Keyboard.',
    },
    openFailed: 'Couldn’t open it. Look for Keyboard in your phone’s settings.',
    learnButton: 'Learn the alphabet',
    testFieldTitle: 'Try it here',
    testFieldPlaceholder: `Type ${GREETING}…`,
    privacy: 'What you type stays on this phone.',
  },
  sat: {
    tagline: 'ᱡᱚᱛᱚ ᱮᱯ ᱨᱮ ᱚᱞ ᱪᱤᱠᱤ ᱚᱞ ᱢᱮ ᱾',
    setupTitle: 'ᱠᱤᱵᱚᱰ ᱥᱟᱡᱟᱣ ᱢᱮ',
    readyTitle: 'ᱟᱢᱟᱜ ᱠᱤᱵᱚᱰ ᱥᱟᱯᱲᱟᱣ ᱮᱱᱟ',
    stepCount: (completed, total) => `${total} ᱨᱮ ${completed}`,
    done: 'ᱦᱩᱭᱮᱱᱟ',
    enableTitle: 'ᱪᱟᱹᱞᱩᱭ ᱢᱮ',
    enableButton: 'ᱯᱷᱚᱱ ᱥᱟᱡᱟᱣ ᱨᱮ ᱪᱟᱹᱞᱩᱭ ᱢᱮ',
    enableHint: {
      android:
        'Android ᱫᱚ ᱡᱚᱛᱚ ᱠᱤᱵᱚᱰ ᱞᱟᱹᱜᱤᱫ ᱦᱩᱥᱤᱭᱟᱹᱨ ᱮᱢᱟᱭ ᱾ ᱱᱚᱶᱟ ᱫᱚ ᱟᱢᱟᱜ ᱚᱞ ᱵᱟᱭ ᱠᱩᱞᱟ ᱾',
      ios: 'Keyboards ᱚᱛᱟᱭ ᱢᱮ, ᱟᱨ Santali Keyboard ᱪᱟᱹᱞᱩᱭ ᱢᱮ ᱾',
    },
    selectTitle: 'ᱵᱟᱪᱷᱟᱣ ᱢᱮ',
    selectButton: { android: 'ᱠᱤᱵᱚᱰ ᱵᱟᱪᱷᱟᱣ ᱢᱮ', ios: 'ᱠᱤᱵᱚᱰ ᱡᱷᱤᱡᱽ ᱢᱮ' },
    selectHint: {
      android: 'ᱛᱟᱹᱞᱠᱟᱹ ᱠᱷᱚᱱ Santali Keyboard ᱵᱟᱪᱷᱟᱣ ᱢᱮ ᱾',
      ios: 'ᱜᱞᱳᱵᱽ ᱚᱛᱟ ᱫᱚᱦᱚᱭ ᱢᱮ, ᱟᱨ Santali Keyboard ᱵᱟᱪᱷᱟᱣ ᱢᱮ ᱾',
    },
    openFailed: 'ᱵᱟᱝ ᱡᱷᱤᱡᱽ ᱞᱮᱱᱟ ᱾ ᱯᱷᱚᱱ ᱥᱟᱡᱟᱣ ᱨᱮ Keyboard ᱥᱮᱸᱫᱽᱨᱟᱭ ᱢᱮ ᱾',
    learnButton: 'ᱚᱞ ᱪᱤᱠᱤ ᱪᱮᱫ ᱢᱮ',
    testFieldTitle: 'ᱱᱚᱸᱰᱮ ᱚᱞ ᱧᱮᱞ ᱢᱮ',
    testFieldPlaceholder: `${GREETING} ᱚᱞ ᱢᱮ…`,
    privacy: 'ᱟᱢᱟᱜ ᱚᱞ ᱱᱚᱶᱟ ᱯᱷᱚᱱ ᱨᱮᱜᱮ ᱛᱟᱦᱮᱸᱱᱟ ᱾',
  },
});
