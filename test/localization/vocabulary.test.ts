import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadLexicon } from '../../scripts/words/loadLexicon';
import { hasOlChiki } from '../../src/language/olChiki';

const DIRECTORY = path.resolve(__dirname, '../../src/localization');
/** Two characters or more: a single one names a letter. */
const SANTALI_WORD = /[ᱚ-ᱷ][ᱚ-ᱽ]+/g;

const lexicon = loadLexicon('olchiki');

function collectStrings(value) {
  return typeof value === 'object'
    ? Object.values(value).flatMap(collectStrings)
    : [value].filter(item => typeof item === 'string');
}

describe.each(readdirSync(DIRECTORY))('%s', fileName => {
  const filePath = path.join(DIRECTORY, fileName);

  // The source is read, since that includes the text inside functions.
  it('uses only Santali words that the lexicon holds', () => {
    const words = new Set(readFileSync(filePath, 'utf8').match(SANTALI_WORD));
    expect([...words].filter(word => lexicon.getFrequency(word) === 0)).toEqual(
      [],
    );
  });

  it('leaves no Santali string in English', () => {
    const santaliStrings = Object.values(require(filePath)).flatMap(tables =>
      collectStrings(tables.sat),
    );
    expect(
      santaliStrings.filter(text => /[a-z]{4}/.test(text) && !hasOlChiki(text)),
    ).toEqual([]);
  });
});
