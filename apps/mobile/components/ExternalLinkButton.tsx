import type { ExternalLink } from '@platetale/shared';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { useToast } from '../hooks/useToast';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ExternalLinkButton({ label, url }: ExternalLink): ReactNode {
  const { showError } = useToast();
  return (
    <Touchable role="link" onPress={() => openURL(url).catch(showError)}>
      <Row gap="xs">
        <Text variant="captionStrong" color="accent">
          {label}
        </Text>
        <Icon name="open-outline" color="accent" size={14} />
      </Row>
    </Touchable>
  );
}
