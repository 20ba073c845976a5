/**
 * The Ionicons that the keyboard draws. The full table would add a thousand
 * entries to every start of the engine.
 */
export const ICON_CODE_POINTS = {
  'alert-circle-outline': 0xf114,
  'arrow-forward': 0xf133,
  'arrow-up': 0xf145,
  'arrow-up-circle': 0xf146,
  'backspace-outline': 0xf155,
  'bulb-outline': 0xf1c1,
  'car-outline': 0xf1e2,
  checkmark: 0xf21d,
  'chevron-back': 0xf229,
  'chevron-forward': 0xf23b,
  close: 0xf24a,
  'cloud-offline-outline': 0xf25b,
  'expand-outline': 0xf2e1,
  'fast-food-outline': 0xf2f0,
  'flag-outline': 0xf311,
  'football-outline': 0xf32c,
  'globe-outline': 0xf350,
  'hand-left-outline': 0xf35c,
  'happy-outline': 0xf362,
  'heart-outline': 0xf377,
  'keypad-outline': 0xf3a7,
  'lock-closed-outline': 0xf3c8,
  mic: 0xf454,
  'mic-off-outline': 0xf45c,
  'mic-outline': 0xf45e,
  'open-outline': 0xf488,
  'paw-outline': 0xf49a,
  'return-down-back-outline': 0xf539,
  search: 0xf55f,
  send: 0xf565,
  'shield-checkmark-outline': 0xf579,
  stop: 0xf59e,
  'time-outline': 0xf5de,
};

export type IconName = keyof typeof ICON_CODE_POINTS;
