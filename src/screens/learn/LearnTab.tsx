import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { useStackOptions } from '../../navigation/useStackOptions';
import { AlphabetChartScreen } from './AlphabetChartScreen';
import { LessonListScreen } from './LessonListScreen';
import type { LearnParamList } from './routes';
import { SymbolScreen } from './SymbolScreen';

const Stack = createStackNavigator<LearnParamList>();

export function LearnTab(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="LessonList" component={LessonListScreen} />
      <Stack.Screen name="AlphabetChart" component={AlphabetChartScreen} />
      <Stack.Screen name="Symbol" component={SymbolScreen} />
    </Stack.Navigator>
  );
}
