/** Derives the word tables in dict/ from the language data directory. */
import { deriveEnglish } from './deriveEnglish';
import { deriveSantali } from './deriveSantali';
import { readSantaliSources } from './santaliSources';
import { writeWordTables } from './wordTables';

const dataDirectory = process.argv[2];
if (!dataDirectory) {
  console.error('Usage: npm run derive:words -- <data directory>');
  process.exit(2);
}
writeWordTables('olchiki', deriveSantali(readSantaliSources(dataDirectory)));
writeWordTables('latin', deriveEnglish(dataDirectory));
