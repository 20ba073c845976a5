import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useStrings } from '../context/UiLanguageContext';
import { commonStrings } from '../localization/commonStrings';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that loses something. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(commonStrings);
  return (
    <Dialog isVisible={isVisible} title={title} onDismiss={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      <View style={tw`flex-row flex-wrap gap-2 mt-2`}>
        <Button
          variant="tinted"
          label={cancelLabel ?? strings.cancel}
          onPress={onCancel}
          style={tw`grow max-w-full`}
        />
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
          style={tw`grow max-w-full`}
        />
      </View>
    </Dialog>
  );
}
