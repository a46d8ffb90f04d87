import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radii } from '../lib/theme';
import { Column } from './Layout';

export function SkeletonBlock({
  height,
  width = '100%',
}: {
  height: number;
  width?: DimensionValue;
}): ReactNode {
  return <View style={[styles.block, { height, width }]} />;
}

export function Skeleton({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Column gap="md" accessible role="progressbar" aria-label={label}>
      {children}
    </Column>
  );
}

export function ListSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading">
      <SkeletonBlock height={72} />
      <SkeletonBlock height={72} />
      <SkeletonBlock height={72} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ block: { backgroundColor: colors.raised, borderRadius: radii.card } });
