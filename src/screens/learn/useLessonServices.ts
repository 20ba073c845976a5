import { createServiceHook } from '../../context/PlatformContext';
import { createClipPlayer } from '../../services/lessons/clipPlayer';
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
