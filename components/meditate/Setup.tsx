// Before a sitting: its length, its soundscape, what to take care over, and Play.
import { useEffect } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { Cautions } from '@/components/practice/Cautions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { accentOf, Backdrop } from './Backdrop';
import { Downloading } from './Downloading';
import { LengthPicker } from './LengthPicker';
import { SoundscapePicker } from './SoundscapePicker';
import { SoundSettings } from './SoundSettings';
import type { Choosing } from './useChoices';
import { useDownloaded } from './useDownloaded';
import type { Playback } from './usePlayer';

export function Setup({ playback, choices, onChoose }: Choosing & { playback: Playback }) {
  const store = useRecordStore();
  const { session, player, downloaded, problem } = playback;
  const accent = accentOf(choices.soundscape);
  useEffect(() => player.warmUp(choices.soundscape), [player, choices.soundscape]);

  const start = () => player.start(choices, store);
  /** A download under way would start the sitting as it was when Play was tapped. */
  const replan: typeof onChoose = (change) => {
    player.cancel();
    onChoose(change);
  };
  return (
    <Screen
      title={session.title}
      subtitle={session.summary}
      backdrop={<Backdrop accent={accent} />}
      footer={
        downloaded === null ? (
          <Inline>
            <Button grow label="Play" icon="play" accent={accent} onPress={start} />
            <SoundSettings
              choices={choices}
              onChoose={onChoose}
              hasSoundscape={choices.soundscape !== null}
            />
          </Inline>
        ) : (
          <Downloading fraction={downloaded} onCancel={player.cancel} />
        )
      }
    >
      <Card>
        <LengthPicker minutes={choices.minutes} accent={accent} onChange={(minutes) => replan({ minutes })} />
      </Card>
      <Card>
        <Heading>Soundscape</Heading>
        <SoundscapePicker value={choices.soundscape} onChange={(soundscape) => replan({ soundscape })} />
      </Card>
      <Cautions skill={session} />
      <Sheet open={problem !== null} title="Not on this phone yet" onClose={player.cancel}>
        <Problem message={problem} />
        <CarryOn session={session} onPress={() => player.startWithoutDownload(choices, store)} />
        <Button label="Try again" look="quiet" onPress={start} />
      </Sheet>
    </Screen>
  );
}

function CarryOn({ session, onPress }: Pick<Playback, 'session'> & { onPress: () => void }) {
  const isDownloaded = useDownloaded();
  const [offer, label] = isDownloaded(session.id)
    ? ['The guide is here, so you can still begin now.', 'Carry on with no soundscape']
    : ['You can still begin now, and read the guidance on screen.', 'Carry on with captions'];
  return (
    <>
      <Text>{offer}</Text>
      <Button label={label} onPress={onPress} />
    </>
  );
}
