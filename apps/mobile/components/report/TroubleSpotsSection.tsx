import { SYSTEM_LABELS, type ReportAnalysis, type TroubleSpot } from '@platetale/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getSystemPath } from '../../lib/routes';
import { colors, getTint, radii, spacing } from '../../lib/theme';
import { Card } from '../Card';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const LABEL_WIDTH = 86;
const COLUMN_WIDTH = 26;
const INITIAL_GRID_WIDTH = 250;

const MARK_STYLES = {
  failed: { letter: 'F', color: 'ink', backgroundColor: colors.bad },
  advised: { letter: 'A', color: 'caution', backgroundColor: getTint('caution').backgroundColor },
  none: { letter: ' ', color: 'muted', backgroundColor: colors.raised },
} as const;

function describeSpot({ system, marksByYear }: TroubleSpot): string {
  return `${SYSTEM_LABELS[system]}: ${[...marksByYear].map(([year, mark]) => `${mark} in ${year}`).join(', ')}`;
}

export function TroubleSpotsSection({
  analysis: { vehicle, troubleSpots },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(INITIAL_GRID_WIDTH);
  if (troubleSpots.rows.length === 0) return null;

  const columnCount = Math.max(1, Math.floor((gridWidth / fontScale - LABEL_WIDTH) / COLUMN_WIDTH));
  const years = troubleSpots.years.slice(-columnCount);
  const columnStyle = { width: COLUMN_WIDTH * fontScale };
  return (
    <Section title="Trouble spots">
      <Card>
        <View onLayout={(event) => setGridWidth(event.nativeEvent.layout.width || gridWidth)}>
          <View aria-hidden style={styles.row}>
            {years.map((year) => (
              <Text
                key={year}
                variant="caption"
                color="muted"
                align="center"
                style={columnStyle}
              >{`’${String(year).slice(2)}`}</Text>
            ))}
          </View>
          {troubleSpots.rows.map((spot) => (
            <Touchable
              key={spot.system}
              aria-label={describeSpot(spot)}
              onPress={() => router.navigate(getSystemPath(vehicle.registration, spot.system))}
              style={styles.row}
            >
              <Text variant="captionStrong" style={styles.label}>
                {SYSTEM_LABELS[spot.system]}
              </Text>
              {years.map((year) => {
                const { letter, color, backgroundColor } = MARK_STYLES[spot.marksByYear.get(year) ?? 'none'];
                return (
                  <View key={year} style={columnStyle}>
                    <Text
                      variant="captionStrong"
                      color={color}
                      align="center"
                      style={[styles.mark, { backgroundColor }]}
                    >
                      {letter}
                    </Text>
                  </View>
                );
              })}
            </Touchable>
          ))}
        </View>
        <Text
          variant="caption"
          color="muted"
        >{`F failed · A advised · Tap a row for ${years.length < troubleSpots.years.length ? 'all years' : 'details'}`}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  mark: { marginHorizontal: 1.5, paddingVertical: spacing.sm, borderRadius: radii.small, overflow: 'hidden' },
});
