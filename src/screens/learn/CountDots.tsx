import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const ROW_OFFSETS = [0, 5];
const COLUMN_OFFSETS = [0, 1, 2, 3, 4];

interface CountDotsProps {
  count: number;
  dotSize: number;
}

/** A ten-frame: two rows of five cells with `count` of them filled, so that zero shows too. */
export function CountDots({ count, dotSize }: CountDotsProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`gap-1`}>
      {ROW_OFFSETS.map(rowOffset => (
        <View key={rowOffset} style={tw`flex-row gap-1`}>
          {COLUMN_OFFSETS.map(columnOffset => (
            <View
              key={columnOffset}
              style={[
                tw`rounded-full`,
                rowOffset + columnOffset < count
                  ? tw`bg-primary`
                  : tw`border border-dashed border-controlTrack`,
                { width: dotSize, height: dotSize },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
