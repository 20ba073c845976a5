import type { ViewStyle } from 'react-native';

export const CARD_SHADOW: ViewStyle = {
  boxShadow: '0px 1px 3px rgba(15, 23, 42, 0.08)',
};

/** For what floats above the page: toasts, dialogs and the main action. */
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0px 4px 12px rgba(15, 23, 42, 0.24)',
};
