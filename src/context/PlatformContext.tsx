import { createContext, useContext } from 'react';

import type { PlatformServices } from '../services/platform';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform requires a PlatformContext provider');
  }
  return platform;
}

/** Returns a hook for a service that is created on first use, once for the app. */
export function createServiceHook<Service>(
  createService: (platform: PlatformServices) => Service,
): () => Service {
  const services = new WeakMap<PlatformServices, Service>();
  return function useService() {
    const platform = usePlatform();
    const service = services.get(platform) ?? createService(platform);
    services.set(platform, service);
    return service;
  };
}
