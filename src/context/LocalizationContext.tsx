import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { UiLanguage } from '../engine/settings';
import { useSettings } from '../hooks/useSettings';
import type { StringTables } from '../localization/stringTables';

const LocalizationContext = createContext<UiLanguage>('en');

export function LocalizationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { uiLanguage } = useSettings();
  return (
    <LocalizationContext.Provider value={uiLanguage}>
      {children}
    </LocalizationContext.Provider>
  );
}

export function useUiLanguage(): UiLanguage {
  return useContext(LocalizationContext);
}

/** Returns the table for the interface language. */
export function useStrings<Table>(tables: StringTables<Table>): Table {
  return tables[useUiLanguage()];
}
