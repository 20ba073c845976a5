import { localizeDigits } from './numbers';
import { defineStrings } from './stringTables';

export const aboutStrings = defineStrings({
  en: {
    about: 'About',
    aboutAndPrivacy: 'About and privacy',
    version: (version: string) => `Version ${version}`,
    tagline: 'Free, with no ads and no account.',
    privacy: 'Privacy',
    privacyPoints: {
      typing: {
        title: 'What you type stays on this phone',
        text: 'We keep no log of your keys, collect no personal data and share nothing.',
      },
      learning: {
        title: 'Learned words are yours',
        text: 'To suggest words, the keyboard counts the words and word pairs you use. It learns nothing in password or email fields, or with prediction off. You can clear them in Settings.',
      },
      voice: {
        title: 'Only voice input uses the internet',
        text: 'When you use the microphone, your phone’s speech service may send the sound to its provider, such as Google or Apple. We keep no recording.',
      },
      backup: {
        title: 'Nothing is backed up',
        text: 'Uninstalling the app removes your notes, lessons and learned words. To keep a copy of your notes, use “Share all notes”.',
      },
    },
    translation: 'Santali translation',
    translationNote:
      'This app’s Santali interface was translated by an AI model, and no Santali speaker has reviewed it. It may contain mistakes.',
    credits: 'Credits and licences',
    creditsIntroduction:
      'This keyboard is built on the work of these people. Our word and dictionary tables are derived from their data and shared under CC BY-SA 4.0.',
    creditGroups: {
      data: 'Language data',
      fonts: 'Fonts and icons',
      libraries: 'Software',
    },
  },
  sat: {
    about: 'ᱵᱟᱵᱚᱛ',
    aboutAndPrivacy: 'ᱵᱟᱵᱚᱛ ᱟᱨ ᱩᱠᱩ ᱱᱤᱛᱤ',
    version: version => `ᱵᱷᱟᱹᱨᱥᱚᱱ ${localizeDigits(version, 'sat')}`,
    tagline: 'ᱯᱩᱭᱥᱟᱹ ᱵᱟᱝ ᱞᱟᱜᱟᱜᱼᱟ ᱾ ᱯᱨᱚᱪᱟᱨ ᱟᱨ ᱮᱠᱟᱣᱩᱱᱴ ᱵᱟᱹᱱᱩᱜᱼᱟ ᱾',
    privacy: 'ᱩᱠᱩ ᱱᱤᱛᱤ',
    privacyPoints: {
      typing: {
        title: 'ᱟᱢᱟᱜ ᱚᱞ ᱱᱚᱣᱟ ᱯᱷᱚᱱ ᱨᱮᱜᱮ ᱛᱟᱦᱮᱱᱟ',
        text: 'ᱟᱢ ᱚᱛᱟ ᱟᱠᱟᱫ ᱵᱚᱴᱚᱱ ᱨᱮᱭᱟᱜ ᱦᱤᱥᱟᱹᱵ ᱵᱟᱞᱮ ᱫᱚᱦᱚᱭᱟ ᱾ ᱟᱢᱟᱜ ᱰᱟᱴᱟ ᱵᱟᱞᱮ ᱦᱟᱛᱟᱣᱟ, ᱵᱟᱞᱮ ᱦᱟᱹᱴᱤᱧᱟ ᱾',
      },
      learning: {
        title: 'ᱪᱮᱫ ᱟᱠᱟᱱ ᱟᱹᱲᱟᱹ ᱟᱢᱟᱜ ᱠᱟᱱᱟ',
        text: 'ᱟᱹᱲᱟᱹ ᱵᱟᱛᱟᱣ ᱞᱟᱹᱜᱤᱫ ᱠᱤᱵᱚᱰ ᱟᱢᱟᱜ ᱟᱹᱲᱟᱹ ᱟᱨ ᱡᱚᱲ ᱟᱹᱲᱟᱹ ᱞᱮᱠᱷᱟᱭᱟ ᱾ ᱯᱟᱥᱣᱟᱨᱰ ᱟᱨ ᱤᱢᱮᱞ ᱡᱟᱭᱜᱟ ᱨᱮ, ᱥᱮ ᱟᱹᱲᱟᱹ ᱵᱟᱛᱟᱣ ᱵᱚᱸᱫ ᱨᱮ, ᱵᱟᱭ ᱪᱮᱫᱟ ᱾ ᱥᱟᱡᱟᱣ ᱨᱮ ᱚᱱᱟ ᱠᱚ ᱢᱮᱴᱟᱣ ᱜᱟᱱᱚᱜᱼᱟ ᱾',
      },
      voice: {
        title: 'ᱨᱚᱲ ᱛᱮ ᱚᱞ ᱞᱟᱹᱜᱤᱫ ᱜᱮ ᱤᱱᱴᱟᱨᱱᱮᱴ ᱞᱟᱹᱠᱛᱤᱜᱼᱟ',
        text: 'ᱢᱟᱭᱠᱨᱚᱯᱷᱚᱱ ᱵᱮᱵᱷᱟᱨ ᱡᱚᱠᱷᱚᱱ ᱯᱷᱚᱱ ᱨᱮᱭᱟᱜ ᱨᱚᱲ ᱥᱮᱵᱟ ᱟᱢᱟᱜ ᱟᱲᱟᱝ Google ᱥᱮ Apple ᱞᱮᱠᱟᱱ ᱠᱚᱢᱯᱟᱱᱤ ᱴᱷᱮᱱ ᱵᱷᱮᱡᱟ ᱫᱟᱲᱮᱭᱟᱜᱼᱟ ᱾ ᱟᱞᱮ ᱟᱲᱟᱝ ᱵᱟᱞᱮ ᱫᱚᱦᱚᱭᱟ ᱾',
      },
      backup: {
        title: 'ᱮᱴᱟᱜ ᱡᱟᱭᱜᱟ ᱨᱮ ᱱᱚᱠᱚᱞ ᱵᱟᱝ ᱛᱟᱦᱮᱱᱟ',
        text: 'ᱮᱯ ᱚᱪᱚᱜ ᱞᱮᱠᱷᱟᱱ ᱟᱢᱟᱜ ᱚᱞ, ᱯᱟᱲᱦᱟᱣ ᱟᱨ ᱪᱮᱫ ᱟᱠᱟᱱ ᱟᱹᱲᱟᱹ ᱢᱮᱴᱟᱜᱼᱟ ᱾ ᱱᱚᱠᱚᱞ ᱫᱚᱦᱚ ᱞᱟᱹᱜᱤᱫ “ᱡᱚᱛᱚ ᱚᱞ ᱦᱟᱹᱴᱤᱧ ᱢᱮ” ᱚᱛᱟᱭ ᱢᱮ ᱾',
      },
    },
    translation: 'ᱥᱟᱱᱛᱟᱲᱤ ᱛᱚᱨᱡᱚᱢᱟ',
    translationNote:
      'ᱱᱚᱣᱟ ᱮᱯ ᱨᱮᱭᱟᱜ ᱥᱟᱱᱛᱟᱲᱤ ᱫᱚ AI ᱛᱮ ᱛᱚᱨᱡᱚᱢᱟ ᱟᱠᱟᱱᱟ ᱾ ᱥᱟᱱᱛᱟᱲᱤ ᱨᱚᱲ ᱦᱚᱲ ᱵᱟᱠᱚ ᱧᱮᱞ ᱟᱠᱟᱫᱟ ᱾ ᱵᱷᱩᱞ ᱛᱟᱦᱮᱸ ᱫᱟᱲᱮᱭᱟᱜᱼᱟ ᱾',
    credits: 'ᱥᱟᱨᱦᱟᱣ ᱟᱨ ᱞᱟᱭᱥᱮᱱᱥ',
    creditsIntroduction:
      'ᱱᱚᱣᱟ ᱠᱤᱵᱚᱰ ᱱᱩᱠᱩ ᱦᱚᱲ ᱟᱜ ᱠᱟᱹᱢᱤ ᱛᱮ ᱵᱮᱱᱟᱣ ᱟᱠᱟᱱᱟ ᱾ ᱩᱱᱠᱩᱣᱟᱜ ᱰᱟᱴᱟ ᱠᱷᱚᱱ ᱵᱮᱱᱟᱣ ᱟᱹᱲᱟᱹ ᱛᱟᱹᱞᱠᱟᱹ ᱨᱮᱭᱟᱜ ᱞᱟᱭᱥᱮᱱᱥ ᱫᱚ CC BY-SA 4.0 ᱠᱟᱱᱟ ᱾',
    creditGroups: {
      data: 'ᱯᱟᱹᱨᱥᱤ ᱰᱟᱴᱟ',
      fonts: 'ᱪᱤᱠᱤ ᱟᱨ ᱪᱤᱱᱦᱟᱹ',
      libraries: 'ᱥᱚᱯᱷᱴᱣᱮᱨ',
    },
  },
});
