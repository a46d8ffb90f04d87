import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SearchFormContext, usePlateForm } from '../hooks/usePlateForm';
import { useReminderMaintenance } from '../hooks/useReminders';
import { colors } from '../lib/theme';

export function AppNavigator(): ReactNode {
  const searchForm = usePlateForm();
  const animation = useReducedMotion() ? 'none' : 'default';
  useReminderMaintenance();
  return (
    <SearchFormContext value={searchForm}>
      <Stack
        screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.page } }}
      />
    </SearchFormContext>
  );
}
