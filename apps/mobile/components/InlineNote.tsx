import type { Tone } from '@platetale/shared';
import type { ReactNode } from 'react';

import { Icon, TONE_ICONS, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface InlineNoteProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  role?: 'alert';
}

export function InlineNote({
  text,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  role,
}: InlineNoteProps): ReactNode {
  return (
    <Row role={role} aria-live={role && 'polite'}>
      <Icon name={icon} color={tone} size={16} />
      <Text variant={tone === 'neutral' ? 'caption' : 'captionStrong'} color={tone}>
        {text}
      </Text>
    </Row>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? <InlineNote text={message} tone="bad" role="alert" /> : null;
}
