import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { EngineEvent, TouchPhase } from '../../engine/protocol';

/**
 * Sends every touch to the engine. It has no children, so no redraw
 * unmounts the target of a touch.
 */
export function TouchLayer({
  sendEvent,
}: {
  sendEvent: (event: EngineEvent) => void;
}): ReactElement {
  // Android reports `locationX` relative to the view under the first finger,
  // which may leave the keyboard, so positions are derived from `pageX`.
  const origin = useRef({ x: 0, y: 0 });

  /** Returns true, which keeps an Android scroll view from taking the gesture. */
  function handleGrant({ nativeEvent }: GestureResponderEvent): boolean {
    origin.current = {
      x: nativeEvent.pageX - nativeEvent.locationX,
      y: nativeEvent.pageY - nativeEvent.locationY,
    };
    return true;
  }

  function sendTouches(phase: TouchPhase, event: GestureResponderEvent): void {
    for (const touch of event.nativeEvent.changedTouches) {
      sendEvent({
        type: 'touch',
        phase,
        pointerId: Number(touch.identifier),
        x: touch.pageX - origin.current.x,
        y: touch.pageY - origin.current.y,
      });
    }
  }

  return (
    <View
      aria-hidden
      testID="keyboard-touch-layer"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderStart={event => sendTouches('down', event)}
      onResponderMove={event => sendTouches('move', event)}
      onResponderEnd={event => sendTouches('up', event)}
      onResponderTerminate={event => sendTouches('cancel', event)}
    />
  );
}
