import { useState } from 'react';

import { useIsSystemKeyboardVisible } from './useIsSystemKeyboardVisible';

interface SearchFocus {
  /** True while the system keyboard is open for this field, and the results need the title's height. */
  isTyping: boolean;
  handleFocus: () => void;
  handleBlur: () => void;
}

/** Focus alone is not enough: Android's back button hides the keyboard and leaves the field focused. */
export function useSearchFocus(): SearchFocus {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isTyping: useIsSystemKeyboardVisible() && isFocused,
    handleFocus: () => setIsFocused(true),
    handleBlur: () => setIsFocused(false),
  };
}
