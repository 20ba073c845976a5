/** Replaces the typos and period wording of a source's English gloss. */
import path from 'node:path';

import {
  applyReplacements,
  type Replacement,
} from '../../src/language/transliteration/replacements';
import { readTable } from './readTable';

const WORD_REPLACEMENTS = new Map(
  readTable(
    path.resolve(__dirname, '../../dict/dictionary_gloss_spellings.tsv'),
  ).map(row => [row.source_word, row.replacement]),
);

/** A semicolon outside parentheses. */
export const CLAUSE_SEPARATOR = /;(?![^()]*\))/;

/** Applied in order. */
const PHRASE_REPLACEMENTS: Replacement[] = [
  // Campbell adds Scots equivalents, cross-references and botanical authorities.
  [/[,.]? ?\(?Scottice[^;]*/g, ''],
  [/[,.]? ?\b(Cf|See)\b\.? [^;]*$/g, ''],
  [
    /,? \(?(Linn|Roxb|Willd|Wall|Lamk?|Benth|Spreng|Nees|Retz|Gaertn|Hook|Ham|Pers|Juss|Kurz|Don|Sw|DC|L|R\. ?Br|W\. ?(&|and) A|var)\b\.?( f(il)?\.)?\)?(?![\p{L}'])[^,;]*/gu,
    '',
  ],
  [/,? (etc|&c)\b\.?/g, ''],
  [/\bIndian corn\b/g, 'maize'],
  [/\bpaddy or rice\b/g, 'rice'],
  [/^in comp\. /g, ''],
  // Communities are named without the colonial ranking of them.
  [/\bsemi-(Hindui[sz]ed|aboriginal) /gi, ''],
  [/\b(caste|tribe) of aborigines\b/g, 'Adivasi community'],
  [/\baboriginal (caste|tribe)\b/gi, 'Adivasi community'],
  [/\baborigines\b/gi, 'Adivasis'],
  [/\baboriginal\b/gi, 'Adivasi'],
  [/\bKolarian\b/g, 'Munda'],
  [/\bnatives of India\b/g, 'people in India'],
  [/\ban (donkey|labourer)/g, 'a $1'],
  [/\bniggardly\b/g, 'stingy'],
  [/\ba Adivasi/g, 'an Adivasi'],
  [/\b(low|inferior|degraded) (?=(Hindu )?caste)/g, ''],
  [/ (so called )?whose women [^;]*/g, ''],
  [/\b(a|the|with|of) (native|primitive) (?!of\b)/g, '$1 traditional '],
  [/\b(applied|said|used)( \w+)? (to|of) females\b/g, '$1$2 $3 women'],
  [/\b(Santal|by|traditional) females\b/g, '$1 women'],
  [/\b(a )?(harlot|strumpet|whore)\b/g, 'a prostitute'],
];

/** A clause that matches is an insult or a stereotype, and is dropped whole. */
const DEMEANING_CLAUSE =
  /\b(savages?|heathen|barbar\w+|bastard|sluts?|slattern\w*|hussy|wanton|effeminate|idiots?|imbecile|half-?witted|monstrous|negro|superstitious|loose (woman|character)|(term|form) of abuse|in abuse|abusive (term|epithet)|when scolding)\b/i;
const INSULT_OF_WOMEN = /\b(fat|plump|abusive)( young)? wom[ae]n\b/;
const REFERENCE_TO_WOMEN = /\b(to|of) (women|girls|females|a woman)\b/;
const DISPARAGEMENT =
  /\b(fat|stout|ugly|talkative|garrulous|gossip\w*|dirty|untidy|quarrelsome|lazy|shameless|immodest|lewd|unchaste|airs|foolish|silly|stupid|in heat)\b/;

function isDemeaning(clause: string): boolean {
  return (
    DEMEANING_CLAUSE.test(clause) ||
    INSULT_OF_WOMEN.test(clause) ||
    (REFERENCE_TO_WOMEN.test(clause) && DISPARAGEMENT.test(clause))
  );
}

/** Returns `gloss` in present-day wording, without its demeaning clauses. */
export function modernizeGloss(gloss: string): string {
  const respelledGloss = gloss.replace(
    /[\p{L}\p{M}-]+/gu,
    word => WORD_REPLACEMENTS.get(word) ?? word,
  );
  return applyReplacements(respelledGloss, PHRASE_REPLACEMENTS)
    .split(CLAUSE_SEPARATOR)
    .map(clause => clause.trim())
    .filter(clause => clause !== '' && !isDemeaning(clause))
    .join(';');
}
