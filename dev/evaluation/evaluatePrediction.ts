/** Types a text file on the keyboard, one line a field, and reports keystroke savings. */
import { readFileSync } from 'node:fs';
import { readPathArgument } from '../../scripts/readPathArgument';
import { hasOlChiki } from '../../src/language/olChiki';
import { formatShare } from './formatShare';
import { measureTyping } from './measureTyping';

const filePath = readPathArgument('npm run evaluate:prediction -- <text file>');
const text = readFileSync(filePath, 'utf8');
const lines = text.split(/\r?\n/);
const script = hasOlChiki(text) ? 'olchiki' : 'latin';

for (const isLearning of [false, true]) {
  const { wordCount, nextWordCount, cost, fullCost } = measureTyping(
    lines,
    script,
    isLearning,
  );
  if (wordCount === 0) {
    console.error(`${filePath} has no Ol Chiki or Latin word`);
    process.exit(1);
  }
  console.log(
    `Learning ${isLearning ? 'on' : 'off'}: ${wordCount} words, ` +
      `keystroke savings ${formatShare(1 - cost / fullCost)}, ` +
      `next-word rate ${formatShare(nextWordCount / wordCount)}`,
  );
}
