import {
  applyWordEdits,
  readEditedWords,
} from '../../../scripts/words/wordEdits';

const WORDS = new Map([['ranchi', 5]]);

it.each([
  ['adds a word', ['Dumka', '2'], { ranchi: 5, Dumka: 2 }],
  ['corrects case and frequency', ['Ranchi', '7'], { Ranchi: 7 }],
  ['removes a word', ['ranchi', 'remove'], {}],
  ['blocks a word', ['ranchi', 'block'], { ranchi: 0 }],
])('%s', (_, edit, expected) => {
  expect(Object.fromEntries(applyWordEdits(WORDS, [edit], 'latin'))).toEqual(
    expected,
  );
});

it('stores the clean spelling of an edited word', () => {
  const words = applyWordEdits(new Map(), [['ᱠᱟ.ᱢᱤ', '3']], 'olchiki');
  expect([...words.keys()]).toEqual(['ᱠᱟᱹᱢᱤ']);
});

it.each([
  [['two words', '1'], '"two words" is not one latin word'],
  [['ranchi', 'often'], 'expected uses per million'],
  [['ranchi'], 'expected uses per million'],
])('rejects the edit %j', (edit, message) => {
  expect(() => applyWordEdits(WORDS, [edit], 'latin')).toThrow(message);
});

it.each([
  ['olchiki', 50000],
  ['latin', 30000],
])('has enough %s words', (script, minCount) => {
  expect(readEditedWords(script).size).toBeGreaterThanOrEqual(minCount);
});
