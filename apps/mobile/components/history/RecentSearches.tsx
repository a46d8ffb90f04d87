import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useHistory } from '../../hooks/useHistory';
import { usePrefetchReport } from '../../hooks/useSavedReport';
import { getReportPath } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { cardStyles } from '../Card';
import { MessageState } from '../MessageState';
import { Plate } from '../Plate';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const RECENT_COUNT = 5;

export function RecentSearches(): ReactNode {
  const { data: entries = [], isPending } = useHistory();
  const prefetchReport = usePrefetchReport();
  if (isPending) return null;
  if (entries.length === 0) {
    return (
      <MessageState
        icon="car-sport-outline"
        title="Enter or scan a plate"
        detail="See its failures, advisories and mileage, and what they mean. Reports are saved, so they open without signal."
      />
    );
  }
  return (
    <Section title="Recent">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {entries.slice(0, RECENT_COUNT).map(({ registration, label }) => (
          <Touchable
            key={registration}
            onPressIn={() => prefetchReport(registration)}
            onPress={() => router.navigate(getReportPath(registration))}
            style={[cardStyles.surface, styles.card]}
          >
            <Plate registration={registration} />
            <Text variant="caption" color="muted" numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { minWidth: 142, maxWidth: 220, gap: spacing.sm, padding: spacing.md },
});
