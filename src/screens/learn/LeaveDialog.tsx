import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useStrings } from '../../context/UiLanguageContext';
import { lessonStrings } from '../../localization/lessonStrings';

/** While `isEnabled`, asks before any navigation removes the screen, the back button included. */
export function LeaveDialog({
  isEnabled,
}: {
  isEnabled: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const strings = useStrings(lessonStrings);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={strings.leaveTitle}
      message={strings.leaveMessage}
      confirmLabel={strings.leave}
      cancelLabel={strings.stay}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
