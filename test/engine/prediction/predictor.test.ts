import { loadBuiltModel } from '../../../dev/headless/driver/builtModels';
import { compileModel } from '../../../scripts/words/compileModel';
import { createPredictorFixture } from './predictorFixture';

const { predictor, getCandidates } = createPredictorFixture();

function createFixtureWithWords(frequencies) {
  const words = new Map(Object.entries(frequencies));
  const model = compileModel(
    { words, bigrams: new Map(), suffixes: new Map() },
    'olchiki',
  );
  return createPredictorFixture(() => model);
}

describe('Santali', () => {
  it('completes a word', () => {
    expect(getCandidates('ᱡᱚᱦ')[0]).toBe('ᱡᱚᱦᱟᱨ');
  });

  it('predicts from the previous word', () => {
    expect(getCandidates('ᱫᱟᱭᱟ ')[0]).toBe('ᱠᱟᱛᱮ');
  });

  it('predicts after an unknown word from its ending', () => {
    expect(getCandidates('ᱬᱬᱚᱬᱮᱫ ')).toContain('ᱠᱟᱱᱟ');
  });

  it('breaks ties alphabetically', () => {
    const fixture = createFixtureWithWords({ ᱚᱟ: 1, ᱚᱞ: 1, ᱚᱜ: 1, ᱚᱛ: 1 });
    expect(fixture.getCandidates('ᱚ')).toEqual(['ᱚᱛ', 'ᱚᱜ', 'ᱚᱞ']);
  });

  it('gives the position of a complete word to another completion', () => {
    const fixture = createFixtureWithWords({ ᱚ: 9, ᱚᱛ: 1, ᱚᱜ: 1, ᱚᱞ: 1 });
    expect(fixture.getCandidates('ᱚ')).toEqual(['ᱚᱛ', 'ᱚᱜ', 'ᱚᱞ']);
  });

  it('offers a complete word when a position is free', () => {
    const fixture = createFixtureWithWords({ ᱚ: 1, ᱚᱛ: 9 });
    expect(fixture.getCandidates('ᱚ')).toEqual(['ᱚ', 'ᱚᱛ']);
  });

  it('adds a suffix to a bundled stem', () => {
    expect(predictor.getLexicon('olchiki').getFrequency('ᱡᱚᱦᱟᱨᱨᱮᱭᱟᱜ')).toBe(0);
    expect(getCandidates('ᱡᱚᱦᱟᱨᱨᱮᱭ')).toContain('ᱡᱚᱦᱟᱨᱨᱮᱭᱟᱜ');
  });

  it('completes a suffix after an unknown stem', () => {
    expect(getCandidates('ᱬᱚᱬᱚᱢᱨᱮᱭ')).toContain('ᱬᱚᱬᱚᱢᱨᱮᱭᱟᱜ');
  });

  it('predicts after any number from one context', () => {
    expect(getCandidates('᱒᱐᱑᱑ ')).toContain('ᱥᱟᱞ');
    expect(getCandidates('1,500 ᱥ')).toEqual(getCandidates('᱗ ᱥ'));
  });

  it('predicts after any comma from one context', () => {
    expect(getCandidates('ᱫᱟᱭᱟ, ')).toEqual(getCandidates('ᱡᱚᱦᱟᱨ , '));
  });

  it('offers the greeting on its first letter', () => {
    expect(getCandidates('ᱡ')).toContain('ᱡᱚᱦᱟᱨ');
  });

  it.each([...'ᱝᱬᱲᱷ'])('offers no misspelling that begins with %s', letter => {
    expect(getCandidates(letter)).toEqual([]);
  });

  it('adds a suffix to a learned stem', () => {
    const fixture = createPredictorFixture();
    fixture.typeField('ᱬᱚᱬᱚᱢ ᱬᱚᱬᱚᱢ ');
    expect(fixture.getCandidates('ᱬᱚᱬᱚᱢᱠ')).toContain('ᱬᱚᱬᱚᱢᱠᱚ');
  });

  it.each([
    ['ᱠᱟ.', 'ᱠᱟᱹ'],
    ['ᱠᱟ.ᱢ', 'ᱠᱟᱹᱢ'],
    ['ᱢᱮᱱᱟᱜ-', 'ᱢᱮᱱᱟᱜᱼ'],
    ['ᱥᱟ:ᱜ', 'ᱥᱟᱺᱜ'],
    ['ᱥᱟᱹᱸᱜ', 'ᱥᱟᱺᱜ'],
    ['ᱡᱚ\u200cᱦ', 'ᱡᱚᱦ'],
    ['ᱠᱟ.ᱢᱤ ', 'ᱠᱟᱹᱢᱤ '],
    ['ᱜᱤᱫᱽᱨᱟ. ', 'ᱜᱤᱫᱽᱨᱟᱹ '],
    ['ᱠᱟᱱᱟ.', 'ᱠᱟᱱᱟ ᱾'],
    ['ᱠᱟᱱᱟ. ', 'ᱠᱟᱱᱟ ᱾ '],
    ['ᱠᱟᱱᱟ | ', 'ᱠᱟᱱᱟ ᱾ '],
    ['ᱠᱟᱱᱟ\n', 'ᱠᱟᱱᱟ ᱾ '],
    ['ᱫᱟᱭᱟ\u00a0', 'ᱫᱟᱭᱟ '],
  ])('predicts after %j as after %j', (typed, clean) => {
    expect(getCandidates(typed)).toEqual(getCandidates(clean));
  });

  it.each([
    ['ᱤᱧ ᱠᱟ.ᱢ', 'ᱠᱟ.ᱢ'],
    ['ᱠᱟᱱᱟ.', ''],
    ['ᱦᱚᱲ.ᱤᱧ', 'ᱤᱧ'],
    ['"ᱡᱚᱦ', 'ᱡᱚᱦ'],
    ['Googleᱨ', 'ᱨ'],
    ['ᱹ', ''],
  ])('lets a candidate after %j replace %j', (text, typedText) => {
    expect(predictor.getPrediction(text, 'olchiki', new Map()).typedText).toBe(
      typedText,
    );
  });
});

