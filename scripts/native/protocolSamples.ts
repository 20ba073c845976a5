/**
 * Samples of every protocol type and enumeration value. The tables are typed
 * exhaustively, so a protocol change does not compile until it has a sample,
 * and the sample then fails the tests of a host that lacks it.
 */
import {
  LAYER_NAMES,
  type AccessibilityNode,
  type DisplayItem,
  type EngineCommand,
  type EngineEvent,
  type Environment,
  type FontName,
  type HostField,
  type SpeechErrorCode,
  type TextContext,
  type TextItem,
  type TouchPhase,
} from '../../src/engine/protocol';

export type HostName = 'android' | 'ios';

type SampleTable<Message extends { type: string }> = {
  [Type in Message['type']]: {
    hosts: HostName[];
    samples: Omit<Extract<Message, { type: Type }>, 'type'>[];
  };
};
type Command<Type> = Extract<EngineCommand, { type: Type }>;

const ANDROID: HostName[] = ['android'];
const IOS: HostName[] = ['ios'];
const BOTH: HostName[] = ['android', 'ios'];
const FRAME = { x: 1.5, y: 2, width: 30.25, height: 46 };
const TEXT = 'ᱡᱚᱦᱟᱨ "😀"\n';

function listValues<Value extends string>(
  values: Record<Value, true>,
): Value[] {
  return Object.keys(values) as Value[];
}

export function createEnvironment(host: HostName): Environment {
  return {
    platform: host,
    width: 360.5,
    screenWidth: 361,
    screenHeight: 740,
    isDeviceDark: true,
    isScreenReaderEnabled: false,
    needsNextKeyboardKey: host === 'ios',
    hasFullAccess: true,
    isStorageAvailable: true,
  };
}

export const SAMPLE_FIELDS: Record<HostName, HostField> = {
  android: {
    platform: 'android',
    inputType: 0x4001,
    imeOptions: 0x80000003 | 0,
    actionId: 7,
    actionLabel: null,
    packageName: 'org.example.messages',
    fieldId: -1,
  },
  ios: {
    platform: 'ios',
    keyboardType: 0,
    returnKeyType: 6,
    autocapitalizationType: 2,
    autocorrectionType: 0,
    textContentType: null,
    isSecureTextEntry: false,
  },
};

function createEventTable(host: HostName): SampleTable<EngineEvent> {
  const context: TextContext = {
    textBefore: TEXT,
    textAfter: null,
    hasSelection: true,
    selectionStart: host === 'android' ? 11 : null,
    selectionEnd: host === 'android' ? 12 : null,
  };
  const phases = listValues<TouchPhase>({
    down: true,
    move: true,
    up: true,
    cancel: true,
  });
  const errorCodes = listValues<SpeechErrorCode>({
    offline: true,
    permissionDenied: true,
    noRecognizer: true,
    unsupportedLanguage: true,
    failed: true,
  });
  const status = { isOnline: true, hasRecognizer: true, hasPermission: false };
  const sessionId = 3;
  return {
    environment: {
      hosts: BOTH,
      samples: [{ environment: createEnvironment(host) }],
    },
    show: {
      hosts: BOTH,
      samples: [{ field: SAMPLE_FIELDS[host], isRestart: false, context }],
    },
    hide: { hosts: BOTH, samples: [{}] },
    settingsChange: { hosts: ANDROID, samples: [{}] },
    selectionChange: {
      hosts: ANDROID,
      samples: [{ selectionStart: 11, selectionEnd: 12 }],
    },
    textContext: { hosts: BOTH, samples: [{ context }] },
    touch: {
      hosts: BOTH,
      samples: phases.map(phase => ({ phase, pointerId: 1, x: 20.5, y: -4 })),
    },
    timer: { hosts: BOTH, samples: [{ timerId: 'longPress' }] },
    activate: {
      hosts: BOTH,
      samples: [{ nodeId: 'space', isLongPress: true }],
    },
    keyGuide: { hosts: [], samples: [] },
    speechStatus: { hosts: ANDROID, samples: [{ status }] },
    microphonePermission: { hosts: ANDROID, samples: [{ isGranted: true }] },
    speechActivity: {
      hosts: ANDROID,
      samples: [{ sessionId, isSpeaking: true }],
    },
    speechPartial: { hosts: ANDROID, samples: [{ sessionId, text: TEXT }] },
    speechFinal: { hosts: ANDROID, samples: [{ sessionId, text: TEXT }] },
    speechError: {
      hosts: ANDROID,
      samples: errorCodes.map(code => ({ sessionId, code })),
    },
    transcript: {
      hosts: IOS,
      samples: [{ json: JSON.stringify({ text: TEXT }) }],
    },
  };
}

