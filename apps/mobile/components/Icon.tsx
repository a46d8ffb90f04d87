import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@platetale/shared';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
