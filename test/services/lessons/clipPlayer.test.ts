import { createClipPlayer } from '../../../src/services/lessons/clipPlayer';
import { getClips } from '../../../src/services/lessons/clips';

/** Each clip plays until it is stopped or replaced, as `AudioService` specifies. */
function createEndlessAudio() {
  let endClip = () => {};
  const audio = {
    playedClipNames: [],
    playClip(clipName) {
      endClip();
      audio.playedClipNames.push(clipName);
      return new Promise(resolve => (endClip = resolve));
    },
    stop: () => endClip(),
  };
  return audio;
}

test('stop cancels the rest of a sequence', async () => {
  const audio = createEndlessAudio();
  const player = createClipPlayer(audio);
  const playback = player.playClips(getClips('ᱚ'));
  player.stop();
  await playback;
  expect(audio.playedClipNames).toEqual(['name_la']);
});

test('a replaced sequence does not interrupt the new one', async () => {
  const audio = createEndlessAudio();
  const player = createClipPlayer(audio);
  const firstPlayback = player.playClips(getClips('ᱚ'));
  player.playClips(getClips('ᱛ'));
  await firstPlayback;
  expect(audio.playedClipNames).toEqual(['name_la', 'name_at']);
  expect(player.status.getValue()).toBe('playing');
});

test('a rejected clip sets the failed status without rejecting', async () => {
  const player = createClipPlayer({
    playClip: () => Promise.reject(new Error('No decoder')),
    stop() {},
  });
  await player.playClips(getClips('ᱚ'));
  expect(player.status.getValue()).toBe('failed');
});
