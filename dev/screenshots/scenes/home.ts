import type { Scene } from '../scene';

const ENABLED = { isEnabled: true, isSelected: false };
const SELECTED = { isEnabled: true, isSelected: true };

export const SCENES: Scene[] = [
  { name: 'not-enabled' },
  { name: 'enabled', options: { inputMethodStatus: ENABLED } },
  { name: 'ready', options: { inputMethodStatus: SELECTED } },
  {
    name: 'ios-enabled',
    options: { platform: 'ios', inputMethodStatus: ENABLED },
  },
  {
    name: 'typing',
    options: { inputMethodStatus: SELECTED },
    prepare: page => page.getByRole('textbox').fill('ᱡᱚ'),
  },
  {
    name: 'typing-landscape',
    options: { inputMethodStatus: SELECTED, width: 740, height: 360 },
    prepare: page => page.getByRole('textbox').fill('ᱡᱚ'),
  },
];
