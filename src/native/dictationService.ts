import { Linking } from 'react-native';

import type { SpeechErrorCode } from '../engine/protocol';
import type { DictationService } from '../services/platform';
import type { Spec as AppGroupModule } from './NativeAppGroup';
import type { Spec as SpeechModule } from './NativeSpeech';
import { createUnsubscribe } from './subscriptions';

export function createDictationService(
  speech: SpeechModule,
  appGroup: AppGroupModule,
): DictationService {
  // The launch URL never changes, so a later subscriber would start a recording again.
  let wasLaunchUrlRead = false;
  return {
    speech: {
      getStatus: () => speech.getStatus(),
      requestPermission: () => speech.requestPermission(),
      start: languageTag => speech.start(languageTag),
      stop: () => speech.stop(),
      cancel: () => speech.cancel(),
      subscribe: listener =>
        createUnsubscribe(
          speech.onPartial(listener.partial),
          speech.onFinal(listener.final),
          speech.onError(code => listener.error(code as SpeechErrorCode)),
        ),
    },
    subscribeToUrls(listener) {
      if (!wasLaunchUrlRead) {
        wasLaunchUrlRead = true;
        Linking.getInitialURL().then(url => url && listener(url));
      }
      return createUnsubscribe(
        Linking.addEventListener('url', ({ url }) => listener(url)),
      );
    },
    writeTranscript: json => appGroup.writeTranscript(json),
    deleteTranscript: () => appGroup.deleteTranscript(),
  };
}
