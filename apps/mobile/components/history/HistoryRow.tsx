import {
  formatPounds,
  formatRegistration,
  formatRelativeInstant,
  type IsoDate,
  type SearchEntry,
} from '@platetale/shared';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useDeleteEntry } from '../../hooks/useHistory';
import { getReportPath } from '../../lib/routes';
import { colors, radii, spacing } from '../../lib/theme';
import { BottomSheet } from '../BottomSheet';
import { Button, IconButton } from '../Button';
import { cardStyles } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { VehicleName } from '../Plate';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface EntryProps {
  entry: SearchEntry;
  today: IsoDate;
}

function EntrySummary({ entry, today }: EntryProps): ReactNode {
  const { note } = entry;
  const noteText = note && (note.askingPricePounds ? formatPounds(note.askingPricePounds) : 'Has a note');
  const checkedText = `Checked ${formatRelativeInstant(Date.parse(entry.lastSearchedAt), today)}`;
  return (
    <Column fill gap="sm">
      <VehicleName registration={entry.registration} label={entry.label} />
      <Text variant="caption" color="muted">
        {noteText ? `${checkedText} · ${noteText}` : checkedText}
      </Text>
    </Column>
  );
}

export function HistoryRow({ entry, today }: EntryProps): ReactNode {
  const deleteEntry = useDeleteEntry();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  // The release that ends a swipe also counts as a press, possibly before the next render.
  const isSwipingRef = useRef(false);
  const plateText = formatRegistration(entry.registration);

  function handleSwipeChange(isOpen: boolean): void {
    isSwipingRef.current = isOpen;
    setIsSwipedOpen(isOpen);
  }

  function handleOpen(): void {
    if (!isSwipingRef.current) router.navigate(getReportPath(entry.registration, 'history'));
  }

  function handleDelete(): void {
    setIsMenuOpen(false);
    deleteEntry(entry);
  }

  const renderDeleteAction = (): ReactNode => (
    <Touchable
      aria-label={`Delete ${plateText}`}
      aria-hidden={!isSwipedOpen}
      tabIndex={isSwipedOpen ? 0 : -1}
      onPress={handleDelete}
      style={styles.deleteAction}
    >
      <Icon name="trash-outline" color="ink" />
      <Text variant="bodyStrong" color="ink">
        Delete
      </Text>
    </Touchable>
  );

  return (
    <>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => handleSwipeChange(true)}
        onSwipeableClose={() => handleSwipeChange(false)}
      >
        <Row gap="xs" style={cardStyles.surface}>
          <Touchable onPress={handleOpen} style={[cardStyles.row, styles.openButton]}>
            <EntrySummary entry={entry} today={today} />
          </Touchable>
          <IconButton
            label={`Options for ${plateText}`}
            icon="ellipsis-vertical"
            size={18}
            onPress={() => setIsMenuOpen(!isSwipingRef.current)}
          />
        </Row>
      </Swipeable>
      {isMenuOpen && (
        <BottomSheet title={plateText} onClose={() => setIsMenuOpen(false)}>
          <Button
            label="Delete from History"
            icon="trash-outline"
            variant="destructive"
            onPress={handleDelete}
          />
        </BottomSheet>
      )}
    </>
  );
}

interface SelectableRowProps extends EntryProps {
  isSelected: boolean;
  disabled: boolean;
  onToggle(): void;
}

export function SelectableHistoryRow({
  entry,
  today,
  isSelected,
  disabled,
  onToggle,
}: SelectableRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onToggle}
      style={[cardStyles.surface, cardStyles.row, isSelected && styles.selected]}
    >
      <Row gap="md">
        <EntrySummary entry={entry} today={today} />
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'muted'}
          size={24}
        />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  openButton: { flex: 1, flexDirection: 'row', paddingRight: 0 },
  deleteAction: {
    minWidth: 88,
    alignItems: 'center',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.bad,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent },
});
