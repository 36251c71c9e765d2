// What stands where there is nothing yet, and what to do next.
import type { ReactNode } from 'react';

import type { Accent } from '@/constants/colors';
import type { IconName } from '@/types/icon';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, accent, title, message, children }: Props) {
  return (
    <Card>
      <Column centred gap="sm">
        <IconTile name={icon} accent={accent} />
        <Text variant="strong" centred>
          {title}
        </Text>
        <Text variant="small" ink="muted" centred>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
