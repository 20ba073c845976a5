import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Point } from '../../engine/drawing/frames';
import { getDistance, type Stroke } from '../../services/lessons/tracingJudge';

/** A fraction of the canvas, a little under the width of the font's lines. */
const INK_WIDTH = 0.07;

interface InkStyle {
  canvasSize: number;
  color: string;
}

/** One rotated, round-ended bar. It is memoized, so a move mounts one view and updates none. */
const InkSegment = memo(function InkSegmentView({
  from,
  to,
  canvasSize,
  color,
}: InkStyle & { from: Point; to: Point }): ReactElement {
  const height = INK_WIDTH * canvasSize;
  const width = getDistance(from, to) * canvasSize + height;
  const style = {
    position: 'absolute',
    left: ((from.x + to.x) * canvasSize - width) / 2,
    top: ((from.y + to.y) * canvasSize - height) / 2,
    width,
    height,
    borderRadius: height / 2,
    backgroundColor: color,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  } as const;
  return <View style={style} />;
});

/** Draws one stroke. A stroke of one point is a dot. */
export const Ink = memo(function InkView({
  stroke,
  ...inkStyle
}: InkStyle & { stroke: Stroke }): ReactElement {
  return (
    <>
      {stroke.map((point, index) => (
        <InkSegment
          key={index}
          from={stroke[index - 1] ?? point}
          to={point}
          {...inkStyle}
        />
      ))}
    </>
  );
});
