import { createObservable, type Observable } from '../observable';
import type { InputMethodStatus, PlatformServices } from '../platform';

const UNFINISHED_STATUS: InputMethodStatus = {
  isEnabled: false,
  isSelected: false,
};

/**
 * Tracks whether the keyboard is enabled and selected. The value is null until
 * the first answer, and is re-read when the app returns to the foreground.
 */
export function createSetupStatus({
  inputMethod,
  lifecycle,
}: PlatformServices): Observable<InputMethodStatus | null> {
  const status = createObservable<InputMethodStatus | null>(null);

  function refreshStatus(): void {
    inputMethod
      .getStatus()
      .then(status.setValue, () =>
        status.setValue(status.getValue() ?? UNFINISHED_STATUS),
      );
  }

  inputMethod.subscribe(refreshStatus);
  lifecycle.subscribe(isForeground => {
    if (isForeground) {
      refreshStatus();
    }
  });
  refreshStatus();
  return status;
}
