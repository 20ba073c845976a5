import type { TextStyle } from 'react-native';

import { FONT_FAMILIES } from './tokens';

/** Android ignores a bundled font that is combined with a weight, so bold is a family. */
export function getFontStyle(isOlChiki: boolean, isBold: boolean): TextStyle {
  if (isOlChiki) {
    return {
      fontFamily: isBold ? FONT_FAMILIES.olChikiBold : FONT_FAMILIES.olChiki,
      fontWeight: 'normal',
    };
  }
  return { fontWeight: isBold ? 'bold' : 'normal' };
}
