import {
  LAYER_NAMES,
  type AccessibilityNode,
  type DisplayItem,
  type EngineCommand,
  type FontName,
  type TextItem,
} from '../../src/engine/protocol';
import {
  ANDROID_ONLY,
  BOTH_HOSTS,
  IOS_ONLY,
  listSamples,
  listValues,
  SAMPLE_TEXT,
  type HostName,
  type SampleTable,
} from './protocolSamples';

type Command<Type> = Extract<EngineCommand, { type: Type }>;

const FRAME = { x: 1.5, y: 2, width: 30.25, height: 46 };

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
    text: SAMPLE_TEXT,
    size: 22,
    color: '#111827',
    maxLineCount: 1,
  };
  return listSamples<DisplayItem>({
    rectangle: {
      hosts: BOTH_HOSTS,
      samples: [{ ...FRAME, radius: 7, color: '#11182733' }],
    },
    text: {
      hosts: BOTH_HOSTS,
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
    label: SAMPLE_TEXT,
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
      hosts: BOTH_HOSTS,
      samples: [{ height: 286, backgroundColor: '#D4E4F7', isDark: false }],
    },
    draw: {
      hosts: BOTH_HOSTS,
      samples: LAYER_NAMES.map(layer => ({
        layer,
        items: createDisplayItems(),
        nodes: createNodes(layer),
      })),
    },
    insertText: { hosts: BOTH_HOSTS, samples: [{ text: SAMPLE_TEXT }] },
    deleteText: {
      hosts: BOTH_HOSTS,
      samples: [{ length: 2, backspaceCount: 1 }],
    },
    deleteSelection: { hosts: BOTH_HOSTS, samples: [{}] },
    moveCursor: {
      hosts: BOTH_HOSTS,
      samples: [{ offset: -1, position: host === 'android' ? 4 : null }],
    },
    sendKey: { hosts: ANDROID_ONLY, samples: keys.map(key => ({ key })) },
    sendCharacters: { hosts: ANDROID_ONLY, samples: [{ text: 'ls' }] },
    performEditorAction: { hosts: ANDROID_ONLY, samples: [{ actionId: 3 }] },
    readTextContext: { hosts: BOTH_HOSTS, samples: [{}] },
    startTimer: {
      hosts: BOTH_HOSTS,
      samples: [{ timerId: 'longPress', delayMs: 300 }],
    },
    cancelTimer: { hosts: BOTH_HOSTS, samples: [{ timerId: 'longPress' }] },
    playSound: { hosts: BOTH_HOSTS, samples: sounds.map(sound => ({ sound })) },
    vibrate: {
      hosts: BOTH_HOSTS,
      samples: patterns.map(pattern => ({ pattern })),
    },
    announce: { hosts: BOTH_HOSTS, samples: [{ text: SAMPLE_TEXT }] },
    switchKeyboard: { hosts: BOTH_HOSTS, samples: [{}] },
    checkSpeech: { hosts: ANDROID_ONLY, samples: [{}] },
    requestMicrophonePermission: { hosts: ANDROID_ONLY, samples: [{}] },
    startSpeech: {
      hosts: ANDROID_ONLY,
      samples: [{ sessionId: 3, languageTag: 'sat-IN' }],
    },
    stopSpeech: { hosts: ANDROID_ONLY, samples: [{}] },
    cancelSpeech: { hosts: ANDROID_ONLY, samples: [{}] },
    openSystemSettings: { hosts: ANDROID_ONLY, samples: [{}] },
    openApp: {
      hosts: IOS_ONLY,
      samples: [{ url: 'santalikeyboard://dictation' }],
    },
    deleteTranscript: { hosts: IOS_ONLY, samples: [{}] },
  };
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
