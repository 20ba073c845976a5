import type { ColorName } from '../styles/tokens';

/** Pairs of a tinted background and a foreground that is readable on it. */
export const TONES = {
  primary: { background: 'primaryTint', foreground: 'onPrimaryTint' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
  muted: { background: 'border', foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
