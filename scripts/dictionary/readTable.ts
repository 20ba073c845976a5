import { readFileSync } from 'node:fs';

type TableRow = Record<string, string>;

/** Reads a tab-separated file whose first line names the columns. A missing cell is ''. */
export function readTable(filePath: string): TableRow[] {
  const [columnNames, ...rows] = readFileSync(filePath, 'utf8')
    .split(/\r?\n/)
    .filter(line => line.trim() !== '')
    .map(line => line.split('\t'));
  return rows.map(cells =>
    Object.fromEntries(
      columnNames.map((name, index) => [name, cells[index]?.trim() ?? '']),
    ),
  );
}