describe('corrections', () => {
  it.each(['', 'ᱥᱟᱱᱛᱟᱲᱤ ', 'ᱤᱧ ᱫᱚ '])(
    'restores an omitted mark after %j',
    text => {
      expect(getCandidates(`${text}ᱯᱟᱨᱥ`)).toContain('ᱯᱟᱹᱨᱥᱤ');
    },
  );

  it.each([
    ['ᱟᱰᱤ', 'ᱟᱹᱰᱤ'],
    ['ᱢᱮᱱᱟᱜᱟ', 'ᱢᱮᱱᱟᱜᱼᱟ'],
    ['I cant', "can't"],
    ['on teh', 'the'],
  ])('ranks the correction of %j, %s, above rare completions', (text, word) => {
    expect(getCandidates(text)[0]).toBe(word);
  });

  it('restores several omitted marks', () => {
    expect(getCandidates('ᱠᱟᱱᱟᱧ')).toContain('ᱠᱟᱹᱱᱟᱹᱧ');
  });

  it.each([...'ᱛᱴᱫᱰᱚᱳᱣᱶ'].map((letter, index) => [letter, 'ᱴᱛᱰᱫᱳᱚᱶᱣ'[index]]))(
    'reads %s as %s',
    (typedLetter, letter) => {
      const fixture = createFixtureWithWords({ [`ᱠ${letter}ᱢ`]: 1 });
      expect(fixture.getCandidates(`ᱠ${typedLetter}`)).toEqual([`ᱠ${letter}ᱢ`]);
    },
  );

  it('corrects one neighbouring key', () => {
    expect(getCandidates('ᱡᱚᱥᱟᱨ', new Map([['ᱥ', 'ᱤᱦ']]))).toContain('ᱡᱚᱦᱟᱨ');
  });

  it('does not correct two neighbouring keys', () => {
    const fixture = createFixtureWithWords({ ᱡᱚᱡᱚ: 1 });
    expect(fixture.getCandidates('ᱢᱚᱢᱚ', new Map([['ᱢ', 'ᱡ']]))).toEqual([]);
  });

  it('keeps three likely exact completions', () => {
    const fixture = createFixtureWithWords({ ᱛᱚ: 1, ᱛᱟ: 1, ᱛᱤ: 1, ᱴᱚ: 500 });
    expect(fixture.getCandidates('ᱛ')).toEqual(['ᱛᱚ', 'ᱛᱟ', 'ᱛᱤ']);
  });
});

describe('English', () => {
  it.each([
    ['so ple', 'please'],
    ['Ple', 'Please'],
    ['PLE', 'PLEASE'],
    ['and i', 'I'],
    ['on teh', 'the'],
    ['I dont', "don't"],
    ['I don’', "don't"],
    ['Im', "I'm"],
    ['see you tomorow', 'tomorrow'],
    ['see you tommorrow', 'tomorrow'],
    ['in jhark', 'Jharkhand'],
    ['to ranch', 'Ranchi'],
    ['Dr murm', 'Murmu'],
    ['on whatsa', 'WhatsApp'],
    ['How are ', 'you'],
  ])('offers after %j the word %s', (text, word) => {
    expect(getCandidates(text)).toContain(word);
  });

  it.each(['', 'Yes. '])('capitalizes the candidates after %j', text => {
    expect(getCandidates(text).join(' ')).toMatch(
      /^[A-Z]\S* [A-Z]\S* [A-Z]\S*$/,
    );
  });

  it.each([
    'fuck',
    'fucked',
    'shit',
    'bitches',
    'retard',
    'bitchin',
    'niggaz',
    'pussies',
  ])('does not offer %s, even after the user typed it', word => {
    const fixture = createPredictorFixture();
    fixture.typeField(`${word} `.repeat(3));
    expect(fixture.getCandidates(word.slice(0, -1))).not.toContain(word);
  });

  it.each(['john@ma', 'ab1', 'www.exa', 'a'.repeat(40) + 'ple'])(
    'offers nothing inside %s',
    text => {
      expect(getCandidates(text)).toEqual([]);
    },
  );
});

describe('models', () => {
  it('stay under 5 MB together', () => {
    const size =
      loadBuiltModel('santali').byteLength +
      loadBuiltModel('english').byteLength;
    expect(size).toBeLessThan(5e6);
  });

  it.each([
    ['missing', () => null],
    ['empty', () => new ArrayBuffer(0)],
    ['truncated', name => loadBuiltModel(name).slice(0, 100001)],
    ['of another format', () => new Uint8Array(1000).fill(7).buffer],
  ])('leave learned words working when %s', (_, loadModel) => {
    const fixture = createPredictorFixture(loadModel);
    fixture.typeField('ᱬᱚᱬᱚ ᱬᱚᱬᱚ ');
    expect(fixture.getCandidates('ᱤᱧ ᱬ')).toEqual(['ᱬᱚᱬᱚ']);
  });
});
