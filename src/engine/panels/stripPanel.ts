import { drawIcon, drawRectangle } from '../drawing/displayItems';
import { insetFrame, splitRow } from '../drawing/frames';
import type { IconName } from '../drawing/icons';
import { scaleLabel } from '../layout/geometry';
import { CANDIDATE_COUNT } from '../prediction/types';
import type { Frame } from '../protocol';
import type { Action } from './actions';
import {
  createPanel,
  createTextNode,
  type Appearance,
  type Button,
  type Panel,
} from './panel';

/** Plain data: its JSON tells whether the strip has changed. */
export interface StripOptions {
  candidates: string[];
  hasEmojiButton: boolean;
  hasMicrophoneButton: boolean;
  isSecret: boolean;
}

const ICON_BUTTON_WIDTH_DP = 42;
const ICON_SIZE = 22;
const LOCK_ICON_SIZE = 16;
const CANDIDATE_SIZE = 18;
/** Words up to this length get equal slots, so that the targets rarely move. */
const SLOT_LETTER_COUNT = 8;
const DIVIDER_INSET_DP = 10;
const FACE_INSET_DP = 4;

export function createStripPanel(
  options: StripOptions,
  appearance: Appearance,
): Panel {
  const { geometry, palette, strings } = appearance;
  const { strip } = geometry;
  if (options.isSecret) {
    const style = { size: LOCK_ICON_SIZE, color: palette.secondaryText };
    return createPanel(
      [],
      palette,
      [drawIcon('lock-closed-outline', strip, style)],
      [createTextNode('privateField', strings.privateField, strip)],
    );
  }

  const iconWidth = scaleLabel(ICON_BUTTON_WIDTH_DP, geometry);
  const candidateArea = insetFrame(strip, iconWidth, 0);
  const frames = getCandidateFrames(options.candidates, candidateArea);
  const buttons = options.candidates.map((word, index) =>
    createCandidateButton(word, index, frames[index], appearance),
  );
  const dividers = buttons
    .slice(1)
    .map(({ frame }) =>
      drawRectangle(
        { ...insetFrame(frame, 0, DIVIDER_INSET_DP), width: 1 },
        0,
        palette.divider,
      ),
    );
  if (options.hasEmojiButton) {
    const frame = { ...strip, width: iconWidth };
    const action: Action = { type: 'showEmoji' };
    buttons.unshift(
      createIconButton(
        'emoji',
        strings.emoji,
        action,
        'happy-outline',
        frame,
        appearance,
      ),
    );
  }
  if (options.hasMicrophoneButton) {
    const x = candidateArea.x + candidateArea.width;
    const frame = { ...strip, x, width: iconWidth };
    const action: Action = { type: 'openVoice' };
    buttons.push(
      createIconButton(
        'mic',
        strings.voiceInput,
        action,
        'mic-outline',
        frame,
        appearance,
      ),
    );
  }
  return createPanel(buttons, palette, dividers);
}

/** A longer word gets a wider slot: its ending is often all that tells it from the others. */
function getCandidateFrames(candidates: string[], area: Frame): Frame[] {
  const weights = Array.from({ length: CANDIDATE_COUNT }, (_, index) =>
    Math.max(SLOT_LETTER_COUNT, candidates[index]?.length ?? 0),
  );
  return splitRow(area, weights);
}

function createCandidateButton(
  word: string,
  index: number,
  frame: Frame,
  { geometry }: Appearance,
): Button {
  return {
    id: `candidate:${index}`,
    label: word,
    role: 'button',
    action: { type: 'selectCandidate', word },
    longPressAction: { type: 'openRemovalDialog', word },
    frame,
    face: insetFrame(frame, 3, FACE_INSET_DP),
    style: 'flat',
    content: {
      type: 'text',
      text: word,
      size: scaleLabel(CANDIDATE_SIZE, geometry),
      isBold: index === 0,
    },
  };
}

function createIconButton(
  id: string,
  label: string,
  action: Action,
  icon: IconName,
  frame: Frame,
  { geometry }: Appearance,
): Button {
  return {
    id,
    label,
    role: 'button',
    action,
    frame,
    face: insetFrame(frame, 2, FACE_INSET_DP),
    style: 'flat',
    content: { type: 'icon', icon, size: scaleLabel(ICON_SIZE, geometry) },
  };
}
