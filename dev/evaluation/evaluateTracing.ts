/** Prints how often the tracing judge passes each kind of simulated input. */
import { DIGITS, LETTERS } from '../../src/language/olChiki';
import {
  judgeTracing,
  type Stroke,
} from '../../src/services/lessons/tracingJudge';
import {
  addJitter,
  createSpiral,
  createZigzag,
  traceGlyph,
} from '../lessons/simulatedStrokes';

const CANVAS_SIZE_DP = 300;
const CHARACTERS = [...LETTERS, ...DIGITS];
const VARIATION_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const TRACES = new Map(CHARACTERS.map(text => [text, traceGlyph(text)]));

function getTrace(character: string): Stroke[] {
  return TRACES.get(character) ?? [];
}

function printPassRate(
  label: string,
  createInputs: (character: string) => Stroke[][],
): void {
  const verdicts = CHARACTERS.flatMap(character =>
    createInputs(character).map(strokes => judgeTracing(character, strokes)),
  );
  const passCount = verdicts.filter(verdict => verdict === 'passed').length;
  console.log(`${label}: ${passCount} of ${verdicts.length} pass`);
}

for (const jitterDp of [0, 8, 12, 16]) {
  printPassRate(`Trace with ${jitterDp} dp of jitter`, character =>
    VARIATION_INDEXES.map(phase =>
      addJitter(getTrace(character), jitterDp / CANVAS_SIZE_DP, phase),
    ),
  );
}
printPassRate('Zigzag', () =>
  VARIATION_INDEXES.flatMap(index =>
    [6, 10, 20].map(lineCount => [
      createZigzag(lineCount, (index * Math.PI) / VARIATION_INDEXES.length),
    ]),
  ),
);
printPassRate('Spiral', () =>
  [2, 3, 5, 8].map(turnCount => [createSpiral(turnCount)]),
);
printPassRate('Another character', character =>
  CHARACTERS.filter(other => other !== character).map(getTrace),
);
