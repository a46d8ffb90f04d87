import { SEVERITY_STYLES, type HistoryVerdict, type ReportAnalysis } from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getFindingsPath } from '../../lib/routes';
import { TextButton } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { FINDING_ICONS } from './findingIcons';

const TOP_FINDING_COUNT = 3;

export function VerdictRow({ verdict: { kind, title, detail } }: { verdict: HistoryVerdict }): ReactNode {
  const isClean = kind === 'clean';
  return (
    <ListRow
      icon={isClean ? 'checkmark-circle-outline' : 'help-circle-outline'}
      iconColor={isClean ? 'good' : 'muted'}
      title={title}
      detail={detail}
    />
  );
}

export function FindingsSection({
  analysis: { vehicle, findings, verdict },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  const openFindings = (): void => router.navigate(getFindingsPath(vehicle.registration));
  return (
    <Section
      title="What to know"
      action={
        findings.length > 1 && <TextButton label={`See all ${findings.length}`} onPress={openFindings} />
      }
    >
      <RowGroup>
        {findings.slice(0, TOP_FINDING_COUNT).map(({ id, kind, severity, title, detail }) => (
          <ListRow
            key={id}
            icon={FINDING_ICONS[kind]}
            iconColor={SEVERITY_STYLES[severity].tone}
            accessibilityHint={SEVERITY_STYLES[severity].label}
            title={title}
            detail={detail}
            onPress={openFindings}
          />
        ))}
        {verdict && <VerdictRow verdict={verdict} />}
      </RowGroup>
    </Section>
  );
}
