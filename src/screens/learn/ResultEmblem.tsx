import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { TONES } from '../../components/tones';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Glyph } from './Glyph';

const EMBLEMS = {
  failed: { icon: 'leaf', tone: TONES.primary },
  passed: { icon: 'ribbon', tone: TONES.success },
  courseCompleted: { icon: 'trophy', tone: TONES.warning },
} as const;

const RING_TONES = [TONES.primary, TONES.warning, TONES.success, TONES.error];
const RING_ITEM_SIZE_DP = 40;

export type Outcome = keyof typeof EMBLEMS;

interface ResultEmblemProps {
  outcome: Outcome;
  /** Symbols to arrange in a ring around the icon. */
  symbols: string[];
}

export function ResultEmblem({
  outcome,
  symbols,
}: ResultEmblemProps): ReactElement {
  const { tw } = useTheme();
  const { icon, tone } = EMBLEMS[outcome];
  const size = useIsCompact() ? 72 : 112;
  const radius = symbols.length > 0 ? size / 2 + RING_ITEM_SIZE_DP * 0.7 : 0;
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center`,
        { minHeight: 2 * radius + RING_ITEM_SIZE_DP },
      ]}
    >
      <View
        style={[
          tw`items-center justify-center rounded-full bg-${tone.background}`,
          { width: size, height: size },
        ]}
      >
        <Icon name={icon} size={size * 0.55} color={tone.foreground} />
      </View>
      {symbols.map((symbol, index) => {
        const angle = (2 * Math.PI * index) / symbols.length;
        const { background, foreground } =
          RING_TONES[index % RING_TONES.length];
        const frame = {
          width: RING_ITEM_SIZE_DP,
          height: RING_ITEM_SIZE_DP,
          transform: [
            { translateX: radius * Math.sin(angle) },
            { translateY: -radius * Math.cos(angle) },
          ],
        };
        return (
          <View
            key={symbol}
            style={[
              tw`absolute justify-center rounded-full bg-${background}`,
              frame,
            ]}
          >
            <Glyph text={symbol} size={20} maxSize={20} color={foreground} />
          </View>
        );
      })}
    </View>
  );
}
