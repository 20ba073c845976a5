import type { Page } from 'playwright-core';

import {
  createDictationUrl,
  serializeTranscript,
} from '../../../src/engine/voice/transcriptFile';
import { voiceStrings } from '../../../src/localization/voiceStrings';
import { getKey, tapKey } from '../../browser/phoneActions';
import {
  replaceScripts,
  SPEECH_STEP_INTERVAL_MS,
} from '../../fakes/fakeSpeech';
import { LANDSCAPE, type Scene } from '../scene';

const NOTICE_SEEN = {
  keyboard: { hasSeenVoiceNotice: 'true' },
  app: { hasSeenVoiceNotice: 'true' },
};
const SENTENCE = 'জহার চেদ লেকা মেনামা';
const SUCCESSFUL_SPEECH = {
  scripts: replaceScripts({ partials: [SENTENCE], final: SENTENCE }),
};
const INTERRUPTED_SPEECH = {
  scripts: replaceScripts({ partials: [SENTENCE], error: 'failed' }),
};

type SpeechSetup = NonNullable<Scene['options']>['speech'];

async function tapMic(page: Page): Promise<void> {
  await page.getByRole('textbox').click();
  await tapKey(getKey(page, 'mic'));
  await page.waitForTimeout(SPEECH_STEP_INTERVAL_MS);
}

async function openDictation(page: Page): Promise<void> {
  await page.evaluate(
    url => window.preview.device.openUrl(url),
    createDictationUrl('sat'),
  );
  await page.waitForTimeout(2 * SPEECH_STEP_INTERVAL_MS);
}

function createPanelScene(name: string, speech: SpeechSetup): Scene {
  return {
    name,
    options: { speech, storedValues: NOTICE_SEEN },
    preparePage: tapMic,
  };
}

function createDictationScene(
  name: string,
  speech: SpeechSetup,
  preparePage: Scene['preparePage'] = openDictation,
): Scene {
  return {
    name: `dictation-${name}`,
    options: { platform: 'ios', speech, storedValues: NOTICE_SEEN },
    preparePage,
  };
}

export const SCENES: Scene[] = [
  { name: 'notice', preparePage: tapMic },
  createPanelScene('listening', SUCCESSFUL_SPEECH),
  createPanelScene('offline', { isOnline: false }),
  createPanelScene('permission', { hasPermission: false }),
  createPanelScene('failed', {
    scripts: replaceScripts({ partials: [], error: 'failed' }),
  }),
  createPanelScene('failed-with-text', INTERRUPTED_SPEECH),
  createPanelScene('no-recognizer', { hasRecognizer: false }),
  createPanelScene('unsupported', { scripts: {} }),
  {
    name: 'ios-handoff',
    options: { platform: 'ios' },
    async preparePage(page) {
      // As without Full Access, the app does not open.
      await page.evaluate('window.preview.device.openUrl = () => {}');
      await tapMic(page);
    },
  },
  {
    name: 'ios-transcript',
    options: { platform: 'ios' },
    async preparePage(page) {
      const json = serializeTranscript(SENTENCE, 'sat', Date.now());
      await page.evaluate(
        value => window.preview.device.transcriptJson.setValue(value),
        json,
      );
      await page.getByRole('textbox').click();
    },
  },
  {
    name: 'dictation-notice',
    options: { platform: 'ios' },
    preparePage: openDictation,
  },
  createDictationScene('listening', SUCCESSFUL_SPEECH),
  createDictationScene('done', SUCCESSFUL_SPEECH, async (page, uiLanguage) => {
    await openDictation(page);
    await page
      .getByRole('button', { name: voiceStrings[uiLanguage].actions.stop })
      .click();
    await page.waitForTimeout(SPEECH_STEP_INTERVAL_MS);
  }),
  createDictationScene('offline', { isOnline: false }),
  createDictationScene('permission', { hasPermission: false }),
  createDictationScene('failed-with-text', INTERRUPTED_SPEECH),
  {
    name: 'dictation-landscape',
    options: {
      ...LANDSCAPE,
      platform: 'ios',
      speech: INTERRUPTED_SPEECH,
      storedValues: NOTICE_SEEN,
    },
    preparePage: openDictation,
  },
  {
    name: 'landscape-notice',
    options: LANDSCAPE,
    preparePage: tapMic,
  },
  {
    name: 'landscape-listening',
    options: {
      ...LANDSCAPE,
      speech: SUCCESSFUL_SPEECH,
      storedValues: NOTICE_SEEN,
    },
    preparePage: tapMic,
  },
];
