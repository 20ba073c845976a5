import { formatNumber } from './numbers';
import { defineStrings } from './stringTables';

function formatEnglishCount(count: number, noun: string): string {
  return `${formatNumber(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

export const notepadStrings = defineStrings({
  en: {
    searchNotes: 'Search notes',
    newNote: 'New note',
    shareAllNotes: 'Share all notes',
    noNotes: 'No notes yet — tap New note',
    noNotesHint: 'Write here, then share to any app.',
    noMatches: 'No notes found',
    noMatchesHint: 'Try fewer words or another spelling.',
    showAllNotes: 'Show all notes',
    delete: 'Delete',
    noteDeleted: (title: string) => `Deleted “${title}”`,
    undo: 'Undo',
    notesRecovered:
      'The notes file was damaged. We restored every note we could. Please check your latest changes.',
    dismiss: 'OK',
    saveFailed: 'Not saved yet. Keep the app open and free up some space.',
    retry: 'Retry',
    noteText: 'Note text',
    placeholder: 'Start writing…',
    share: 'Share',
    shareFailed: 'Couldn’t share. Try a shorter text, or use Copy.',
    copy: 'Copy',
    deleteTitle: 'Delete this note?',
    deleteMessage: 'It will be removed from this phone.',
    counts: (wordCount: number, characterCount: number) =>
      `${formatEnglishCount(wordCount, 'word')} · ${formatEnglishCount(
        characterCount,
        'character',
      )}`,
    saveStatus: { saved: 'Saved', pending: 'Saving…', failed: 'Not saved' },
    limitReached: (maxCharacterCount: number) =>
      `A note holds up to ${formatEnglishCount(
        maxCharacterCount,
        'character',
      )}. The rest was not added.`,
  },
  sat: {
    searchNotes: 'ᱚᱞ ᱥᱮᱸᱫᱽᱨᱟᱭ ᱢᱮ',
    newNote: 'ᱱᱟᱶᱟ ᱚᱞ',
    shareAllNotes: 'ᱡᱚᱛᱚ ᱚᱞ ᱦᱟᱹᱴᱤᱧ ᱢᱮ',
    noNotes: 'ᱚᱞ ᱵᱟᱹᱱᱩᱜᱼᱟ — “ᱱᱟᱶᱟ ᱚᱞ” ᱚᱛᱟᱭ ᱢᱮ',
    noNotesHint: 'ᱱᱚᱸᱰᱮ ᱚᱞ ᱠᱟᱛᱮ ᱡᱟᱦᱟᱸ ᱮᱯ ᱨᱮᱜᱮ ᱦᱟᱹᱴᱤᱧ ᱢᱮ ᱾',
    noMatches: 'ᱚᱞ ᱵᱟᱝ ᱧᱟᱢ ᱞᱮᱱᱟ',
    noMatchesHint: 'ᱮᱴᱟᱜ ᱟᱹᱲᱟᱹ ᱛᱮ ᱥᱮᱸᱫᱽᱨᱟᱭ ᱢᱮ ᱾',
    showAllNotes: 'ᱡᱚᱛᱚ ᱚᱞ ᱩᱫᱩᱜ ᱢᱮ',
    delete: 'ᱢᱮᱴᱟᱣ ᱢᱮ',
    noteDeleted: title => `“${title}” ᱢᱮᱴᱟᱣ ᱮᱱᱟ`,
    undo: 'ᱨᱩᱣᱟᱹᱲ',
    notesRecovered:
      'ᱚᱞ ᱨᱮᱭᱟᱜ ᱨᱮᱫ ᱵᱟᱹᱲᱤᱡ ᱞᱮᱱᱟ ᱾ ᱧᱟᱢ ᱮᱱ ᱚᱞ ᱠᱚ ᱨᱩᱣᱟᱹᱲ ᱦᱮᱡ ᱮᱱᱟ ᱾ ᱢᱩᱪᱟᱹᱫ ᱵᱚᱫᱚᱞ ᱠᱚ ᱧᱮᱞ ᱢᱮ ᱾',
    dismiss: 'ᱴᱷᱤᱠ',
    saveFailed: 'ᱵᱟᱝ ᱥᱟᱧᱪᱟᱣ ᱞᱮᱱᱟ ᱾ ᱮᱯ ᱡᱷᱤᱡ ᱫᱚᱦᱚ ᱠᱟᱛᱮ ᱡᱟᱭᱜᱟ ᱠᱷᱟᱹᱞᱤ ᱢᱮ ᱾',
    retry: 'ᱫᱩᱦᱲᱟᱹ',
    noteText: 'ᱟᱢᱟᱜ ᱚᱞ',
    placeholder: 'ᱱᱚᱸᱰᱮ ᱚᱞ ᱢᱮ…',
    share: 'ᱦᱟᱹᱴᱤᱧ',
    shareFailed: 'ᱵᱟᱝ ᱦᱟᱹᱴᱤᱧ ᱞᱮᱱᱟ ᱾ ᱠᱷᱟᱴᱚ ᱚᱞ ᱦᱟᱹᱴᱤᱧ ᱢᱮ, ᱥᱮ ᱱᱚᱠᱚᱞ ᱢᱮ ᱾',
    copy: 'ᱱᱚᱠᱚᱞ ᱢᱮ',
    deleteTitle: 'ᱱᱚᱣᱟ ᱚᱞ ᱮᱢ ᱢᱮᱴᱟᱣᱟ?',
    deleteMessage: 'ᱱᱚᱣᱟ ᱚᱞ ᱯᱷᱚᱱ ᱠᱷᱚᱱ ᱚᱪᱚᱜᱚᱜᱼᱟ ᱾',
    counts: (wordCount, characterCount) =>
      `${formatNumber(wordCount, 'sat')} ᱟᱹᱲᱟᱹ · ${formatNumber(
        characterCount,
        'sat',
      )} ᱟᱠᱷᱚᱨ`,
    saveStatus: {
      saved: 'ᱥᱟᱧᱪᱟᱣ ᱮᱱᱟ',
      pending: 'ᱥᱟᱧᱪᱟᱣᱜ ᱠᱟᱱᱟ…',
      failed: 'ᱵᱟᱝ ᱥᱟᱧᱪᱟᱣ ᱞᱮᱱᱟ',
    },
    limitReached: maxCharacterCount =>
      `ᱢᱤᱫ ᱚᱞ ᱨᱮ ${formatNumber(
        maxCharacterCount,
        'sat',
      )} ᱟᱠᱷᱚᱨ ᱫᱷᱟᱹᱵᱤᱡ ᱛᱟᱦᱮᱱᱟ ᱾ ᱥᱟᱨᱮᱡ ᱟᱜ ᱫᱚ ᱵᱟᱝ ᱥᱮᱞᱮᱫ ᱞᱮᱱᱟ ᱾`,
  },
});
