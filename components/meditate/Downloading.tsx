// A download's progress, and the way out of it.
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { size } from '@/constants/spacing';

const words = 'Downloading, just this once';

export function Downloading({ fraction, onCancel }: { fraction: number; onCancel: () => void }) {
  useAnnouncement(words);
  return (
    <Inline style={styles.row}>
      <Column fill gap="sm">
        <Text variant="label" ink="muted">
          {words}
        </Text>
        <ProgressBar label="Downloaded" fraction={fraction} />
      </Column>
      <IconButton icon="close" label="Cancel the download" onPress={onCancel} />
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.button } });
