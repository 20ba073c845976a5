/** English inflection and spelling variation, for finding the form that a gloss uses. */

/** Each group is a base form followed by its irregular or ambiguous forms. */
const IRREGULAR_GROUPS =
  'be am is are was were been,bear bore born,beat beaten,become became,' +
  'big bigger biggest,hot hotter hottest,thin thinner,fat fatter,' +
  'begin began begun,bend bent,bind bound,bite bit bitten,bleed bled,' +
  'blow blew blown,break broke broken,bring brought,build built,burn burnt,' +
  'buy bought,catch caught,child children,choose chose chosen,come came,' +
  'die dying,dig dug,do did does done doing,draw drew drawn,drink drank drunk,' +
  'drive drove driven,eat ate eaten,fall fell fallen,feed fed,feel felt,' +
  'fight fought,find found,flee fled,fly flew flown,foot feet,' +
  'forget forgot forgotten,forgive forgave forgiven,freeze froze frozen,' +
  'get got gotten,give gave given,go goes going gone went,good better best,' +
  'goose geese,grow grew grown,hang hung,have had has,hear heard,' +
  'hide hid hidden,hold held,keep kept,know knew known,lead led,learn learnt,' +
  'leaf leaves,lend lent,lie lying,lose lost,louse lice,make made,man men,mean meant,' +
  'meet met,mouse mice,ox oxen,pay paid,ride rode ridden,ring rang,' +
  'rise risen,run ran,say said,see saw seen,seek sought,sell sold,send sent,' +
  'shake shook shaken,shoot shot,show shown,sing sang sung,sink sank sunk,' +
  'sit sat,sleep slept,speak spoke spoken,spend spent,stand stood,' +
  'steal stole stolen,strike struck,sweep swept,swim swam swum,' +
  'take took taken,teach taught,tear tore torn,tell told,think thought,' +
  'throw threw thrown,tie tying,tooth teeth,understand understood,' +
  'wake woke woken,wear wore worn,weave wove woven,weep wept,win won,' +
  'woman women,write wrote written';

const IRREGULAR_BASE_FORMS = new Map(
  IRREGULAR_GROUPS.split(',').flatMap(group => {
    const [baseForm, ...forms] = group.split(' ');
    return forms.map(form => [form, baseForm] as const);
  }),
);

/** The likelier base form comes first: "planes" is "plane" before "plan". */
const INFLECTION_RULES: [RegExp, string][] = [
  [/^(.{2,}[^s'])'?s$/, '$1'],
  [/^(.{2,})ies$/, '$1y'],
  [/^(.+(?:[sxzo]|[cs]h))es$/, '$1'],
  [/^(.{2,})ves$/, '$1f'],
  [/^(.{2,})ves$/, '$1fe'],
  [/^(.{2,})i(?:ed|er|est|ly)$/, '$1y'],
  [/^(.*[^aeiou][aeiou][^aeiouwxy])(?:ed|ing|er|est)$/, '$1e'],
  [/^(.{3,})(?:ed|ing|er|est|ly)$/, '$1'],
  [/^(.{2,})(?:ed|ing|er|est)$/, '$1e'],
  [/^(.{2,}([^aeiou]))\2(?:ed|ing)$/, '$1'],
];

/** Returns the words that `word` may be an inflection of. Some are not words. */
export function getBaseForms(word: string): string[] {
  const irregularBaseForm = IRREGULAR_BASE_FORMS.get(word);
  if (irregularBaseForm) {
    return [irregularBaseForm];
  }
  return INFLECTION_RULES.filter(([pattern]) => pattern.test(word)).map(
    ([pattern, replacement]) => word.replace(pattern, replacement),
  );
}

/** Gives British and American spellings one form, which is not always a word. */
export function foldEnglishSpelling(text: string): string {
  return text
    .replace(/([a-z]{2}[bilmnv])our/g, '$1or')
    .replace(/([a-z]{3})iz(e|ing|ation)/g, '$1is$2')
    .replace(/\b(cent|met|lit|theat|fib)re(s?)\b/g, '$1er$2')
    .replace(/\bgrey/g, 'gray')
    .replace(/\bplough/g, 'plow')
    .replace(/\bjewellery/g, 'jewelry');
}
