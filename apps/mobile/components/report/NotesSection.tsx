import type { ReportAnalysis } from '@platetale/shared';
import { useState, type ReactNode } from 'react';

import { useVehicleNote } from '../../hooks/useHistory';
import { TextButton } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

export function NotesSection({ analysis: { vehicle } }: { analysis: ReportAnalysis }): ReactNode {
  const note = useVehicleNote(vehicle.registration);
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);
  return (
    <Section title="Your notes" action={note && <TextButton label="Edit" onPress={startEditing} />}>
      {note ? (
        <NoteCard registration={vehicle.registration} />
      ) : (
        <RowGroup>
          <ListRow
            icon="create-outline"
            iconColor="accent"
            title="Add a note"
            detail="Price, advertised mileage or anything else. Never shared."
            onPress={startEditing}
          />
        </RowGroup>
      )}
      {isEditing && <NoteSheet vehicle={vehicle} note={note} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
