import { createObservable, type Observable } from '../observable';
import type { AudioService } from '../platform';
import type { Clip } from './clips';

type PlaybackStatus = 'idle' | 'playing' | 'failed';

interface ClipPlayer {
  status: Observable<PlaybackStatus>;
  /** Plays `clips` in order, replacing any earlier sequence. It never rejects. */
  playClips(clips: Clip[]): Promise<void>;
  stop(): void;
}

export function createClipPlayer(audio: AudioService): ClipPlayer {
  const status = createObservable<PlaybackStatus>('idle');
  // `playClip` also resolves when it is interrupted, so a sequence checks that
  // it is still the latest one before it continues.
  let latestSequenceId = 0;

  async function playSequence(
    clips: Clip[],
    sequenceId: number,
  ): Promise<void> {
    for (const clip of clips) {
      if (sequenceId === latestSequenceId) {
        await audio.playClip(clip.name);
      }
    }
  }

  return {
    status,
    async playClips(clips) {
      const sequenceId = ++latestSequenceId;
      status.setValue('playing');
      const finalStatus = await playSequence(clips, sequenceId).then(
        (): PlaybackStatus => 'idle',
        (): PlaybackStatus => 'failed',
      );
      if (sequenceId === latestSequenceId) {
        status.setValue(finalStatus);
      }
    },
    stop() {
      latestSequenceId++;
      audio.stop();
      status.setValue('idle');
    },
  };
}
