import { useRef, useState, type ReactElement } from 'react';
import { Image, View, type GestureResponderEvent } from 'react-native';

import { GLYPH_IMAGES } from '../../../assets/lessons/glyphs/images';
import { Card } from '../../components/Card';
import { useTheme } from '../../context/ThemeContext';
import { useStrings, useUiLanguage } from '../../context/UiLanguageContext';
import type { Point } from '../../engine/drawing/frames';
import { lessonStrings } from '../../localization/lessonStrings';
import { clampValue } from '../../math/numbers';
import { getSymbolName } from '../../services/lessons/symbolLabels';
import {
  endStroke,
  extendStroke,
  startStroke,
  type Tracing,
} from '../../services/lessons/tracing';
import { Ink } from './Ink';

const MAX_CANVAS_SIZE_DP = 420;

interface TracingCanvasProps {
  character: string;
  tracing: Tracing;
  onUpdate: (update: (tracing: Tracing) => Tracing) => void;
}

/** The largest square that fits its parent. It must not be inside a scroll view. */
export function TracingCanvas({
  character,
  tracing,
  onUpdate,
}: TracingCanvasProps): ReactElement {
  const { tw, colors } = useTheme();
  const strings = useStrings(lessonStrings);
  const name = getSymbolName(character, useUiLanguage());
  const [size, setSize] = useState(0);
  const gesture = useRef({ touchId: '', originX: 0, originY: 0 });
  const inkColor =
    tracing.verdict === 'offGlyph' ? colors.error : colors.primary;
  const square = { width: size, height: size };

  /** Android reports `locationX` relative to the view under the finger, so moves use `pageX`. */
  function getPoint({ pageX, pageY }: { pageX: number; pageY: number }): Point {
    const { originX, originY } = gesture.current;
    const toFraction = (offset: number): number =>
      clampValue(offset / size, 0, 1);
    return { x: toFraction(pageX - originX), y: toFraction(pageY - originY) };
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    gesture.current = {
      touchId: String(nativeEvent.identifier),
      originX: nativeEvent.pageX - nativeEvent.locationX,
      originY: nativeEvent.pageY - nativeEvent.locationY,
    };
    const point = getPoint(nativeEvent);
    onUpdate(current => startStroke(current, point));
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    // Only the first finger draws: a resting hand would otherwise add lines.
    const touch = nativeEvent.touches.find(
      ({ identifier }) => String(identifier) === gesture.current.touchId,
    );
    if (touch) {
      const point = getPoint(touch);
      onUpdate(current => extendStroke(current, point));
    }
  }

  function handleEnd(): void {
    onUpdate(current => endStroke(current, character));
  }

  return (
    <Card
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_CANVAS_SIZE_DP))
      }
      style={tw`flex-1 items-center justify-center mx-4 overflow-hidden`}
    >
      <View
        accessible
        role="img"
        aria-label={strings.traceCanvas(name)}
        onStartShouldSetResponder={() => tracing.verdict !== 'passed'}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleEnd}
        onResponderTerminate={handleEnd}
        style={[tw`absolute select-none`, square]}
      >
        <View collapsable={false} style={[tw`pointer-events-none`, square]}>
          <Image
            source={GLYPH_IMAGES.get(character)}
            tintColor={
              tracing.verdict === 'passed'
                ? colors.success
                : colors.controlTrack
            }
            fadeDuration={0}
            style={square}
          />
          {tracing.verdict !== 'passed' &&
            tracing.strokes.map((stroke, index) => (
              <Ink
                key={index}
                stroke={stroke}
                canvasSize={size}
                color={inkColor}
              />
            ))}
        </View>
      </View>
    </Card>
  );
}
