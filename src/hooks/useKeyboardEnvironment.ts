import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import type { EngineEvent, Environment } from '../engine/protocol';

/** Sends the `environment` event on mount and whenever one of its values changes. */
export function useKeyboardEnvironment(
  sendEvent: (event: EngineEvent) => void,
  {
    platform,
    width,
    isDeviceDark,
  }: Pick<Environment, 'platform' | 'width' | 'isDeviceDark'>,
): void {
  const { width: screenWidth, height: screenHeight } = useWindowDimensions();
  useEffect(() => {
    sendEvent({
      type: 'environment',
      environment: {
        platform,
        width,
        screenWidth,
        screenHeight,
        isDeviceDark,
        isScreenReaderEnabled: false,
        needsNextKeyboardKey: platform === 'ios',
        hasFullAccess: true,
        isStorageAvailable: true,
      },
    });
  }, [sendEvent, platform, width, screenWidth, screenHeight, isDeviceDark]);
}
