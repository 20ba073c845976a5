import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { EngineEvent, TouchPhase } from '../../engine/protocol';

/**
 * Sends every touch to the engine. It has no children, so coordinates are
 * relative to the keyboard and no redraw unmounts the target of a touch.
 */
export function TouchLayer({
  sendEvent,
}: {
  sendEvent: (event: EngineEvent) => void;
}): ReactElement {
  function sendTouches(phase: TouchPhase, event: GestureResponderEvent): void {
    for (const touch of event.nativeEvent.changedTouches) {
      sendEvent({
        type: 'touch',
        phase,
        pointerId: Number(touch.identifier),
        x: touch.locationX,
        y: touch.locationY,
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
      onResponderStart={event => sendTouches('down', event)}
      onResponderMove={event => sendTouches('move', event)}
      onResponderEnd={event => sendTouches('up', event)}
      onResponderTerminate={event => sendTouches('cancel', event)}
    />
  );
}
