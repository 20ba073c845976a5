import type { ComponentPropsWithRef, ReactElement } from 'react';

import { useTheme } from '../context/ThemeContext';
import { useStrings } from '../context/UiLanguageContext';
import { commonStrings } from '../localization/commonStrings';
import { AppTextInput } from './AppTextInput';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends ComponentPropsWithRef<typeof AppTextInput> {
  /** The placeholder and the spoken label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search box with a clear button. `children` are further buttons at its end. */
export function SearchField({
  label,
  children,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { tw } = useTheme();
  const strings = useStrings(commonStrings);
  return (
    <Card style={tw`flex-row items-center pl-4`}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        {...inputProps}
        style={tw`flex-1 min-w-0 min-h-12 px-3 py-0 text-[16px]`}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={strings.clearSearch}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {children}
    </Card>
  );
}
