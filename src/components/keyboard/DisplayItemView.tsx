import type { ReactElement } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';

import {
  MIN_TEXT_SCALE,
  type DisplayItem,
  type FontName,
  type Frame,
} from '../../engine/protocol';
import { FONT_FAMILIES } from '../../styles/tokens';
import { getFontStyle } from '../../styles/typography';

const FONT_STYLES: Record<FontName, TextStyle> = {
  system: getFontStyle(false, false),
  systemBold: getFontStyle(false, true),
  olChiki: getFontStyle(true, false),
  olChikiBold: getFontStyle(true, true),
  icon: { fontFamily: FONT_FAMILIES.icon },
};
const CENTERED_STYLE: ViewStyle = { justifyContent: 'center' };

export function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export function DisplayItemView({ item }: { item: DisplayItem }): ReactElement {
  if (item.type === 'rectangle') {
    return (
      <View
        style={[
          getFrameStyle(item),
          { borderRadius: item.radius, backgroundColor: item.color },
        ]}
      />
    );
  }
  const textStyle: TextStyle = {
    fontSize: item.size,
    color: item.color,
    textAlign: item.alignment,
    includeFontPadding: false,
  };
  return (
    <View style={[getFrameStyle(item), CENTERED_STYLE]}>
      <Text
        // The engine sizes labels to their keys, as on the system keyboard.
        allowFontScaling={false}
        adjustsFontSizeToFit={item.maxLineCount === 1 && item.text.length > 2}
        minimumFontScale={MIN_TEXT_SCALE}
        numberOfLines={item.maxLineCount}
        selectable={false}
        style={[FONT_STYLES[item.font], textStyle]}
      >
        {item.text}
      </Text>
    </View>
  );
}
