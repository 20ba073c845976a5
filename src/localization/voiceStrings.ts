import { defineStrings } from './stringTables';

export const voiceStrings = defineStrings({
  en: {
    title: 'Voice typing',
    languageLabel: 'Voice language',
    languages: {
      sat: 'ᱥᱟᱱᱛᱟᱲᱤ',
      hi: 'Hindi',
      en: 'English',
      bn: 'Bengali',
      or: 'Odia',
    },
    checking: 'Getting ready…',
    listening: 'Listening…',
    finishing: 'Writing it down…',
    approximate: 'Santali spelling is approximate.',
    notice:
      'Your phone’s speech service receives the audio and may send it over the internet. This keyboard keeps no recording.',
    permission:
      'Voice input needs the microphone to hear you. It listens only after you tap the mic.',
    problems: {
      offline: 'Voice input needs an internet connection',
      noRecognizer: 'This phone has no speech service. You can still type.',
      unsupportedLanguage:
        'This phone can’t recognise that language. Choose another one.',
      failed: "Couldn't transcribe — try again",
    },
    handoff:
      'Speak in the Santali Keyboard app, then come back. If it didn’t open, open it and tap Voice typing.',
    transcriptReady: 'Your words are ready.',
    returnToKeyboard:
      'Go back to where you were typing and tap Insert. Your words wait there for 5 minutes.',
    actions: {
      start: 'Try again',
      stop: 'Stop',
      cancel: 'Cancel',
      acceptNotice: 'Continue',
      requestPermission: 'Allow',
      openSettings: 'Open settings',
      insert: 'Insert',
      openApp: 'Open the app',
    },
  },
  sat: {
    title: 'ᱨᱚᱲ ᱛᱮ ᱚᱞ',
    languageLabel: 'ᱨᱚᱲ ᱯᱟᱹᱨᱥᱤ',
    languages: {
      sat: 'ᱥᱟᱱᱛᱟᱲᱤ',
      hi: 'ᱦᱤᱱᱫᱤ',
      en: 'ᱤᱝᱨᱟᱡᱤ',
      bn: 'ᱵᱟᱝᱞᱟ',
      or: 'ᱳᱰᱤᱭᱟ',
    },
    checking: 'ᱥᱟᱯᱲᱟᱣᱜ ᱠᱟᱱᱟ…',
    listening: 'ᱟᱸᱡᱚᱢᱮᱫ ᱠᱟᱱᱟ…',
    finishing: 'ᱚᱞᱚᱜ ᱠᱟᱱᱟ…',
    approximate: 'ᱥᱟᱱᱛᱟᱲᱤ ᱵᱟᱱᱟᱱ ᱵᱷᱩᱞ ᱫᱟᱲᱮᱭᱟᱜᱼᱟ ᱾',
    notice:
      'ᱟᱢᱟᱜ ᱟᱲᱟᱝ ᱯᱷᱚᱱ ᱨᱮᱭᱟᱜ ᱟᱲᱟᱝ ᱥᱮᱵᱟ ᱴᱷᱮᱱ ᱪᱟᱞᱟᱜᱼᱟ, ᱤᱱᱴᱚᱨᱱᱮᱴ ᱛᱮ ᱦᱚᱸ ᱾ ᱠᱤᱵᱚᱰ ᱫᱚ ᱟᱲᱟᱝ ᱵᱟᱭ ᱫᱚᱦᱚᱭᱟ ᱾',
    permission:
      'ᱟᱢᱟᱜ ᱨᱚᱲ ᱟᱸᱡᱚᱢ ᱞᱟᱹᱜᱤᱫ ᱢᱟᱭᱠᱨᱚᱯᱷᱚᱱ ᱞᱟᱹᱠᱛᱤᱜᱼᱟ ᱾ ᱢᱟᱭᱤᱠ ᱚᱛᱟ ᱞᱮᱠᱷᱟᱱ ᱜᱮ ᱪᱟᱹᱞᱩᱜᱼᱟ ᱾',
    problems: {
      offline: 'ᱨᱚᱲ ᱛᱮ ᱚᱞ ᱞᱟᱹᱜᱤᱫ ᱤᱱᱴᱚᱨᱱᱮᱴ ᱞᱟᱹᱠᱛᱤᱜᱼᱟ',
      noRecognizer: 'ᱱᱚᱶᱟ ᱯᱷᱚᱱ ᱨᱮ ᱟᱲᱟᱝ ᱥᱮᱵᱟ ᱵᱟᱹᱱᱩᱜᱼᱟ ᱾ ᱛᱤ ᱛᱮ ᱚᱞ ᱢᱮ ᱾',
      unsupportedLanguage:
        'ᱱᱚᱶᱟ ᱯᱷᱚᱱ ᱚᱱᱟ ᱯᱟᱹᱨᱥᱤ ᱵᱟᱭ ᱵᱩᱡᱷᱟᱹᱣᱟ ᱾ ᱮᱴᱟᱜ ᱵᱟᱪᱷᱟᱣ ᱢᱮ ᱾',
      failed: 'ᱵᱟᱝ ᱚᱞ ᱞᱮᱱᱟ — ᱫᱩᱦᱲᱟᱹ ᱠᱩᱨᱩᱢᱩᱴᱩᱭ ᱢᱮ',
    },
    handoff:
      'Santali Keyboard ᱮᱯ ᱨᱮ ᱨᱚᱲ ᱠᱟᱛᱮ ᱨᱩᱣᱟᱹᱲ ᱢᱮ ᱾ ᱵᱟᱝ ᱡᱷᱤᱡᱽ ᱞᱮᱱᱠᱷᱟᱱ, ᱮᱯ ᱨᱮ “ᱨᱚᱲ ᱛᱮ ᱚᱞ” ᱚᱛᱟᱭ ᱢᱮ ᱾',
    transcriptReady: 'ᱟᱢᱟᱜ ᱠᱟᱛᱷᱟ ᱥᱟᱯᱲᱟᱣ ᱮᱱᱟ ᱾',
    returnToKeyboard:
      'ᱚᱞ ᱡᱟᱭᱜᱟ ᱛᱮ ᱨᱩᱣᱟᱹᱲ ᱠᱟᱛᱮ “ᱟᱫᱮᱨ ᱢᱮ” ᱚᱛᱟᱭ ᱢᱮ ᱾ ᱟᱢᱟᱜ ᱠᱟᱛᱷᱟ ᱕ ᱴᱤᱯᱤᱡ ᱛᱟᱦᱮᱸᱱᱟ ᱾',
    actions: {
      start: 'ᱟᱨᱦᱚᱸ ᱨᱚᱲ',
      stop: 'ᱛᱤᱸᱜᱩ',
      cancel: 'ᱵᱟᱹᱰᱨᱟᱹ',
      acceptNotice: 'ᱞᱮᱛᱟᱲ',
      requestPermission: 'ᱦᱮᱥᱟᱨᱤᱭᱟᱹ',
      openSettings: 'ᱥᱟᱡᱟᱣ ᱠᱚ',
      insert: 'ᱟᱫᱮᱨ ᱢᱮ',
      openApp: 'ᱮᱯ ᱡᱷᱤᱡᱽ ᱢᱮ',
    },
  },
});

export type VoiceStrings = typeof voiceStrings.en;
