/** Derives the word tables in dict/ from the language data directory. */
import { readPathArgument } from '../readPathArgument';
import { deriveEnglish } from './deriveEnglish';
import { deriveSantali } from './deriveSantali';
import { readSantaliSources } from './santaliSources';
import { writeWordTables } from './wordTables';

const dataDirectory = readPathArgument(
  'npm run derive:words -- <data directory>',
);
writeWordTables('olchiki', deriveSantali(readSantaliSources(dataDirectory)));
writeWordTables('latin', deriveEnglish(dataDirectory));
