import {
  MIN_TEXT_SCALE,
  type DisplayItem,
  type FontName,
} from '../../src/engine/protocol';
import type { KeyboardDisplay } from '../../src/hooks/useKeyboardEngine';
import { FONT_FAMILIES } from '../../src/styles/tokens';

const context = document.createElement('canvas').getContext('2d')!;

function getCssFont(font: FontName, size: number): string {
  return font === 'system' || font === 'systemBold'
    ? `${
        font === 'systemBold' ? 'bold' : ''
      } ${size}px -apple-system, "Segoe UI", Roboto, Arial, sans-serif`
    : `${size}px "${FONT_FAMILIES[font]}"`;
}

function fitItem(item: DisplayItem): DisplayItem {
  if (item.type !== 'text' || item.maxLineCount > 1) {
    return item;
  }
  context.font = getCssFont(item.font, item.size);
  const scale = item.width / (context.measureText(item.text).width + 1);
  return scale < 1
    ? { ...item, size: item.size * Math.max(scale, MIN_TEXT_SCALE) }
    : item;
}

/** Shrinks wide labels as the native hosts do. A browser has no `adjustsFontSizeToFit`. */
export function fitText(display: KeyboardDisplay): KeyboardDisplay {
  const { keys, strip, overlay } = display.layers;
  return {
    ...display,
    layers: {
      keys: { ...keys, items: keys.items.map(fitItem) },
      strip: { ...strip, items: strip.items.map(fitItem) },
      overlay: { ...overlay, items: overlay.items.map(fitItem) },
    },
  };
}
