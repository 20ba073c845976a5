import { preventBreakBeforeMucaad } from '../../localization/lineBreaks';
import { drawIcon, drawRectangle, drawText } from '../drawing/displayItems';
import { createFrame, insetFrame } from '../drawing/frames';
import type { Palette } from '../drawing/palette';
import {
  createPanel,
  createTextNode,
  type Appearance,
  type Button,
  type Panel,
} from '../panels/panel';
import type { DisplayItem, Frame } from '../protocol';
import type { VoiceLanguage } from '../settings';
import { createControlButtons, createLanguageChips } from './voiceButtons';
import type { VoiceView } from './voiceView';

const MAX_CONTENT_WIDTH_DP = 560;
const PADDING_DP = 6;
const TEXT_PADDING_DP = 10;
const CHIP_ROW_HEIGHT_DP = 48;
const CONTROL_ROW_SHARE = 0.33;
const ICON_SIZE = 28;
const ICON_ROW_HEIGHT_DP = 40;
const LINE_HEIGHT_RATIO = 1.4;
const MAX_AVERAGE_ADVANCE_EM = 0.6;
/** A shorter text area leaves out the icon and shrinks the transcript. */
const MIN_FULL_TEXT_HEIGHT_DP = 104;
const LISTENING_RING_ALPHA = '2E';

/** Splits `frame` into a top part of `topHeight` and the rest. */
function splitFrame(
  { x, y, width, height }: Frame,
  topHeight: number,
): [Frame, Frame] {
  return [
    createFrame(x, y, width, topHeight),
    createFrame(x, y + topHeight, width, height - topHeight),
  ];
}

/** Returns the lines that `text` is expected to need. The engine cannot measure text. */
function estimateLineCount(text: string, size: number, width: number): number {
  return Math.ceil((text.length * size * MAX_AVERAGE_ADVANCE_EM) / width);
}

function drawParagraph(
  text: string,
  frame: Frame,
  size: number,
  color: string,
): DisplayItem {
  const maxLineCount = Math.max(
    1,
    Math.round(frame.height / (size * LINE_HEIGHT_RATIO)),
  );
  return drawText(preventBreakBeforeMucaad(text), frame, {
    size,
    color,
    maxLineCount,
  });
}

/** Centres the transcript or the icon, with the message below it, as one group. */
function drawStatus(
  { icon, transcript, message }: VoiceView,
  area: Frame,
  palette: Palette,
): DisplayItem[] {
  const isTall = area.height >= MIN_FULL_TEXT_HEIGHT_DP;
  const transcriptSize = isTall ? 20 : 16;
  const messageSize = transcript === '' ? 15 : 13;
  const getHeight = (text: string, size: number): number =>
    estimateLineCount(text, size, area.width) * size * LINE_HEIGHT_RATIO;
  const messageHeight = Math.min(getHeight(message, messageSize), area.height);
  const hasIcon = icon !== null && isTall && transcript === '';
  const topHeight = Math.min(
    hasIcon ? ICON_ROW_HEIGHT_DP : getHeight(transcript, transcriptSize),
    area.height - messageHeight,
  );
  const group = insetFrame(
    area,
    0,
    (area.height - topHeight - messageHeight) / 2,
  );
  const [topFrame, messageFrame] = splitFrame(group, topHeight);

  if (transcript !== '') {
    return [
      drawParagraph(transcript, topFrame, transcriptSize, palette.text),
      drawParagraph(message, messageFrame, messageSize, palette.secondaryText),
    ];
  }
  const messageItem = drawParagraph(
    message,
    messageFrame,
    messageSize,
    palette.text,
  );
  return hasIcon
    ? [
        drawIcon(icon, topFrame, {
          size: ICON_SIZE,
          color: palette.secondaryText,
        }),
        messageItem,
      ]
    : [messageItem];
}

/** The listening indicator: two translucent rings around the stop button. */
function drawListeningRings(
  { frame, face }: Button,
  palette: Palette,
): DisplayItem[] {
  const color = palette.buttons.accent.fill + LISTENING_RING_ALPHA;
  const innerRing = insetFrame(
    frame,
    Math.round((frame.width - face.width) / 4),
  );
  return [frame, innerRing].map(ring =>
    drawRectangle(ring, ring.width / 2, color),
  );
}

/** Lays out the language chips, the status and the controls over the whole keyboard. */
export function createVoicePanel(
  view: VoiceView,
  language: VoiceLanguage,
  needsNextKeyboardKey: boolean,
  appearance: Appearance,
): Panel {
  const { geometry, palette } = appearance;
  const { x, width } = geometry.keysTouchArea;
  const sideInset = Math.max(PADDING_DP, (width - MAX_CONTENT_WIDTH_DP) / 2);
  const content = createFrame(
    x + sideInset,
    0,
    width - 2 * sideInset,
    geometry.bounds.height - PADDING_DP,
  );
  const [chipRow, body] = splitFrame(content, CHIP_ROW_HEIGHT_DP);
  const [textRow, controlRow] = splitFrame(
    body,
    body.height - content.height * CONTROL_ROW_SHARE,
  );
  const textArea = insetFrame(textRow, TEXT_PADDING_DP, 0);

  const controls = createControlButtons(
    controlRow,
    view.actions,
    needsNextKeyboardKey,
    appearance,
  );
  const stopButton = controls.find(({ id }) => id === 'voice:stop');
  return createPanel(
    [...createLanguageChips(chipRow, language, appearance), ...controls],
    palette,
    [
      ...drawStatus(view, textArea, palette),
      ...(stopButton ? drawListeningRings(stopButton, palette) : []),
    ],
    [
      createTextNode(
        'voice:status',
        `${view.transcript} ${view.message}`.trim(),
        textArea,
      ),
    ],
  );
}
