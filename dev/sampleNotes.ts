import type { Note } from '../src/services/notes/note';

const HOUR_MS = 60 * 60 * 1000;

const SAMPLES = [
  {
    ageHours: 0,
    body: 'ᱥᱟᱹᱜᱩᱱ ᱥᱮᱛᱟᱜ\nᱜᱟᱯᱟ ᱦᱟᱴ ᱛᱮᱵᱚᱱ ᱪᱟᱞᱟᱜᱼᱟ ᱾ ᱚᱱᱟ ᱛᱟᱭᱚᱢ ᱠᱟᱹᱢᱤ ᱢᱮᱱᱟᱜᱼᱟ ᱾',
  },
  { ageHours: 24, body: 'ᱦᱟᱴ 🛒\nᱪᱟᱣᱞᱮ, ᱫᱟᱹᱞ, ᱵᱩᱞᱩᱝ' },
  { ageHours: 24 * 6, body: 'Class 3 words\nᱚᱛ, ᱚᱞ, ᱫᱟᱨᱮ, ᱠᱟ.ᱢᱤ' },
  {
    ageHours: 24 * 8,
    body: 'Call the school about the new Ol Chiki books before Friday',
  },
  {
    ageHours: 24 * 400,
    body: 'ᱥᱚᱦᱨᱟᱭ ᱯᱚᱨᱚᱵᱽ ᱨᱮᱭᱟᱜ ᱥᱮᱨᱮᱧ ᱠᱚ\nSongs to practise with the children',
  },
];

/** Returns notes for screenshots and tests, latest edit first. */
export function createSampleNotes(nowMs: number = Date.now()): Note[] {
  return SAMPLES.map(({ ageHours, body }, index) => {
    const time = new Date(nowMs - ageHours * HOUR_MS).toISOString();
    return { id: `sample-${index}`, body, createdAt: time, updatedAt: time };
  });
}
