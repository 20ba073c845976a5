import { createServiceHook } from '../../context/PlatformContext';
import { createRecentLookupService } from '../../services/dictionary/recentLookups';

export const useRecentLookupService = createServiceHook(platform =>
  createRecentLookupService(platform.stores.app),
);
