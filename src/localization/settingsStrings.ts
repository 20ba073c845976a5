import { defineStrings } from './stringTables';

export const settingsStrings = defineStrings({
  en: {
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    keyboard: 'Keyboard',
    layout: 'Layout and size',
    keySound: 'Key sound',
    vibration: 'Vibration',
    needsFullAccess: 'Needs Full Access',
    fullAccessNote:
      'Sound and vibration work only if you allow Full Access for this keyboard in iOS Settings. Typing and suggestions work without it.',
    prediction: 'Word prediction',
    predictionHint: 'Suggests words and learns yours',
    clearWords: 'Clear learned words',
    clearWordsTitle: 'Clear learned words?',
    clearWordsMessage: {
      android:
        'The keyboard will forget every word it learned from you. Its built-in words stay. This can’t be undone.',
      ios: 'The next time the keyboard opens, it will forget every word it learned from you. Its built-in words stay. This can’t be undone.',
    },
    clear: 'Clear',
    wordsCleared: {
      android: 'Learned words cleared',
      ios: 'Learned words will be cleared when the keyboard next opens',
    },
    clearWordsFailed: 'Couldn’t clear the words. Try again.',
    voice: 'Voice input',
    transliterateVoice: 'ᱚᱞ ᱪᱤᱠᱤ ᱛᱮ ᱚᱞ ᱢᱮ',
    transliterateVoiceHint: 'ᱦᱤᱱᱫᱤ, ᱵᱟᱝᱞᱟ, ᱳᱰᱤᱭᱟ ᱟᱨ ᱤᱝᱨᱟᱡᱤ ᱨᱚᱲ ᱞᱟᱹᱜᱤᱫ',
    arrangement: 'ᱚᱞ ᱪᱤᱠᱤ ᱵᱚᱴᱚᱱ',
    arrangements: { alphabet: 'ᱟᱠᱷᱚᱨ ᱛᱷᱟᱨ', phonetic: 'QWERTY ᱞᱮᱠᱟ' },
    height: 'ᱩᱥᱩᱞ',
    heights: { short: 'ᱠᱷᱟᱴᱚ', medium: 'ᱛᱟᱞᱟ', tall: 'ᱩᱥᱩᱞ' },
    oneHandedMode: 'ᱢᱤᱫ ᱛᱤ ᱛᱮ',
    oneHandedModes: { off: 'ᱵᱚᱸᱫ', left: 'ᱞᱮᱸᱜᱟ', right: 'ᱡᱚᱡᱚᱢ' },
    highContrast: 'ᱜᱟᱹᱦᱤᱨ ᱨᱚᱝ',
    previewHint: 'ᱞᱟᱛᱟᱨ ᱨᱮ ᱚᱞ ᱵᱤᱰᱟᱹᱣ ᱢᱮ',
  },
});
