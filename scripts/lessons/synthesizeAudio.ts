/**
 * Synthesizes each lesson clip that has no file yet, so a speaker's recording
 * is never overwritten. Needs `espeak-ng` and `ffmpeg` on PATH.
 */
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { sumValues } from '../../src/math/numbers';
import {
  CHIME_CLIP,
  listClips,
  type Clip,
} from '../../src/services/lessons/clips';
import { getPronunciation } from './phonemes';

const OUTPUT_DIRECTORY = 'assets/audio';
/** eSpeak NG has no Santali voice. The Bengali one has its consonants and vowels. */
const VOICE_ARGUMENTS = ['-v', 'bn', '-s', '105', '-p', '55', '-z'];
const WAV_HEADER_LENGTH = 44;
const SAMPLE_RATE_HZ = 22050;
const FULL_SCALE = 32768;
/** Levels are fractions of full scale. */
const SILENCE_LEVEL = 0.01;
const TARGET_RMS_LEVEL = 0.14;
const MIN_AUDIBLE_DURATION_MS = 100;
/** Some phones drop the start of a clip. The end separates clips in a sequence. */
const PADDING_FILTER = 'adelay=80,apad=pad_dur=0.25';

const CHIME_FREQUENCIES_HZ = [659, 988];
const CHIME_NOTE_SAMPLE_COUNT = 2600;

function runEspeak(phonemes: string, outputArguments: string[]): Buffer {
  return execFileSync('espeak-ng', [
    ...VOICE_ARGUMENTS,
    ...outputArguments,
    `[[${phonemes}]]`,
  ]);
}

/** Returns 16-bit samples, after checking that eSpeak NG read the phonemes as intended. */
function synthesizeSpeech(clip: Clip): Buffer {
  const { phonemes, expectedIpa } = getPronunciation(clip.spokenText);
  const reportedIpa = runEspeak(phonemes, ['-q', '--ipa'])
    .toString()
    .replace(/[ˈˌ]/g, '')
    .trim()
    .normalize('NFC');
  if (reportedIpa !== expectedIpa) {
    throw new Error(
      `${clip.name}: expected IPA "${expectedIpa}", but espeak-ng reported "${reportedIpa}"`,
    );
  }
  return runEspeak(phonemes, ['--stdout']).subarray(WAV_HEADER_LENGTH);
}

function synthesizeChime(): Buffer {
  const samples = CHIME_FREQUENCIES_HZ.flatMap(frequencyHz =>
    Array.from({ length: CHIME_NOTE_SAMPLE_COUNT }, (_, index) => {
      const amplitude =
        (FULL_SCALE / 2) * (1 - index / CHIME_NOTE_SAMPLE_COUNT);
      return (
        amplitude *
        Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ)
      );
    }),
  );
  return Buffer.from(Int16Array.from(samples).buffer);
}

/** Clips are too short for a LUFS measurement, so the gain evens their RMS level. */
function measureGain(clip: Clip, samples: Buffer): number {
  const levels = [...new Int16Array(new Uint8Array(samples).buffer)]
    .map(sample => Math.abs(sample) / FULL_SCALE)
    .filter(level => level > SILENCE_LEVEL);
  const durationMs = (1000 * levels.length) / SAMPLE_RATE_HZ;
  if (durationMs < MIN_AUDIBLE_DURATION_MS) {
    throw new Error(`${clip.name}: only ${durationMs} ms is audible`);
  }
  const energy = sumValues(levels.map(level => level ** 2));
  return TARGET_RMS_LEVEL / Math.sqrt(energy / levels.length);
}

function writeClip(clip: Clip, outputPath: string): void {
  const samples =
    clip === CHIME_CLIP ? synthesizeChime() : synthesizeSpeech(clip);
  const filter = `volume=${measureGain(clip, samples)},${PADDING_FILTER}`;
  const options =
    `-v error -f s16le -ar ${SAMPLE_RATE_HZ} -ac 1 -i - -af ${filter} ` +
    '-c:a aac -b:a 40k -bitexact -movflags +faststart';
  execFileSync('ffmpeg', [...options.split(' '), outputPath], {
    input: samples,
  });
}

for (const clip of listClips()) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${clip.name}.m4a`);
  if (!existsSync(outputPath)) {
    writeClip(clip, outputPath);
    console.log(outputPath);
  }
}
