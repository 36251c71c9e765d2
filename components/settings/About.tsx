// The policy pages, and what Middlewater is not.
import { useServices } from '@/components/shell/ServicesContext';
import { Icon } from '@/components/ui/Icon';
import { Notice, Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/components/ui/useAction';
import { disclaimer } from '@/content/disclaimer';

const pages = [
  { path: '/privacy', title: 'Privacy policy', icon: 'hand-left-outline' },
  { path: '/terms', title: 'Terms of use', icon: 'document-text-outline' },
] as const;

export function About() {
  const { openPage, apiUrl } = useServices();
  const open = useAction((path: string) => openPage(apiUrl + path));
  return (
    <>
      <RowGroup>
        {pages.map(({ path, ...row }) => (
          <Row
            key={path}
            {...row}
            accent="muted"
            trailing={<Icon name="open-outline" size={18} />}
            onPress={() => open.run(path)}
          />
        ))}
      </RowGroup>
      <Problem message={open.problem} />
      <Notice message={disclaimer} />
    </>
  );
}
