import { parseGloss } from '../../../scripts/dictionary/parseGloss';

function listTerms(gloss) {
  return parseGloss(gloss).map(sense => sense.terms);
}

test('a verb starts a new sense', () => {
  expect(listTerms('a seat, a bench, to sit')).toEqual([
    ['seat', 'bench'],
    ['to sit'],
  ]);
});

test.each([
  ['to sag, as a rope or net', 'to sag (as a rope or net)'],
  ['spotted; applied to goats', 'spotted (applied to goats)'],
  ['a tall tree, Shorea robusta, Gaertn.', 'tall tree (Shorea robusta)'],
])('the qualifier of "%s" stays with its term', (gloss, term) => {
  expect(listTerms(gloss)).toEqual([[term]]);
});

test.each([
  ['to jump', 'verb'],
  ['a ladle', 'noun'],
  ['an exclamation of joy', 'interjection'],
  ['a particle of doubt', ''],
  ['to me', ''],
  ['bright', ''],
])('the part of speech of "%s" is %j', (gloss, pos) => {
  expect(parseGloss(gloss)[0].pos).toBe(pos);
});

test.each([
  ['a pumkin', 'pumpkin'],
  ['muddy. Scottice, clarty', 'muddy'],
  ['a semi-Hinduized caste of aborigines', 'Adivasi community'],
  ['a Mahomedan festival', 'Muslim festival'],
  ['to sweep, name of the Ol Chiki letter, .', 'to sweep'],
])('"%s" becomes "%s"', (gloss, term) => {
  expect(listTerms(gloss)).toEqual([[term]]);
});

test.each(['a term of abuse', 'lazy, applied to females', 'a savage'])(
  'the demeaning clause "%s" is dropped, and the others stay',
  clause => {
    expect(listTerms(`a gourd; ${clause}`)).toEqual([['gourd']]);
  },
);

test('a long definition is cut at a clause boundary', () => {
  const definition =
    'a shallow basket of split bamboo with a raised rim on three sides';

  expect(
    listTerms(`${definition} which is kept in the yard during the harvest`),
  ).toEqual([[definition]]);
});
