import { readFileSync } from 'node:fs';

import LICENSE_TEXTS from '../../../assets/licenses/licenseTexts.json';
import { dependencies } from '../../../package.json';
import {
  CREDIT_GROUPS,
  getCredits,
} from '../../../src/services/settings/credits';

const CREDITS = CREDIT_GROUPS.flatMap(getCredits);

it('has the text of exactly the licences that are credited', () => {
  expect(new Set(Object.keys(LICENSE_TEXTS))).toEqual(
    new Set(CREDITS.map(credit => credit.license)),
  );
});

it('names every runtime dependency in a copyright notice', () => {
  const packageNames = CREDITS.flatMap(credit => credit.notices).flatMap(
    notice => notice.split(':')[0].split(', '),
  );
  expect(
    Object.keys(dependencies).filter(name => !packageNames.includes(name)),
  ).toEqual([]);
});

it('lists the same works, authors and licences as THIRD_PARTY_NOTICES.md', () => {
  const rows = readFileSync('THIRD_PARTY_NOTICES.md', 'utf8')
    .split('\n')
    .filter(line => line.startsWith('|') && line.includes('`'))
    .map(line =>
      line
        .split('|')
        .slice(1, 4)
        .map(cell => cell.trim()),
    );
  expect(rows).toEqual(
    CREDITS.map(({ name, author, license }) => [name, author, license]),
  );
});
