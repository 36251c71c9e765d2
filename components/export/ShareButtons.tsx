// The two ways to share, and how the one under way is going.
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import type { Exporting, Format } from './useExport';

export function ShareButtons({ canShare, making, problem, share }: Exporting) {
  const progress = making && `Making your ${making}…`;
  useAnnouncement(progress);
  const buttonFor = (format: Format) => ({
    label: `Share ${format}`,
    busy: making === format,
    disabled: !canShare[format],
    onPress: () => share(format),
  });
  return (
    <>
      <Problem message={problem} />
      {progress && (
        <Text role="status" variant="small" ink="muted" centred>
          {progress}
        </Text>
      )}
      <Inline wrap>
        <Button look="soft" grow {...buttonFor('CSV')} />
        <Button icon="share-outline" grow {...buttonFor('PDF')} />
      </Inline>
    </>
  );
}
