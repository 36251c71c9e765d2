// For bedtime. It asks less as it goes on, and its close does not rouse the listener.
import type { MeditationText } from '@/types/meditation';

export const windingDown: MeditationText = {
  id: 'winding-down',
  kind: 'reset',
  title: 'Winding down',
  summary: 'Set the day aside and let the body grow heavy. It is fine to fall asleep.',
  icon: 'moon-outline',
  defaultMinutes: 30,
  isForSleep: true,
  cautions: ['IN'],
  script: {
    opening: [
      'It is the end of the day. Lie down if you like, and leave a light on if that feels better.',
      'You can put the phone aside. Your eyes can be open or closed.',
      'There is no need to try to sleep. Resting is enough, and you can stop listening at any time.',
    ],
    middle: [
      [
        'Make any small change that would help. The pillow, the covers, the place for your arms.',
        'Notice where you are warmest.',
        'Listen to the ordinary sounds of this place at night.',
      ],
      [
        'Whatever happened today, there is no more of it to do.',
        'If there was one decent moment, however small, you might visit it again.',
        'If it was a hard day, you have reached the end of it.',
      ],
      [
        'Imagine a shelf by the door. Anything unfinished can go there until morning.',
        'Put things on it one at a time. There is plenty of room.',
        'If a worry climbs down again, carry it back, kindly.',
      ],
      [
        'Let your forehead be smooth. Let your jaw be loose.',
        'Your eyes have nothing more to look for.',
        'The pillow can take the whole weight of your head.',
      ],
      [
        'Let your shoulders and your arms grow heavy.',
        'Heavy at the elbows. Heavy at the wrists.',
        'Your hands have finished their work for today.',
      ],
      [
        'Let that heaviness spread down to your knees, and your feet.',
        'There is nowhere they need to take you.',
        'All of your weight can rest now.',
      ],
      [
        'Picture a quiet shore at dusk. Small waves come in, and slide away.',
        'The light is going slowly from the water.',
        'The stones are still warm from the day.',
      ],
      [
        'Nothing to follow now. Only resting.',
        'Thoughts can blur, and trail off.',
        'Awake or asleep, you can stay just as you are.',
      ],
    ],
    reminders: [
      'There is no hurry.',
      'That can wait for the morning.',
      'If you are still awake, that is all right. This is rest too.',
      'Turn over, if you would like to.',
      'One easy breath, and then another.',
      'A little heavier. A little slower.',
      'Nothing is needed from you.',
    ],
    closing: ['The words are ending now. There will be one soft bell, and no need to move.', 'Good night.'],
  },
};
