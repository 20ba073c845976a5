import { CommitDetector } from '../../../src/engine/learning/commitDetector';

const frequencies = { getFrequency: word => Number(word === 'ᱜᱤᱫᱽᱨᱟᱹ') };

/** Types each of `texts` into an emptied field, and returns "previous>word" for each commit. */
function getCommits(...texts) {
  const commits = [];
  const detector = new CommitDetector(frequencies, ({ word, previousWord }) =>
    commits.push(`${previousWord ?? ''}>${word}`),
  );
  for (const text of texts) {
    for (let length = 1; length <= text.length; length++) {
      detector.handleText(text.slice(0, length));
    }
  }
  detector.commitDeferredWords();
  return commits;
}

it.each([
  ' ',
  '\n',
  '᱾',
  ' ᱾ ',
  ', ',
  '?',
  '!! ',
  '.',
  '. ',
  '... ',
  ': ',
  '|',
  '  ',
  '.\n',
  '." ',
  '😀',
  '😀😀 ',
  '!😀',
])('commits a word once before %j', separator => {
  expect(getCommits(`ᱦᱚᱲ${separator}`)).toEqual(['>ᱦᱚᱲ']);
});

it('does not commit an unfinished word', () => {
  expect(getCommits('ᱦᱚᱲ')).toEqual([]);
});

it('gives each word its previous word, a sentence start or a clause start', () => {
  expect(getCommits('ᱤᱧ ᱫᱚ ᱾ ᱟᱢ,ᱦᱚᱸ ')).toEqual([
    '>ᱤᱧ',
    'ᱤᱧ>ᱫᱚ',
    '᱾>ᱟᱢ',
    ',>ᱦᱚᱸ',
  ]);
});

it('gives no previous word across scripts', () => {
  expect(getCommits('ᱤᱧ school ᱛᱮ ')).toEqual(['>ᱤᱧ', '>school', '>ᱛᱮ']);
});

it.each([
  ['ᱠᱟ.ᱢᱤ ', 'ᱠᱟᱹᱢᱤ'],
  ['ᱢᱮᱱᱟᱜ-ᱟ ', 'ᱢᱮᱱᱟᱜᱼᱟ'],
  ['ᱥᱟ:ᱜᱤᱧ ', 'ᱥᱟᱺᱜᱤᱧ'],
  ['ᱪᱮ~ᱫ ', 'ᱪᱮᱻᱫ'],
  ['ᱜᱤᱫᱽᱨᱟ. ', 'ᱜᱤᱫᱽᱨᱟᱹ'],
  ['don’t ', "don't"],
])('commits %j as the one word %s', (text, word) => {
  expect(getCommits(text)).toEqual([`>${word}`]);
});

it.each([
  'john.doe@mail.com',
  'john-doe+tag@mail.com',
  'ab12',
  '12ab',
  'ᱠᱚ᱑',
  'https://example.org/path?query=a,b',
  'www.example.org',
  'example.org?query',
  '@name',
  'pass_word',
  'Secret!23',
  'Secret!?@x',
  'secret(1)',
])('commits no part of %s, nor uses it as a previous word', token => {
  expect(getCommits(`see ${token} now `)).toEqual(['>see', '>now']);
});

it('commits no part of an address that ends the field', () => {
  expect(getCommits('john.doe')).toEqual([]);
});

it('commits a word before a final period when the host clears the field', () => {
  expect(getCommits('thanks.', 'ok ')).toEqual(['>thanks', '>ok']);
});
