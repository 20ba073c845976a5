import { render, screen } from '@testing-library/react-native';

import { TouchLayer } from '../../../src/components/keyboard/TouchLayer';

const TOUCH_DOWN = { pageX: 50, pageY: 520, locationX: 50, locationY: 20 };

function renderLayer() {
  const sendEvent = jest.fn();
  render(<TouchLayer sendEvent={sendEvent} />);
  const { props } = screen.getByTestId('keyboard-touch-layer', {
    includeHiddenElements: true,
  });
  return { props, sendEvent };
}

it('keeps positions relative to the keyboard when a finger slides onto another view', () => {
  const { props, sendEvent } = renderLayer();
  props.onResponderGrant({ nativeEvent: TOUCH_DOWN });
  const touch = { ...TOUCH_DOWN, identifier: 0, pageY: 490, locationY: 130 };
  props.onResponderMove({ nativeEvent: { changedTouches: [touch] } });
  expect(sendEvent).toHaveBeenCalledWith(
    expect.objectContaining({ x: 50, y: -10 }),
  );
});

it('blocks the native responder, so that a scroll view cannot take the touch', () => {
  const { props } = renderLayer();
  expect(props.onResponderGrant({ nativeEvent: TOUCH_DOWN })).toBe(true);
});
