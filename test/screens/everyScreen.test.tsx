import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/tokens';
import { getContrastRatio } from '../support/contrast';
import {
  findVisibleElements,
  openScreenState,
  SCREEN_STATE_NAMES,
} from '../support/screenStates';

const MIN_CONTRAST_RATIO = 4.5;
/** The base letter before a mark is faded on purpose: it is not what the text says. */
const FADED_COLORS = [LIGHT_COLORS.controlTrack, DARK_COLORS.controlTrack];

function isControl({ type, props }) {
  return type === 'TextInput' || props.onClick || props.onAccessibilityAction;
}

/** Returns the value of a style property on the element or its nearest ancestor that sets it. */
function findStyleValue(element, property) {
  const value =
    typeof element.type === 'string' &&
    StyleSheet.flatten(element.props.style)?.[property];
  return value && value !== 'transparent'
    ? value
    : findStyleValue(element.parent, property);
}

function findLowContrastPairs() {
  return findVisibleElements(({ type }) => /^Text/.test(type))
    .map(text => [
      findStyleValue(text, 'color'),
      findStyleValue(text, 'backgroundColor'),
    ])
    .filter(
      ([color, background]) =>
        !FADED_COLORS.includes(color) &&
        !(getContrastRatio(color, background) >= MIN_CONTRAST_RATIO),
    );
}

function findStrayTexts() {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({ children }) =>
    children.filter(child => typeof child === 'string'),
  );
}

/** Renders the state once for all of its tests, since rendering is the slow part. */
async function inspectScreenState(stateName) {
  jest.useFakeTimers();
  const device = await openScreenState(stateName);
  const controls = findVisibleElements(isControl).map(({ type, props }) => ({
    role: type === 'TextInput' ? 'textbox' : props.role,
    label: props.accessibilityLabel ?? props['aria-label'],
  }));
  const lightPairs = findLowContrastPairs();
  act(() => device.isDeviceDark.setValue(true));
  return {
    controls,
    lowContrastPairs: [...lightPairs, ...findLowContrastPairs()],
    strayTexts: findStrayTexts(),
  };
}

describe.each(SCREEN_STATE_NAMES)('%s', stateName => {
  let report;
  beforeAll(async () => {
    report = await inspectScreenState(stateName);
  });

  it('gives every control a role and a label', () => {
    expect(report.controls).not.toEqual([]);
    expect(
      report.controls.filter(({ role, label }) => !role || !label),
    ).toEqual([]);
  });

  it('has a text contrast of 4.5:1 in both themes', () => {
    expect(report.lowContrastPairs).toEqual([]);
  });

  // A browser draws such text, but a phone drops it and reports an error.
  it('has no text outside a Text element', () => {
    expect(report.strayTexts).toEqual([]);
  });
});
