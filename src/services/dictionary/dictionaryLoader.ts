import { createObservable, type Observable } from '../observable';
import type { Dictionary } from './dictionary';

type DictionaryState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; dictionary: Dictionary };

interface DictionaryLoader {
  state: Observable<DictionaryState>;
  retryLoad(): void;
}

/** The import is dynamic, so that app start evaluates neither the data nor the search. */
export async function loadBundledDictionary(): Promise<Dictionary> {
  return (await import('./bundledDictionary')).BUNDLED_DICTIONARY;
}

/** Starts loading at once. */
export function createDictionaryLoader(
  loadDictionary: () => Promise<Dictionary>,
): DictionaryLoader {
  const state = createObservable<DictionaryState>({ status: 'loading' });

  async function startLoad(): Promise<void> {
    state.setValue({ status: 'loading' });
    try {
      const dictionary = await loadDictionary();
      state.setValue({ status: 'ready', dictionary });
    } catch {
      state.setValue({ status: 'failed' });
    }
  }

  startLoad();
  return { state, retryLoad: startLoad };
}
