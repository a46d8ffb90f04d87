import { formatDistance, type DistanceUnit } from '@platetale/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RowGroup } from '../components/Card';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { ListRow } from '../components/ListRow';
import { Screen, ScrollContent } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { BaselineSheet } from '../components/settings/BaselineSheet';
import { useAnalysisOptions } from '../hooks/useAnalysisOptions';
import { useApp } from '../hooks/useApp';
import { useUpdateSettings } from '../hooks/useSettings';
import { useToast } from '../hooks/useToast';

const UNITS: DistanceUnit[] = ['mi', 'km'];
const UNIT_NAMES = { mi: 'Miles', km: 'Kilometres' };

export default function SettingsScreen(): ReactNode {
  const { storage } = useApp();
  const { unit, baselineAnnualMiles } = useAnalysisOptions();
  const updateSettings = useUpdateSettings();
  const { showToast, showError } = useToast();
  const [openSheet, setOpenSheet] = useState<'baseline' | 'clear-cache'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function clearCache(): Promise<void> {
    await storage.reports.removeReports(() => true);
    showToast({ message: 'Saved reports removed' });
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <Section title="Distance unit">
          <SegmentedControl
            label="Distance unit"
            options={UNITS}
            value={unit}
            formatOption={(option) => UNIT_NAMES[option]}
            onChange={(option) => updateSettings({ unit: option }).catch(showError)}
          />
        </Section>
        <Section title="Reports">
          <RowGroup>
            <ListRow
              icon="speedometer-outline"
              title="Average annual mileage"
              detail={`${formatDistance(baselineAnnualMiles, unit)} a year`}
              onPress={() => setOpenSheet('baseline')}
            />
            <ListRow
              icon="trash-outline"
              title="Clear cache"
              detail="Remove saved reports from this phone"
              onPress={() => setOpenSheet('clear-cache')}
            />
          </RowGroup>
        </Section>
        <Section title="PlateTale">
          <RowGroup>
            <ListRow
              icon="information-circle-outline"
              title="About"
              detail="Data sources, privacy and limits"
              onPress={() => router.navigate('/about')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      {openSheet === 'baseline' && <BaselineSheet onClose={closeSheet} />}
      {openSheet === 'clear-cache' && (
        <ConfirmSheet
          title="Remove saved reports?"
          detail="They will need a connection to open again. Your history, notes, reminders and settings stay."
          confirmLabel="Clear cache"
          onConfirm={clearCache}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
