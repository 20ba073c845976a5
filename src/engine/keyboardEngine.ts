import { VERIFY_TEXT_TIMER } from './editing/textMirror';
import { createFaultTolerantHost } from './faultTolerantHost';
import { createFieldClassifier } from './fields/fieldClassifier';
import { createRenderer } from './panels/renderer';
import type {
  EngineEvent,
  EngineHost,
  Environment,
  KeyboardEngine,
} from './protocol';
import { createCommandOutput, type CommandOutput } from './state/commandOutput';
import { createKeyboardState, type KeyboardState } from './state/keyboardState';
import {
  applyEnvironment,
  applyKeyGuide,
  handleExternalEdit,
  hideKeyboard,
  loadSettings,
  showKeyboard,
} from './state/lifecycle';
import {
  handleActivation,
  handleHoldTimer,
  handleTouch,
  HOLD_TIMER,
} from './touch/touchHandler';
import {
  deferFirstCandidates,
  FIRST_CANDIDATES_TIMER,
} from './typing/candidates';
import {
  connectVoiceInput,
  isVoiceAvailable,
  updateVoice,
} from './typing/dictation';
import {
  finalizeLastEdit,
  handleSaveTimer,
  SAVE_TIMER,
} from './typing/learning';

type EventHandler = (event: EngineEvent, timeMs: number) => void;

/** The events that mean nothing while the keyboard is hidden. */
type InputEvent = Exclude<
  EngineEvent,
  { type: 'environment' | 'show' | 'hide' | 'settingsChange' | 'keyGuide' }
>;

export function createKeyboardEngine(host: EngineHost): KeyboardEngine {
  const output = createCommandOutput();
  /** Null until the first event, the environment, says whether storage may be opened. */
  let dispatchEvent: EventHandler | null = null;

  return {
    handleEvent(event, timeMs) {
      if (dispatchEvent) {
        dispatchEvent(event, timeMs);
      } else if (event.type === 'environment') {
        dispatchEvent = createEventHandler(
          createFaultTolerantHost(host),
          event.environment,
          output,
        );
      }
      return output.takeCommands();
    },
  };
}

function createEventHandler(
  host: EngineHost,
  environment: Environment,
  output: CommandOutput,
): EventHandler {
  const state = createKeyboardState(host, environment, output);
  state.voice = connectVoiceInput(state, host);
  const renderer = createRenderer(state);
  const classifyField = createFieldClassifier();
  const settingsStore = environment.isStorageAvailable
    ? host.openStore('settings')
    : null;
  let isFirstShow = true;

  function handleEvent(event: EngineEvent): void {
    switch (event.type) {
      case 'environment':
        return applyEnvironment(state, event.environment);
      case 'show':
        showKeyboard(state, classifyField(event), event);
        loadSettings(state, settingsStore);
        if (isFirstShow) {
          isFirstShow = false;
          deferFirstCandidates(state);
        }
        return renderer.invalidateLayers();
      case 'hide':
        return hideKeyboard(state);
      case 'settingsChange':
        // The change may be "Clear learned words", which must include a pending conversion.
        finalizeLastEdit(state);
        state.suggestions?.predictor.startField();
        return loadSettings(state, settingsStore);
      case 'keyGuide':
        return applyKeyGuide(state, event);
      default:
        if (state.isVisible) {
          handleInputEvent(event);
        }
    }
  }

  function handleInputEvent(event: InputEvent): void {
    switch (event.type) {
      case 'touch':
        output.cancelTimer(FIRST_CANDIDATES_TIMER);
        return handleTouch(state, renderer, event);
      case 'activate':
        return handleActivation(state, renderer, event);
      case 'timer':
        return handleTimer(state, event.timerId);
      case 'selectionChange':
      case 'textContext':
        return handleTextReport(state, event);
      default:
        if (isVoiceAvailable(state)) {
          updateVoice(state, voice => voice.handleEvent(event, state.timeMs));
        }
    }
  }

  return (event, timeMs) => {
    state.timeMs = timeMs;
    handleEvent(event);
    if (state.isVisible) {
      renderer.drawChangedLayers();
    }
  };
}

function handleTimer(state: KeyboardState, timerId: string): void {
  if (!state.output.completeTimer(timerId)) {
    return;
  }
  switch (timerId) {
    case FIRST_CANDIDATES_TIMER:
      // The draw after this event adds the candidates.
      return;
    case HOLD_TIMER:
      return handleHoldTimer(state);
    case SAVE_TIMER:
      return handleSaveTimer(state);
    case VERIFY_TEXT_TIMER:
      return state.mirror.verifyText();
    default:
      return updateVoice(state, voice => voice.handleTimer(timerId));
  }
}

function handleTextReport(
  state: KeyboardState,
  event: Extract<EngineEvent, { type: 'selectionChange' | 'textContext' }>,
): void {
  const { mirror, timeMs } = state;
  // What a terminal reports is its screen, not an editable text.
  if (state.field.kind === 'terminal') {
    return;
  }
  if (event.type === 'selectionChange') {
    mirror.handleSelectionChange(
      event.selectionStart,
      event.selectionEnd,
      timeMs,
    );
  } else if (mirror.handleTextContext(event.context, timeMs)) {
    handleExternalEdit(state);
  }
}
