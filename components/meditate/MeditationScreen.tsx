// A session from the Meditate tab: choosing, listening, and afterwards.
import type { SoundscapeId } from '@middlewater/core/media';
import { Redirect } from 'expo-router';
import { useState } from 'react';

import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import type { MeditationSession } from '@/types/meditation';

import { Afterwards } from './Afterwards';
import { accentOf } from './Backdrop';
import { Downloading } from './Downloading';
import { Listening } from './Listening';
import { Setup } from './Setup';
import { SoundscapePicker } from './SoundscapePicker';
import { useChoices } from './useChoices';
import { usePlayer } from './usePlayer';

export function MeditationScreen({ session }: { session: MeditationSession }) {
  const feature = { type: 'media', id: session.id } as const;
  // Decided once, so that premium running out never ends a sitting half way.
  const [allowed] = useState(useAccess().may(feature));
  return allowed ? <Meditation session={session} /> : <Redirect href={paywallFor(feature)} />;
}

function Meditation({ session }: { session: MeditationSession }) {
  const choosing = useChoices(session);
  const playback = usePlayer(session, choosing.choices);
  const { player, sitting, soundscape, downloaded } = playback;

  function changeSoundscape(wanted: SoundscapeId | null) {
    choosing.onChoose({ soundscape: wanted });
    void player.changeSoundscape(wanted);
  }

  if (!sitting) return <Setup playback={playback} {...choosing} />;
  if (playback.phase === 'over') {
    return (
      <Afterwards
        playback={playback}
        sitting={sitting}
        message="However it went, you made room for it. There is no hurry to move on."
      >
        <Button label="Done" accent={accentOf(soundscape)} onPress={goBack} />
      </Afterwards>
    );
  }
  return (
    <Listening playback={playback} sitting={sitting} {...choosing}>
      <SoundscapePicker value={soundscape} onChange={changeSoundscape} />
      {downloaded !== null && <Downloading fraction={downloaded} onCancel={player.cancel} />}
      <Problem message={playback.problem} />
    </Listening>
  );
}
