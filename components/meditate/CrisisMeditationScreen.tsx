// The session that Crisis opens. It starts at once with what is on the phone, and has nothing to choose or buy.
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Loading';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { crisisMeditation as session } from '@/content/meditations';
import { choicesFor } from '@/services/meditation/choices';

import { Afterwards } from './Afterwards';
import { Backdrop } from './Backdrop';
import { Listening } from './Listening';
import { usePlayer } from './usePlayer';

export function CrisisMeditationScreen() {
  const store = useRecordStore();
  // Not the remembered choices: a voice switched off for sleep must not leave this one silent.
  const [choices, setChoices] = useState(() => choicesFor(session));
  const playback = usePlayer(session, choices);
  const { player, sitting, problem } = playback;
  const start = () => void player.startWithoutDownload(choices, store);
  const onOpen = useEffectEvent(start);
  useEffect(() => onOpen(), []);

  if (!sitting) {
    return (
      <Screen title={session.title} backdrop={<Backdrop accent="blue" />}>
        {!problem && <Loading label="Starting…" />}
        <Problem message={problem}>
          <Button label="Try again" accent="blue" onPress={start} />
        </Problem>
      </Screen>
    );
  }
  if (playback.phase === 'over') {
    return (
      <Afterwards
        playback={playback}
        sitting={sitting}
        message="If things are still hard, you might talk to someone, or stay here a little longer."
      >
        <Button label="Back to help" accent="blue" onPress={() => router.dismissTo('/crisis')} />
        <Button label="Listen again" look="quiet" accent="blue" onPress={start} />
      </Afterwards>
    );
  }
  return (
    <Listening
      playback={playback}
      sitting={sitting}
      choices={choices}
      onChoose={(change) => setChoices({ ...choices, ...change })}
    />
  );
}
