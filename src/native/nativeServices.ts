import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, AppState, Keyboard, Platform } from 'react-native';
import Share from 'react-native-share';

import type { PlatformServices } from '../services/platform';
import { createDictationService } from './dictationService';
import { mirrorToAppGroup } from './mirroredStore';
import { createMmkvStore } from './mmkvStore';
import NativeAppGroup from './NativeAppGroup';
import NativeAudio from './NativeAudio';
import NativeInputMethod from './NativeInputMethod';
import NativeSpeech from './NativeSpeech';
import { createUnsubscribe } from './subscriptions';

export function createNativeServices(): PlatformServices {
  const isIos = Platform.OS === 'ios';
  return {
    platform: isIos ? 'ios' : 'android',
    stores: {
      app: createMmkvStore('app', 'single-process'),
      notes: createMmkvStore('notes', 'single-process'),
      notesBackup: createMmkvStore('notes-backup', 'single-process'),
      // The Android keyboard opens this store from its own process.
      settings: NativeAppGroup
        ? mirrorToAppGroup(
            createMmkvStore('settings', 'single-process'),
            NativeAppGroup,
          )
        : createMmkvStore('settings', 'multi-process'),
    },
    eraseLearningStore: isIos
      ? null
      : createMmkvStore('learning', 'multi-process').erase,
    inputMethod: {
      getStatus: () => NativeInputMethod.getStatus(),
      subscribe: listener =>
        createUnsubscribe(NativeInputMethod.onStatusChange(listener)),
      openSystemSettings: () => NativeInputMethod.openSystemSettings(),
      showPicker: () => NativeInputMethod.showPicker(),
    },
    appearance: {
      // While a theme is forced this reports that theme; a change event follows its removal.
      isDeviceDark: () => Appearance.getColorScheme() === 'dark',
      subscribe: listener =>
        createUnsubscribe(Appearance.addChangeListener(listener)),
      applyTheme: theme =>
        Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
    },
    lifecycle: {
      subscribe: listener =>
        createUnsubscribe(
          AppState.addEventListener('change', state =>
            listener(state === 'active'),
          ),
        ),
    },
    systemKeyboard: {
      // Android sends no `will` events.
      subscribe: listener =>
        createUnsubscribe(
          Keyboard.addListener(
            isIos ? 'keyboardWillShow' : 'keyboardDidShow',
            () => listener(true),
          ),
          Keyboard.addListener(
            isIos ? 'keyboardWillHide' : 'keyboardDidHide',
            () => listener(false),
          ),
        ),
    },
    clipboard: { copyText: text => Clipboard.setString(text) },
    share: {
      async shareText(message) {
        await Share.open({ message, type: 'text/plain', failOnCancel: false });
      },
    },
    audio: {
      playClip: clipName => NativeAudio.playClip(clipName),
      stop: () => NativeAudio.stop(),
    },
    dictation:
      NativeSpeech && NativeAppGroup
        ? createDictationService(NativeSpeech, NativeAppGroup)
        : null,
  };
}
