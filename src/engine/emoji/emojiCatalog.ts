import catalog from '../../../keyboards/emoji.json';

export type EmojiCategory = 'recent' | keyof typeof catalog.categories;

export const EMOJI_CATEGORIES = [
  'recent',
  ...Object.keys(catalog.categories),
] as EmojiCategory[];

/** Indexed by the `skinTone` preference. */
const SKIN_TONE_MODIFIERS = ['', '🏻', '🏼', '🏽', '🏾', '🏿'];

export function getCategoryEmoji(
  category: keyof typeof catalog.categories,
): string[] {
  return catalog.categories[category].split(' ');
}

/** Returns `emoji` in each skin tone, or an empty list if it has none. */
export function getSkinToneVariants(emoji: string): string[] {
  if (!catalog.skinToneBases.includes(emoji)) {
    return [];
  }
  // A modifier takes the position of the variation selector.
  const base = emoji.replace('\ufe0f', '');
  return SKIN_TONE_MODIFIERS.map(modifier =>
    modifier ? base + modifier : emoji,
  );
}