function createDisplayItems(): DisplayItem[] {
  const fonts = listValues<FontName>({
    system: true,
    systemBold: true,
    olChiki: true,
    olChikiBold: true,
    icon: true,
  });
  const alignments = listValues<TextItem['alignment']>({
    left: true,
    center: true,
    right: true,
  });
  const textStyle = {
    ...FRAME,
    text: TEXT,
    size: 22,
    color: '#111827',
    maxLineCount: 1,
  };
  return listSamples<DisplayItem>({
    rectangle: {
      hosts: BOTH,
      samples: [{ ...FRAME, radius: 7, color: '#11182733' }],
    },
    text: {
      hosts: BOTH,
      samples: fonts.flatMap(font =>
        alignments.map(alignment => ({ ...textStyle, font, alignment })),
      ),
    },
  });
}

function createNodes(layer: string): AccessibilityNode[] {
  const roles = listValues<AccessibilityNode['role']>({
    key: true,
    button: true,
    text: true,
    nextKeyboard: true,
  });
  return roles.map(role => ({
    ...FRAME,
    id: `${layer}:${role}`,
    label: TEXT,
    role,
    isSelected: false,
    hasLongPress: true,
  }));
}

function createCommandTable(host: HostName): SampleTable<EngineCommand> {
  const keys = listValues<Command<'sendKey'>['key']>({
    backspace: true,
    enter: true,
    left: true,
    right: true,
  });
  const sounds = listValues<Command<'playSound'>['sound']>({
    standard: true,
    space: true,
    delete: true,
    enter: true,
  });
  const patterns = listValues<Command<'vibrate'>['pattern']>({
    tap: true,
    longPress: true,
  });
  return {
    resize: {
      hosts: BOTH,
      samples: [{ height: 286, backgroundColor: '#D4E4F7', isDark: false }],
    },
    draw: {
      hosts: BOTH,
      samples: LAYER_NAMES.map(layer => ({
        layer,
        items: createDisplayItems(),
        nodes: createNodes(layer),
      })),
    },
    insertText: { hosts: BOTH, samples: [{ text: TEXT }] },
    deleteText: { hosts: BOTH, samples: [{ length: 2, backspaceCount: 1 }] },
    deleteSelection: { hosts: BOTH, samples: [{}] },
    moveCursor: {
      hosts: BOTH,
      samples: [{ offset: -1, position: host === 'android' ? 4 : null }],
    },
    sendKey: { hosts: ANDROID, samples: keys.map(key => ({ key })) },
    sendCharacters: { hosts: ANDROID, samples: [{ text: 'ls' }] },
    performEditorAction: { hosts: ANDROID, samples: [{ actionId: 3 }] },
    readTextContext: { hosts: BOTH, samples: [{}] },
    startTimer: {
      hosts: BOTH,
      samples: [{ timerId: 'longPress', delayMs: 300 }],
    },
    cancelTimer: { hosts: BOTH, samples: [{ timerId: 'longPress' }] },
    playSound: { hosts: BOTH, samples: sounds.map(sound => ({ sound })) },
    vibrate: { hosts: BOTH, samples: patterns.map(pattern => ({ pattern })) },
    announce: { hosts: BOTH, samples: [{ text: TEXT }] },
    switchKeyboard: { hosts: BOTH, samples: [{}] },
    checkSpeech: { hosts: ANDROID, samples: [{}] },
    requestMicrophonePermission: { hosts: ANDROID, samples: [{}] },
    startSpeech: {
      hosts: ANDROID,
      samples: [{ sessionId: 3, languageTag: 'sat-IN' }],
    },
    stopSpeech: { hosts: ANDROID, samples: [{}] },
    cancelSpeech: { hosts: ANDROID, samples: [{}] },
    openSystemSettings: { hosts: ANDROID, samples: [{}] },
    openApp: { hosts: IOS, samples: [{ url: 'santalikeyboard://dictation' }] },
    deleteTranscript: { hosts: IOS, samples: [{}] },
  };
}

function listSamples<Message extends { type: string }>(
  table: SampleTable<Message>,
  isIncluded: (hosts: HostName[]) => boolean = () => true,
): Message[] {
  const types = Object.keys(table) as Message['type'][];
  return types
    .filter(type => isIncluded(table[type].hosts))
    .flatMap(type =>
      table[type].samples.map(
        sample => ({ type, ...sample } as unknown as Message),
      ),
    );
}

/** Returns the events that `host` must be able to send. */
export function getEventSamples(host: HostName): EngineEvent[] {
  return listSamples<EngineEvent>(createEventTable(host), hosts =>
    hosts.includes(host),
  );
}

/** Returns the commands that `host` must run. */
export function getCommandSamples(host: HostName): EngineCommand[] {
  return listSamples<EngineCommand>(createCommandTable(host), hosts =>
    hosts.includes(host),
  );
}

/** Returns the commands that only the other host runs. */
export function getIgnoredCommandSamples(host: HostName): EngineCommand[] {
  return listSamples<EngineCommand>(
    createCommandTable(host),
    hosts => !hosts.includes(host),
  );
}
