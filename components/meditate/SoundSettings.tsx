// The button for volumes, captions and the screen, and the sheet that it opens. Children stand at the sheet's top.
import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';

import { SideButton } from './SideButton';
import type { Choosing } from './useChoices';
import { VolumeSlider } from './VolumeSlider';

interface Props extends Choosing {
  hasSoundscape: boolean;
  children?: ReactNode;
}

export function SoundSettings({ choices, onChoose, hasSoundscape, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SideButton icon="options-outline" label="Sound" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Sound" onClose={() => setOpen(false)}>
        {children}
        <VolumeSlider
          label="Voice volume"
          level={choices.voiceLevel}
          onChange={(voiceLevel) => onChoose({ voiceLevel })}
        />
        {hasSoundscape && (
          <VolumeSlider
            label="Soundscape volume"
            level={choices.soundscapeLevel}
            onChange={(soundscapeLevel) => onChoose({ soundscapeLevel })}
          />
        )}
        <Toggle label="Captions" on={choices.captions} onChange={(captions) => onChoose({ captions })} />
        <Toggle
          label="Keep the screen on"
          hint="The sound carries on if it locks."
          on={choices.screenOn}
          onChange={(screenOn) => onChoose({ screenOn })}
        />
      </Sheet>
    </>
  );
}
