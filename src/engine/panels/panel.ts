import type { KeyboardStrings } from '../../localization/keyboardStrings';
import { drawButton } from '../drawing/drawButton';
import { containsPoint, type Point } from '../drawing/frames';
import type { IconName } from '../drawing/icons';
import type { ButtonStyle, Palette } from '../drawing/palette';
import type { Geometry } from '../layout/geometry';
import type { AccessibilityNode, DisplayItem, Frame } from '../protocol';
import type { UiLanguage } from '../settings';
import type { Action } from './actions';

/** Everything that a panel's look depends on, apart from its own state. */
export interface Appearance {
  geometry: Geometry;
  palette: Palette;
  uiLanguage: UiLanguage;
  strings: KeyboardStrings;
}

export type ButtonContent =
  | { type: 'icon'; icon: IconName; size: number }
  | {
      type: 'text';
      text: string;
      size: number;
      isBold?: boolean;
      isSecondary?: boolean;
      /** The first long-press variant, drawn in the corner. */
      hint?: string;
    }
  | { type: 'mark'; baseLetter: string; mark: string; size: number }
  | {
      type: 'menuItem';
      symbol: { icon: IconName } | { text: string };
      text: string;
      size: number;
    };

export interface Button {
  /** The id of the accessibility node. */
  id: string;
  /** The spoken name. */
  label: string;
  role: Exclude<AccessibilityNode['role'], 'text'>;
  /** Null disables the button. */
  action: Action | null;
  longPressAction?: Action;
  /** The touch target. */
  frame: Frame;
  /** The drawn shape, inside `frame`. */
  face: Frame;
  /** The default is the radius of a key. */
  radius?: number;
  style: ButtonStyle;
  content: ButtonContent;
  isSelected?: boolean;
}

/** The contents of one layer. */
export interface Panel {
  buttons: Button[];
  items: DisplayItem[];
  nodes: AccessibilityNode[];
}

export const EMPTY_PANEL: Panel = { buttons: [], items: [], nodes: [] };

/** Draws `buttons` over `backgroundItems`. `textNodes` are read before the buttons. */
export function createPanel(
  buttons: Button[],
  palette: Palette,
  backgroundItems: DisplayItem[] = [],
  textNodes: AccessibilityNode[] = [],
): Panel {
  return {
    buttons,
    items: backgroundItems.concat(
      ...buttons.map(button => drawButton(button, palette)),
    ),
    nodes: textNodes.concat(buttons.map(createButtonNode)),
  };
}

/** Describes static text to a screen reader. */
export function createTextNode(
  id: string,
  label: string,
  frame: Frame,
): AccessibilityNode {
  return {
    ...frame,
    id,
    label,
    role: 'text',
    isSelected: false,
    hasLongPress: false,
  };
}

function createButtonNode(button: Button): AccessibilityNode {
  const { x, y, width, height } = button.frame;
  return {
    x,
    y,
    width,
    height,
    id: button.id,
    label: button.label,
    role: button.action ? button.role : 'text',
    isSelected: button.isSelected ?? false,
    hasLongPress: button.longPressAction !== undefined,
  };
}

/** Returns the enabled button at `point`, or null. */
export function findButtonAt(panel: Panel, point: Point): Button | null {
  const button = panel.buttons.find(({ frame }) => containsPoint(frame, point));
  return button?.action ? button : null;
}
