/**
 * The Ol Chiki spellings of one sound, the usual one first, each with its cost:
 * roughly the negative log of the chance that a writer of that spelling
 * produces the source. The lexicon supplies how common each spelling is.
 */
export type Segment = Readonly<Record<string, number>>;

/**
 * Replaces `source` with `segments`. `previous` and `next` list the characters
 * allowed on each side of it: `ANY` allows all, and `EDGE` is the word boundary.
 */
export type SpellingRule = readonly [
  previous: string,
  source: string,
  next: string,
  ...segments: Segment[],
];

export const ANY = '';
export const EDGE = '#';

type Segmenter = (phonemes: string) => Segment[];

function indexRules(rules: SpellingRule[]): Map<string, SpellingRule[]> {
  const rulesByInitial = new Map<string, SpellingRule[]>();
  for (const rule of rules) {
    const initial = rule[1][0];
    rulesByInitial.set(initial, [...(rulesByInitial.get(initial) ?? []), rule]);
  }
  return rulesByInitial;
}

function matchesRule(rule: SpellingRule, word: string, index: number): boolean {
  const previous = rule[0];
  const source = rule[1];
  const next = rule[2];
  return (
    word.startsWith(source, index) &&
    (previous === ANY || previous.includes(word[index - 1])) &&
    (next === ANY || next.includes(word[index + source.length]))
  );
}

/**
 * At each index the first matching rule applies, and a character without one is
 * skipped. `createRules` runs at first use, so the engine starts without tables.
 */
export function createSegmenter(createRules: () => SpellingRule[]): Segmenter {
  let rulesByInitial: Map<string, SpellingRule[]> | undefined;
  return phonemes => {
    rulesByInitial ??= indexRules(createRules());
    const word = EDGE + phonemes + EDGE;
    const segments: Segment[] = [];
    let index = 1;
    while (index <= phonemes.length) {
      const rule = rulesByInitial
        .get(word[index])
        ?.find(candidate => matchesRule(candidate, word, index));
      if (rule) {
        segments.push(...(rule.slice(3) as Segment[]));
      }
      index += rule ? rule[1].length : 1;
    }
    return segments;
  };
}
