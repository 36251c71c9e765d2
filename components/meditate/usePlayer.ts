// A player that lives as long as its screen, and is silent while another screen, such as Crisis, lies over it.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useWatched } from '@/components/data/useWatched';
import { useServices } from '@/components/shell/ServicesContext';
import { volumesFor, type Choices } from '@/services/meditation/choices';
import { createPlayer } from '@/services/meditation/player';
import type { MeditationSession } from '@/types/meditation';

import { useLibrary } from './useLibrary';

export function usePlayer(session: MeditationSession, choices: Choices) {
  const services = useServices();
  const library = useLibrary();
  const isFocused = useIsFocused();
  const [player] = useState(() => createPlayer(services, library, session));
  const state = useStore(player.state);
  const { sitting } = state;
  const phase = useWatched(sitting?.state, () => sitting?.state.getState().phase);

  useEffect(() => player.stop, [player]);
  useEffect(() => sitting?.setVolumes(volumesFor(session, choices)), [sitting, session, choices]);
  useEffect(() => (isFocused ? undefined : player.hold()), [player, isFocused]);

  return { ...state, session, player, phase };
}

export type Playback = ReturnType<typeof usePlayer>;
