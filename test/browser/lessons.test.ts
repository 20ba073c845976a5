import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { createLearner } from '../../dev/browser/lessonActions';
import { createZigzag, traceGlyph } from '../../dev/lessons/simulatedStrokes';
import { listClips } from '../../src/services/lessons/clips';
import { getLesson } from '../../src/services/lessons/course';
import { MASK_SIZE } from '../../src/services/lessons/glyphMask';
import { getGlyphMask } from '../../src/services/lessons/tracingJudge';
import { setUpPhone } from './phoneFixture';

const LESSON = getLesson('row-1');
const startPhone = setUpPhone();

async function openTracing(options = {}) {
  const page = await startPhone(options);
  const learner = createLearner(page);
  await learner.openLesson(LESSON);
  await learner.pressContinue();
  return { page, learner };
}

/** Runs in the page, so it uses no syntax that Babel replaces with a helper. */
function measureLevel(base64) {
  return fetch('data:audio/mp4;base64,' + base64)
    .then(response => response.arrayBuffer())
    .then(bytes =>
      new window.OfflineAudioContext(1, 1, 22050).decodeAudioData(bytes),
    )
    .then(audio => {
      const samples = audio
        .getChannelData(0)
        .filter(sample => Math.abs(sample) > 0.01);
      return Math.sqrt(
        samples.reduce((sum, sample) => sum + sample * sample, 0) /
          samples.length,
      );
    });
}

test('lesson 1 plays from its first card to its result', async () => {
  const page = await startPhone();
  const learner = createLearner(page);
  await learner.openLesson(LESSON);
  for (const letter of LESSON.letters) {
    await learner.pressContinue();
    await learner.drawStrokes(traceGlyph(letter));
    await learner.pressContinue();
  }
  await learner.playExercises([...LESSON.exercises, LESSON.exercises[0]], 1);

  await page.getByText('Well done!').waitFor();
  expect(await page.getByText('Score 90').isVisible()).toBe(true);
}, 120000);

test('a scribble does not pass', async () => {
  const { page, learner } = await openTracing();
  await learner.drawStrokes([createZigzag(12, 0)]);
  await page.getByText('Stay on the lines').waitFor();
  expect(await page.getByRole('button', { name: 'Continue' }).count()).toBe(0);
});

test('the drawn guide matches its mask on a small phone with large text', async () => {
  const { page } = await openTracing({ width: 320, height: 568, fontScale: 2 });
  const canvas = page.getByRole('img', { name: 'Tracing area' });
  await canvas.locator('img').evaluate(image => image.decode());
  const reds = await sharp(await canvas.screenshot())
    .resize(MASK_SIZE, MASK_SIZE)
    .extractChannel('red')
    .raw()
    .toBuffer();
  const threshold = (Math.min(...reds) + Math.max(...reds)) / 2;
  const mismatches = getGlyphMask('ᱚ').filter(
    (hasInk, index) => hasInk !== reds[index] < threshold,
  );
  expect(mismatches.length / MASK_SIZE ** 2).toBeLessThan(0.02);
});

/** Rejects if a clip does not decode. */
async function measureClipLevels() {
  const page = await startPhone();
  const levels = [];
  for (const { name } of listClips()) {
    levels.push(
      await page.evaluate(
        measureLevel,
        readFileSync(`assets/audio/${name}.m4a`, 'base64'),
      ),
    );
  }
  return levels;
}

test('every clip is audible', async () => {
  expect(Math.min(...(await measureClipLevels()))).toBeGreaterThan(0.05);
});

test('every clip is within 3 dB of every other', async () => {
  const levels = await measureClipLevels();
  expect(
    20 * Math.log10(Math.max(...levels) / Math.min(...levels)),
  ).toBeLessThan(3);
});
