import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { App } from '../../src/App';

const START_TIME = new Date(2026, 5, 10, 9, 40);
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, bottom: 12, left: 0, right: 0 },
};

// Every test that renders the app gets a new fake clock at a fixed time. No result
// then depends on the machine's speed, and no timer of the app outlives its test.
beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

/** Starts the app on `device`. Passing the same device again is a restart with its stores. */
export async function renderApp(device = createFakeDevice()) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={{ ...device.services }} />
    </SafeAreaProvider>,
  );
  await act(async () => {});
  return device;
}

export async function openTab(name) {
  await act(async () => fireEvent.press(screen.getByRole('tab', { name })));
}

export async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Touches the centre of the in-app keyboard's key with the engine's id `nodeId`. */
export function tapKey(nodeId) {
  const { left, top, width, height } = screen.getByTestId(`key:${nodeId}`).props
    .style;
  const touch = {
    identifier: 0,
    pageX: left + width / 2,
    pageY: top + height / 2,
  };
  const touchLayer = screen.getByTestId('keyboard-touch-layer', {
    includeHiddenElements: true,
  });
  const event = { nativeEvent: { changedTouches: [touch] } };
  act(() => touchLayer.props.onResponderStart(event));
  act(() => touchLayer.props.onResponderEnd(event));
}
