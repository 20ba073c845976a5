import type { UiLanguage } from '../engine/settings';

export type StringTables<Table> = Record<UiLanguage, Table>;

/** Pairs two string tables. A key that `sat` lacks or adds fails the type check. */
export function defineStrings<Table>(tables: {
  en: Table;
  sat: NoInfer<Table>;
}): StringTables<Table> {
  return tables;
}
