import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { parseDictationUrl } from '../engine/voice/transcriptFile';
import type { RootNavigation } from './routes';

/** On iOS, deletes the last run's transcript, and opens dictation when the keyboard asks. */
export function useDictationLinks(): void {
  const { dictation } = usePlatform();
  const navigation = useNavigation<RootNavigation>();
  useEffect(() => {
    // A transcript that cannot be deleted still expires.
    dictation?.deleteTranscript().catch(() => {});
    return dictation?.subscribeToUrls(url => {
      const language = parseDictationUrl(url);
      if (language) {
        navigation.navigate('Dictation', { language });
      }
    });
  }, [dictation, navigation]);
}
