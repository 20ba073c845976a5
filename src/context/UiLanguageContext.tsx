import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type { UiLanguage } from '../engine/settings';
import { useSettings } from '../hooks/useSettings';
import type { StringTables } from '../localization/stringTables';

const UiLanguageContext = createContext<UiLanguage>('en');

export function UiLanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { uiLanguage } = useSettings();
  return (
    <UiLanguageContext.Provider value={uiLanguage}>
      {children}
    </UiLanguageContext.Provider>
  );
}

export function useUiLanguage(): UiLanguage {
  return useContext(UiLanguageContext);
}

/** Returns the table for the interface language. */
export function useStrings<Table>(tables: StringTables<Table>): Table {
  return tables[useUiLanguage()];
}
