import { drawButton, drawContent } from '../drawing/drawButton';
import { EMPTY_PANEL, type Appearance, type Button, type Panel } from './panel';
import { drawCard, positionAbove, type Popup } from './popups';

const PREVIEW_EXTRA_WIDTH_DP = 22;
const PREVIEW_LABEL_SCALE = 1.35;

/** The open popup, the pressed button, and the enlarged label above a pressed key. */
export function createOverlayPanel(
  popup: Popup | null,
  pressedButton: Button | null,
  hasPreview: boolean,
  { geometry, palette }: Appearance,
): Panel {
  if (!pressedButton) {
    return popup?.panel ?? EMPTY_PANEL;
  }
  if (popup) {
    const style = popup.defaultButton ? 'accent' : 'pressed';
    const highlight = drawButton(pressedButton, palette, style);
    return { ...popup.panel, items: popup.panel.items.concat(highlight) };
  }
  const items = drawButton(pressedButton, palette, 'pressed');
  const { action, content, face } = pressedButton;
  if (hasPreview && action?.type === 'typeText') {
    const card = positionAbove(
      face,
      face.width + PREVIEW_EXTRA_WIDTH_DP,
      geometry.strip.height,
      geometry.bounds,
    );
    const size = Math.round(content.size * PREVIEW_LABEL_SCALE);
    const label = { ...content, size, hint: undefined };
    // The popup colour would merge with the keys behind the preview.
    const colors = palette.buttons.pressed;
    items.push(
      ...drawCard(card, palette, colors.fill ?? undefined),
      ...drawContent(label, card, colors),
    );
  }
  return { buttons: [], items, nodes: [] };
}
