import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Spoken by screen readers. */
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row rounded-button bg-surfaceMuted`}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={tw`flex-1 p-1`}
          >
            <View
              style={tw`grow justify-center p-1 rounded-[10px] bg-${
                isSelected ? 'primary' : 'surfaceMuted'
              }`}
            >
              <AppText
                size={14}
                isBold
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                style={tw`text-center`}
              >
                {labels[value]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
