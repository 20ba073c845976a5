import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { CHIME_CLIP, getClips } from '../../services/lessons/clips';
import { useClipPlayer } from './useLessonServices';

/**
 * Plays the clips of `text` whenever it changes; an empty `text` has none.
 * All playback stops when the component unmounts or its screen loses focus.
 */
export function useAutoPlay(text: string, hasChime = false): void {
  const player = useClipPlayer();
  useFocusEffect(
    useCallback(() => {
      player.playClips([...(hasChime ? [CHIME_CLIP] : []), ...getClips(text)]);
      return player.stop;
    }, [player, text, hasChime]),
  );
}

/** Plays the chime, and no other clip, when `isEnabled` becomes true. */
export function useChime(isEnabled: boolean): void {
  useAutoPlay('', isEnabled);
}
