import {
  explainCountdown,
  formatInteger,
  type Countdown,
  type DueStatus,
  type Tone,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTint, spacing } from '../../lib/theme';
import { Card } from '../Card';
import { Explainable } from '../Explainable';
import { ExternalLinkButton } from '../ExternalLinkButton';
import { Icon, TONE_ICONS } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Below this width at the user's text size, the two cards stack. */
const MIN_CARD_WIDTH = 136;

function TextHeadline({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <Text variant="title" color={tone} style={styles.textHeadline}>
      {text}
    </Text>
  );
}

function CountdownHeadline({ countdown, tone }: { countdown: Countdown; tone: Tone }): ReactNode {
  const figure = formatInteger(countdown.daysLeft);
  return (
    <Explainable getExplanation={() => explainCountdown(countdown)}>
      {countdown.daysLeft > 0 ? (
        <View style={styles.countdown}>
          <Text variant="figure" color={tone}>{`${figure} `}</Text>
          <Text variant="bodyStrong" color={tone}>
            {countdown.text.slice(figure.length + 1)}
          </Text>
        </View>
      ) : (
        <TextHeadline text={countdown.text} tone={tone} />
      )}
    </Explainable>
  );
}

export function StatusCard({ title, status }: { title: string; status: DueStatus }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const { label, tone, countdown, details, link } = status;
  return (
    <Card
      role="group"
      aria-label={`${title} status`}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale, borderColor: getTint(tone).borderColor }]}
    >
      <Row spread wrap>
        <Text variant="overline" color="muted">
          {title}
        </Text>
        <Row gap="xs" style={styles.label}>
          {tone !== 'neutral' && <Icon name={TONE_ICONS[tone]} color={tone} size={16} />}
          {countdown && (
            <Text variant="bodyStrong" color={tone}>
              {label}
            </Text>
          )}
        </Row>
      </Row>
      {countdown ? (
        <CountdownHeadline countdown={countdown} tone={tone} />
      ) : (
        <TextHeadline text={label} tone={tone} />
      )}
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="muted">
          {detail}
        </Text>
      ))}
      {link && <ExternalLinkButton {...link} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  label: { flexShrink: 1 },
  textHeadline: { paddingVertical: spacing.md },
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
