import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { APP_FIELDS } from '../../engine/host/appFields';
import {
  applyEditCommand,
  createTextBuffer,
  getTextContext,
  isEditCommand,
} from '../../engine/host/textBuffer';
import { useIsDeviceDark } from '../../hooks/useIsDeviceDark';
import { useKeyboardEngine } from '../../hooks/useKeyboardEngine';
import { useKeyboardEnvironment } from '../../hooks/useKeyboardEnvironment';
import { useSettings } from '../../hooks/useSettings';
import { createAppEngineHost } from './appEngineHost';
import { KeyboardSurface } from './KeyboardSurface';
import { TouchLayer } from './TouchLayer';

interface KeyboardViewProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Called when the enter key performs the field's action. */
  onSubmit?: () => void;
  fieldKind?: keyof typeof APP_FIELDS;
  /** If set, the other character keys are faded and disabled. Keep the array's identity stable. */
  enabledCharacters?: string[] | null;
  highlightedCharacter?: string | null;
}

/** The real keyboard, inside the app. It fills its parent's width and edits `text`. */
export function KeyboardView({
  text,
  onChangeText,
  onSubmit,
  fieldKind = 'text',
  enabledCharacters = null,
  highlightedCharacter = null,
}: KeyboardViewProps): ReactElement {
  const { stores } = usePlatform();
  const settings = useSettings();
  const isDeviceDark = useIsDeviceDark();
  const { width: screenWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const width = measuredWidth ?? screenWidth;
  const buffer = useRef(createTextBuffer(text));

  const { display, sendEvent } = useKeyboardEngine(
    () => createAppEngineHost(stores.settings),
    commands => {
      const previousText = buffer.current.text;
      buffer.current = commands
        .filter(isEditCommand)
        .reduce(applyEditCommand, buffer.current);
      if (buffer.current.text !== previousText) {
        onChangeText(buffer.current.text);
      }
      if (commands.some(({ type }) => type === 'performEditorAction')) {
        onSubmit?.();
      }
    },
    () => getTextContext(buffer.current),
  );

  useKeyboardEnvironment(sendEvent, { platform: 'app', width, isDeviceDark });

  useEffect(() => {
    sendEvent({
      type: 'show',
      field: APP_FIELDS[fieldKind],
      isRestart: false,
      context: getTextContext(buffer.current),
    });
    return () => sendEvent({ type: 'hide' });
  }, [sendEvent, fieldKind]);

  useEffect(() => sendEvent({ type: 'settingsChange' }), [sendEvent, settings]);

  useEffect(
    () =>
      sendEvent({ type: 'keyGuide', enabledCharacters, highlightedCharacter }),
    [sendEvent, enabledCharacters, highlightedCharacter],
  );

  // Runs after every render: the parent may reject an edit and leave `text` unchanged.
  useEffect(() => {
    if (text !== buffer.current.text) {
      buffer.current = createTextBuffer(text);
      sendEvent({
        type: 'textContext',
        context: getTextContext(buffer.current),
      });
    }
  });

  return (
    <View
      // A hidden tab reports a width of 0.
      onLayout={({ nativeEvent }) =>
        setMeasuredWidth(nativeEvent.layout.width || measuredWidth)
      }
    >
      <KeyboardSurface display={display} sendEvent={sendEvent} />
      <TouchLayer sendEvent={sendEvent} />
    </View>
  );
}
