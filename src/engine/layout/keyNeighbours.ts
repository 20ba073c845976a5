import { createFrame, getCenter } from '../drawing/frames';
import { startsWithLetter } from '../editing/textUnits';
import type { KeyNeighbours } from '../prediction/types';
import type { Settings } from '../settings';
import { positionKeys, ROW_WIDTH_UNITS } from './keyFrames';
import { getLayoutRows, type InputLanguage } from './layouts';

const KEY_SIZE = 100;
/** Between centres. It includes staggered keys and excludes the diagonals of a grid. */
const MAX_NEIGHBOUR_DISTANCE = 1.3 * KEY_SIZE;

const neighboursByLayout = new Map<string, KeyNeighbours>();

export function getKeyNeighbours(
  language: InputLanguage,
  arrangement: Settings['olChikiArrangement'],
): KeyNeighbours {
  const cacheKey = language + arrangement;
  const neighbours =
    neighboursByLayout.get(cacheKey) ??
    findKeyNeighbours(language, arrangement);
  neighboursByLayout.set(cacheKey, neighbours);
  return neighbours;
}

function findKeyNeighbours(
  language: InputLanguage,
  arrangement: Settings['olChikiArrangement'],
): KeyNeighbours {
  const rows = getLayoutRows({
    language,
    arrangement,
    page: 'letters',
    fieldKind: 'text',
    needsNextKeyboardKey: false,
  });
  const area = createFrame(
    0,
    0,
    ROW_WIDTH_UNITS * KEY_SIZE,
    rows.length * KEY_SIZE,
  );
  const letters = positionKeys(rows, {
    keys: area,
    keysTouchArea: area,
    keyInset: { x: 0, y: 0 },
  }).flatMap(({ key, face }) =>
    key.type === 'character' && startsWithLetter(key.text)
      ? [{ text: key.text, ...getCenter(face) }]
      : [],
  );

  const neighbours = new Map<string, string>();
  for (const letter of letters) {
    let nearbyLetters = '';
    for (const other of letters) {
      const distance = Math.hypot(other.x - letter.x, other.y - letter.y);
      if (other !== letter && distance <= MAX_NEIGHBOUR_DISTANCE) {
        nearbyLetters += other.text;
      }
    }
    neighbours.set(letter.text, nearbyLetters);
  }
  return neighbours;
}
