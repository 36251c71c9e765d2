// The Meditate tab: time listened, and the sessions by kind.
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { meditations } from '@/content/meditations';

import { kinds } from './kinds';
import { Listened } from './Listened';
import { SessionRow } from './SessionRow';
import { useDownloaded } from './useDownloaded';

const voiceCredit =
  'The guide is a synthetic voice, slowed and softened: CMU US SLT ARCTIC HTS, from Carnegie Mellon University and the Nagoya and Tokyo Institutes of Technology.';

export function MeditateScreen() {
  const isDownloaded = useDownloaded();
  return (
    <Screen
      kind="tab"
      title="Meditate"
      subtitle="A little quiet, for five minutes or ninety."
      closingLine={voiceCredit}
    >
      <Listened />
      {Object.entries(kinds).map(([kind, { title }]) => (
        <Section key={kind} title={title}>
          <RowGroup>
            {meditations
              .filter((session) => session.kind === kind)
              .map((session) => (
                <SessionRow key={session.id} session={session} isDownloaded={isDownloaded(session.id)} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
