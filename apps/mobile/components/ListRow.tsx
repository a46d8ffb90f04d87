import type { ReactNode } from 'react';

import type { ColorName } from '../lib/theme';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  accessory?: ReactNode;
  /** Read after the row's text, for meaning that only the icon's colour shows. */
  accessibilityHint?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  iconColor,
  accessory,
  accessibilityHint,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={cardStyles.row}>
      {icon && <Icon name={icon} color={iconColor} size={24} />}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {accessory}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} accessibilityHint={accessibilityHint}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
