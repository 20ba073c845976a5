/** The product without a screen, on the real engine and data. Run `npm run build:assets` first. */
export { searchDictionary } from './dictionary';
export type { FieldKind } from './fieldPresets';
export { createKeyboardDriver, type KeyboardDriver } from './keyboardDriver';
export { transliterateToOlChiki } from './transliteration';
