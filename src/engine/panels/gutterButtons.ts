import { centerFrame, getGridCell } from '../drawing/frames';
import type { IconName } from '../drawing/icons';
import type { Settings } from '../settings';
import type { Appearance, Button } from './panel';

const BUTTON_SIZE_DP = 38;
const TOUCH_HEIGHT_DP = 48;
const ICON_SIZE = 20;

/** The buttons beside a one-handed keyboard; none at full width. */
export function createGutterButtons({
  geometry,
  strings,
}: Appearance): Button[] {
  const { gutter } = geometry;
  if (!gutter) {
    return [];
  }
  const choices: [Settings['oneHandedMode'], IconName, string][] = [
    ['off', 'expand-outline', strings.fullWidth],
    gutter.x === 0
      ? ['left', 'chevron-back', strings.moveLeft]
      : ['right', 'chevron-forward', strings.moveRight],
  ];
  return choices.map(([mode, icon, label], index) => {
    const cell = getGridCell(gutter, index, 1, choices.length);
    return {
      id: `oneHanded:${mode}`,
      label,
      role: 'button',
      action: { type: 'setOneHandedMode', mode },
      // A small target, so that a touch that misses an outer key moves nothing.
      frame: centerFrame(cell, BUTTON_SIZE_DP, TOUCH_HEIGHT_DP),
      face: centerFrame(cell, BUTTON_SIZE_DP, BUTTON_SIZE_DP),
      radius: BUTTON_SIZE_DP / 2,
      style: 'function',
      content: { type: 'icon', icon, size: ICON_SIZE },
    };
  });
}
