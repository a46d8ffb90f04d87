import type { Explanation } from '@platetale/shared';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import { ExternalLinkButton } from './ExternalLinkButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ValueRow } from './ValueRow';

interface ExplainableProps {
  /** Called only when the sheet opens. */
  getExplanation(): Explanation;
}

function ExplanationSheet({
  explanation,
  onClose,
}: {
  explanation: Explanation;
  onClose(): void;
}): ReactNode {
  const { title, summary, rows, notes = [], links = [] } = explanation;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text variant="overline" color="muted">
        How this is worked out
      </Text>
      <Text>{summary}</Text>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row, index) => (
            <ValueRow key={index} {...row} />
          ))}
        </RowGroup>
      )}
      {notes.map((note, index) => (
        <Text key={index} variant="caption" color="muted">
          {note}
        </Text>
      ))}
      {links.length > 0 && (
        <Row wrap gap="lg">
          {links.map((link) => (
            <ExternalLinkButton key={link.url} {...link} />
          ))}
        </Row>
      )}
    </BottomSheet>
  );
}

/** Makes `children` a button that opens the "how this is worked out" sheet. */
export function Explainable({ getExplanation, children }: PropsWithChildren<ExplainableProps>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint="Shows how this is worked out"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {children}
      </Touchable>
      {isOpen && <ExplanationSheet explanation={getExplanation()} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
