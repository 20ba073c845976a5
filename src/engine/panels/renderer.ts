import { isRecentCategory } from '../emoji/emojiNavigation';
import { createEmojiPanel, createEmojiStrip } from '../emoji/emojiPanel';
import type { LayerName } from '../protocol';
import { getLayoutOptions, type KeyboardState } from '../state/keyboardState';
import { getCandidates } from '../typing/candidates';
import { isVoiceAvailable } from '../typing/dictation';
import { createKeysPanel, type KeyOptions } from './keyButtons';
import { createOverlayPanel } from './overlayPanel';
import { EMPTY_PANEL, type Appearance, type Button, type Panel } from './panel';
import type { Popup } from './popups';
import { createStripPanel, type StripOptions } from './stripPanel';

/** More than the pages and shift states that one field uses. */
const MAX_CACHED_PANEL_COUNT = 16;

/** Builds the panels for the current state, and draws the layers that changed. */
export interface Renderer {
  getKeysPanel(): Panel;
  /** Returns the strip as the user sees it. */
  getDrawnStrip(): Panel;
  drawChangedLayers(): void;
  /** Makes the next draw send the size and every layer. */
  invalidateLayers(): void;
}

export function createRenderer(state: KeyboardState): Renderer {
  const panelCache = new Map<string, Panel>();
  let cachedAppearance = state.appearance;
  let drawnAppearance: Appearance | null = null;
  let drawnPanels: Partial<Record<LayerName, Panel>> = {};
  let drawnStripKey: string | null = null;
  let drawnPopup: Popup | null = null;
  let drawnPressedButton: Button | null = null;

  function getCachedPanel(cacheKey: string, createPanel: () => Panel): Panel {
    if (cachedAppearance !== state.appearance) {
      cachedAppearance = state.appearance;
      panelCache.clear();
    }
    let panel = panelCache.get(cacheKey);
    if (!panel) {
      if (panelCache.size >= MAX_CACHED_PANEL_COUNT) {
        panelCache.clear();
      }
      panel = createPanel();
      panelCache.set(cacheKey, panel);
    }
    return panel;
  }

  function getKeysPanel(): Panel {
    const { emojiView, appearance, voice } = state;
    if (voice?.isOpen()) {
      return (state.voicePanel ??= voice.createPanel(
        appearance,
        state.environment.needsNextKeyboardKey,
      ));
    }
    const options = getKeyOptions(state);
    if (!emojiView) {
      return getCachedPanel(JSON.stringify(options), () =>
        createKeysPanel(options, appearance),
      );
    }
    const { skinTone } = state.preferences.values;
    const { categoryIndex, pageIndex, emoji } = emojiView;
    const recentEmoji = isRecentCategory(emojiView) ? emoji : null;
    return getCachedPanel(
      JSON.stringify([
        options,
        categoryIndex,
        pageIndex,
        recentEmoji,
        skinTone,
      ]),
      () => createEmojiPanel(emojiView, skinTone, options, appearance),
    );
  }

  function drawLayer(layer: LayerName, panel: Panel): void {
    if (drawnPanels[layer] !== panel) {
      drawnPanels[layer] = panel;
      const { items, nodes } = panel;
      state.output.emit({ type: 'draw', layer, items, nodes });
    }
  }

  function drawStrip(): void {
    const { emojiView, appearance } = state;
    if (state.voice?.isOpen()) {
      drawStripIfChanged('voice', () => EMPTY_PANEL);
    } else if (emojiView) {
      drawStripIfChanged(`emoji:${emojiView.categoryIndex}`, () =>
        createEmojiStrip(emojiView, appearance),
      );
    } else {
      const options = getStripOptions(state);
      drawStripIfChanged(JSON.stringify(options), () =>
        createStripPanel(options, appearance),
      );
    }
  }

  function drawStripIfChanged(
    stripKey: string,
    createPanel: () => Panel,
  ): void {
    if (stripKey !== drawnStripKey) {
      drawnStripKey = stripKey;
      drawLayer('strip', createPanel());
    }
  }

  function drawOverlay(): void {
    const { popup, field, appearance } = state;
    const pressedButton = state.touch?.button ?? null;
    if (
      drawnPanels.overlay &&
      popup === drawnPopup &&
      pressedButton === drawnPressedButton
    ) {
      return;
    }
    drawnPopup = popup;
    drawnPressedButton = pressedButton;
    const hasPreview = !field.isSecret && state.page !== 'pad';
    drawLayer(
      'overlay',
      createOverlayPanel(popup, pressedButton, hasPreview, appearance),
    );
  }

  return {
    getKeysPanel,
    getDrawnStrip: () => drawnPanels.strip ?? EMPTY_PANEL,
    drawChangedLayers() {
      if (drawnAppearance !== state.appearance) {
        drawnAppearance = state.appearance;
        drawnPanels = {};
        drawnStripKey = null;
        const { geometry, palette } = state.appearance;
        state.output.emit({
          type: 'resize',
          height: geometry.bounds.height,
          backgroundColor: palette.background,
          isDark: palette.isDark,
        });
      }
      drawLayer('keys', getKeysPanel());
      drawStrip();
      drawOverlay();
    },
    invalidateLayers() {
      drawnAppearance = null;
    },
  };
}

function getKeyOptions(state: KeyboardState): KeyOptions {
  const hasShiftKey =
    state.language !== 'olchiki' &&
    state.page === 'letters' &&
    !state.emojiView;
  return Object.assign(getLayoutOptions(state), {
    shift: hasShiftKey ? state.shift : 'off',
    enterKey: state.field.enterKey,
    guide: state.guide,
  });
}

function getStripOptions(state: KeyboardState): StripOptions {
  const { field } = state;
  return {
    candidates: getCandidates(state),
    hasEmojiButton: state.page !== 'pad' && !state.guide,
    hasMicrophoneButton: isVoiceAvailable(state),
    isSecret: field.isSecret,
  };
}
