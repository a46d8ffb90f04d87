import type { FindingKind } from '@platetale/shared';

import type { IconName } from '../Icon';

export const FINDING_ICONS: Record<FindingKind, IconName> = {
  'mileage-discrepancy': 'alert-circle-outline',
  'heavy-use': 'speedometer-outline',
  'unresolved-failure': 'close-circle-outline',
  'outstanding-recall': 'megaphone-outline',
  'export-marker': 'boat-outline',
  'dangerous-defect': 'warning-outline',
  'structural-corrosion': 'water-outline',
  'repeated-failure': 'repeat-outline',
  'recurring-advisory': 'refresh-outline',
  'advisory-became-failure': 'trending-down-outline',
  'latest-advisories': 'construct-outline',
  'mot-gap': 'calendar-outline',
  'recent-logbook': 'document-text-outline',
};
