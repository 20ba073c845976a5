import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { createServiceHook } from '../../context/PlatformContext';
import { createClipPlayer } from '../../services/lessons/clipPlayer';
import { CHIME_CLIP, getClips } from '../../services/lessons/clips';
import { createProgressService } from '../../services/lessons/progressService';

export const useProgressService = createServiceHook(platform =>
  createProgressService(platform.stores.app),
);

export const useClipPlayer = createServiceHook(({ audio, lifecycle }) => {
  const player = createClipPlayer(audio);
  lifecycle.subscribe(isForeground => {
    if (!isForeground) {
      player.stop();
    }
  });
  return player;
});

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
