import { LANDSCAPE, SELECTED_STATUS, type Scene } from '../scene';

const ENABLED_STATUS = { isEnabled: true, isSelected: false };

export const SCENES: Scene[] = [
  { name: 'not-enabled' },
  { name: 'enabled', options: { inputMethodStatus: ENABLED_STATUS } },
  { name: 'ready', options: { inputMethodStatus: SELECTED_STATUS } },
  {
    name: 'ios-enabled',
    options: { platform: 'ios', inputMethodStatus: ENABLED_STATUS },
  },
  {
    name: 'typing',
    options: { inputMethodStatus: SELECTED_STATUS },
    preparePage: page => page.getByRole('textbox').fill('ᱡᱚ'),
  },
  {
    name: 'typing-landscape',
    options: { inputMethodStatus: SELECTED_STATUS, ...LANDSCAPE },
    preparePage: page => page.getByRole('textbox').fill('ᱡᱚ'),
  },
];
