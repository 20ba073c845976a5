import { TONES } from '../../src/components/tones';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/tokens';
import { getContrastRatio } from '../support/contrast';

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(Object.entries(TONES))(
    'has a contrast of 4.5:1 in the %s tone',
    (_name, { foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  // A grey tile has no hue to set it apart.
  it.each(['background', 'surface'])('shows a muted tile on the %s', name => {
    expect(
      getContrastRatio(colors[TONES.muted.background], colors[name]),
    ).toBeGreaterThan(1.1);
  });
});
