import { useEffect, useRef, type PointerEvent, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { KeyboardSurface } from '../../src/components/keyboard/KeyboardSurface';
import {
  applyEditCommand,
  createTextBuffer,
  getTextContext,
  isEditCommand,
} from '../../src/engine/host/textBuffer';
import type {
  EngineCommand,
  EngineHost,
  TouchPhase,
} from '../../src/engine/protocol';
import { useKeyboardEngine } from '../../src/hooks/useKeyboardEngine';
import { useKeyboardEnvironment } from '../../src/hooks/useKeyboardEnvironment';
import { useObservable } from '../../src/hooks/useObservable';
import {
  connectSpeech,
  type SpeechAdapter,
} from '../../src/services/voice/speechAdapter';
import ICON_CODE_POINTS from '../../src/styles/iconCodePoints.json';
import { LIGHT_COLORS } from '../../src/styles/tokens';
import type { FakeDevice } from '../fakes/fakeDevice';
import { FIELD_PRESETS, type FieldKind } from '../headless/fieldPresets';
import { showSystemNotice } from './browserServices';
import {
  readField,
  submitField,
  useFocusedField,
  writeField,
} from './domField';
import { fitText } from './fitText';

interface SystemKeyboardProps {
  device: FakeDevice;
  loadModel: EngineHost['loadModel'];
  /** Overrides the kind of the focused field. */
  fieldKind: FieldKind | undefined;
}

/** The real engine with the real models, docked under the focused field as an input method. */
export function SystemKeyboard({
  device,
  loadModel,
  fieldKind,
}: SystemKeyboardProps): ReactElement | null {
  const { platform } = device.services;
  const field = useFocusedField();
  const isDeviceDark = useObservable(device.isDeviceDark);
  const isForeground = useObservable(device.isForeground);
  const { width } = useWindowDimensions();
  const buffer = useRef(createTextBuffer(''));
  const speechAdapter = useRef<SpeechAdapter>(null);
  const pressedPointerIds = useRef(new Set<number>());

  function runCommand(command: EngineCommand): void {
    speechAdapter.current?.runCommand(command);
    if (field && isEditCommand(command)) {
      buffer.current = applyEditCommand(readField(field), command);
      writeField(field, buffer.current);
    } else if (field && command.type === 'performEditorAction') {
      submitField(field);
    } else if (command.type === 'switchKeyboard') {
      showSystemNotice('The system lists the other keyboards.');
    } else if (command.type === 'openSystemSettings') {
      showSystemNotice('The system opens the app’s permissions.');
    } else if (command.type === 'openApp') {
      device.openUrl(command.url);
    } else if (command.type === 'deleteTranscript') {
      device.transcriptJson.setValue(null);
    }
  }

  const { display, sendEvent } = useKeyboardEngine(
    () => ({ openStore: name => device.stores[name], loadModel }),
    commands => commands.forEach(runCommand),
    () => getTextContext(buffer.current),
  );

  useEffect(() => {
    speechAdapter.current = connectSpeech(device.speech, sendEvent);
    return speechAdapter.current.disconnect;
  }, [device, sendEvent]);

  useKeyboardEnvironment(sendEvent, { platform, width, isDeviceDark });

  useEffect(() => {
    if (!field || !isForeground) {
      return undefined;
    }
    const reportExternalChange = (): void => {
      const currentBuffer = readField(field);
      if (JSON.stringify(currentBuffer) !== JSON.stringify(buffer.current)) {
        buffer.current = currentBuffer;
        sendEvent({
          type: 'textContext',
          context: getTextContext(currentBuffer),
        });
      }
    };
    const kind =
      fieldKind ?? (field.enterKeyHint === 'search' ? 'search' : 'text');
    buffer.current = readField(field);
    sendEvent({
      type: 'show',
      field: FIELD_PRESETS[kind],
      isRestart: false,
      context: getTextContext(buffer.current),
    });
    const json = device.transcriptJson.getValue();
    if (json !== null) {
      sendEvent({ type: 'transcript', json });
    }
    // iOS reports the keyboard as selected once it has appeared in the app.
    if (platform === 'ios' && device.inputMethodStatus.getValue().isEnabled) {
      device.inputMethodStatus.setValue({ isEnabled: true, isSelected: true });
    }
    device.isSystemKeyboardVisible.setValue(true);
    document.addEventListener('selectionchange', reportExternalChange);
    document.addEventListener('pointerdown', reportExternalChange, true);
    return () => {
      document.removeEventListener('selectionchange', reportExternalChange);
      document.removeEventListener('pointerdown', reportExternalChange, true);
      device.isSystemKeyboardVisible.setValue(false);
      sendEvent({ type: 'hide' });
    };
  }, [device, field, fieldKind, isForeground, platform, sendEvent]);

  function sendTouch(phase: TouchPhase, event: PointerEvent): void {
    const { pointerId, currentTarget } = event;
    if (phase === 'down') {
      currentTarget.setPointerCapture(pointerId);
      pressedPointerIds.current.add(pointerId);
    }
    if (pressedPointerIds.current.has(pointerId)) {
      const { left, top } = currentTarget.getBoundingClientRect();
      sendEvent({
        type: 'touch',
        phase,
        pointerId,
        x: event.clientX - left,
        y: event.clientY - top,
      });
    }
    if (phase === 'up' || phase === 'cancel') {
      pressedPointerIds.current.delete(pointerId);
    }
  }

  if (!field) {
    return null;
  }
  const navigationBarStyle = {
    background: display.backgroundColor,
    color: LIGHT_COLORS.controlTrack,
  };
  return (
    <div className="system-keyboard">
      <div
        onPointerDown={event => sendTouch('down', event)}
        onPointerMove={event => sendTouch('move', event)}
        onPointerUp={event => sendTouch('up', event)}
        onPointerCancel={event => sendTouch('cancel', event)}
      >
        <KeyboardSurface display={fitText(display)} sendEvent={sendEvent} />
      </div>
      <button
        className="navigation-bar"
        aria-label="Hide system keyboard"
        style={navigationBarStyle}
        onClick={() => field.blur()}
      >
        {String.fromCodePoint(ICON_CODE_POINTS['chevron-down'])}
      </button>
    </div>
  );
}
