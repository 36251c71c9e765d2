// Mindful listening: attention on sound.
import type { SkillText } from '@/types/skill';

export const mindfulListening: SkillText = {
  id: 'mindful-listening',
  title: 'Mindful Listening',
  icon: 'ear-outline',
  summary: 'Let sounds come to you, and hear them as they are before you name or rate them.',
  whenToUse: 'When your head is noisy and you would like something outside yourself to rest on.',
  example:
    "Unable to settle, Yuki lies still and listens: the fridge, a far-off car, a pipe ticking. The neighbour's TV annoys her until she hears it as a murmur that rises and falls.",
  keywords: [
    'listening',
    'sounds',
    'music',
    'noise',
    'hearing',
    'noisy head',
    'quiet',
    'meditation',
    "can't settle",
    'attention',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Choose what to hear',
      text: 'Pick something to listen to at a comfortable volume. If hearing is hard for you, rest a hand on something that hums and follow that.',
      options: ['The room I am in', 'The world outdoors', 'Music without words', 'A song I know well'],
    },
    {
      kind: 'timed',
      title: 'The nearest sound',
      text: 'Find the closest or clearest sound. Never mind what makes it. Is it high or low? Steady or changing?',
      seconds: 40,
    },
    {
      kind: 'timed',
      title: 'The faintest sound',
      text: 'Now listen behind it, for the quietest thing that you can make out.',
      seconds: 40,
    },
    {
      kind: 'timed',
      title: 'Everything at once',
      text: 'Stop searching and let all the sounds arrive. Hear them start and end. When you notice an opinion, go back to the sound itself.',
      seconds: 60,
    },
    {
      kind: 'write',
      title: 'What I had not heard before',
      text: 'Was there anything that you only heard once you listened?',
      sample: 'The fridge has two notes. There are gaps in the traffic.',
    },
  ],
};
