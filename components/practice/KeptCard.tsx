// A past or unfinished piece of work, with a way to delete it that asks first.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/spacing';

interface Props {
  /** What it is, as in "Delete this practice?". */
  noun: string;
  title: string;
  subtitle: string;
  /** What deleting it takes away. */
  warning: string;
  onDelete: () => Promise<void> | void;
  children?: ReactNode;
}

export function KeptCard({ noun, title, subtitle, warning, onDelete, children }: Props) {
  const [asking, setAsking] = useState(false);
  const deletion = useAction(async () => {
    await onDelete();
    showToast(`The ${noun} was deleted.`);
  });
  return (
    <Card>
      <Inline>
        <Column fill gap="xxs">
          <Text variant="strong">{title}</Text>
          <Text variant="small" ink="muted">
            {subtitle}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          label={`Delete ${noun}: ${title}`}
          onPress={() => setAsking(true)}
          style={styles.inCorner}
        />
      </Inline>
      {children}
      <Dialog
        open={asking}
        title={`Delete this ${noun}?`}
        message={`${warning} This can't be undone.`}
        confirm={{ label: 'Delete', accent: 'red', busy: deletion.busy, onPress: () => deletion.run() }}
        cancelLabel="Keep it"
        onClose={() => setAsking(false)}
      >
        <Problem message={deletion.problem} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({ inCorner: { alignSelf: 'flex-start', marginRight: -space.sm } });
