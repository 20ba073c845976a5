import type {
  EngineEvent,
  Environment,
  HostField,
  SpeechErrorCode,
  TextContext,
  TouchPhase,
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
    textBefore: SAMPLE_TEXT,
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
      hosts: BOTH_HOSTS,
      samples: [{ environment: createEnvironment(host) }],
    },
    show: {
      hosts: BOTH_HOSTS,
      samples: [{ field: SAMPLE_FIELDS[host], isRestart: false, context }],
    },
    hide: { hosts: BOTH_HOSTS, samples: [{}] },
    settingsChange: { hosts: ANDROID_ONLY, samples: [{}] },
    selectionChange: {
      hosts: ANDROID_ONLY,
      samples: [{ selectionStart: 11, selectionEnd: 12 }],
    },
    textContext: { hosts: BOTH_HOSTS, samples: [{ context }] },
    touch: {
      hosts: BOTH_HOSTS,
      samples: phases.map(phase => ({ phase, pointerId: 1, x: 20.5, y: -4 })),
    },
    timer: { hosts: BOTH_HOSTS, samples: [{ timerId: 'longPress' }] },
    activate: {
      hosts: BOTH_HOSTS,
      samples: [{ nodeId: 'space', isLongPress: true }],
    },
    keyGuide: { hosts: [], samples: [] },
    speechStatus: { hosts: ANDROID_ONLY, samples: [{ status }] },
    microphonePermission: {
      hosts: ANDROID_ONLY,
      samples: [{ isGranted: true }],
    },
    speechActivity: {
      hosts: ANDROID_ONLY,
      samples: [{ sessionId, isSpeaking: true }],
    },
    speechPartial: {
      hosts: ANDROID_ONLY,
      samples: [{ sessionId, text: SAMPLE_TEXT }],
    },
    speechFinal: {
      hosts: ANDROID_ONLY,
      samples: [{ sessionId, text: SAMPLE_TEXT }],
    },
    speechError: {
      hosts: ANDROID_ONLY,
      samples: errorCodes.map(code => ({ sessionId, code })),
    },
    transcript: {
      hosts: IOS_ONLY,
      samples: [{ json: JSON.stringify({ text: SAMPLE_TEXT }) }],
    },
  };
}

/** Returns the events that `host` must be able to send. */
export function getEventSamples(host: HostName): EngineEvent[] {
  return listSamples<EngineEvent>(createEventTable(host), hosts =>
    hosts.includes(host),
  );
}
