// Walking the middle path between everyday extremes.
import type { SkillText } from '@/types/skill';

export const everydayMiddlePath: SkillText = {
  id: 'everyday-middle-path',
  title: 'Walking the Middle Path',
  icon: 'git-merge-outline',
  summary:
    'Notice where you have tipped to one extreme, and find a way that keeps what is true on both sides.',
  whenToUse:
    'When you swing between all and nothing: strict then careless, overwhelmed then numb, pushing yourself then giving up.',
  example:
    "Jess either studies until 2 a.m. or doesn't open a book for a week. She cares about the course, and she needs rest. She tries stopping at nine, with Saturdays off.",
  keywords: [
    'middle path',
    'balance',
    'all or nothing',
    'black and white',
    'extremes',
    'perfectionism',
    'both and',
    'moderation',
    'overdoing it',
    'synthesis',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Find the seesaw',
      text: 'Which pair is most out of balance for you at the moment?',
      options: [
        'Logic and feeling',
        'Working and resting',
        'Strict rules and no rules',
        'Changing and accepting myself',
        'Leaning on others and coping alone',
      ],
    },
    {
      kind: 'write',
      title: 'Which end I am on',
      text: 'Say what you actually do, without calling yourself names.',
      sample: 'I have worked every evening for two weeks and turned down every invitation.',
    },
    {
      kind: 'write',
      title: 'What each side has right',
      text: 'Both ends are looking after something. Write what is true of each, joined by "and".',
      sample: 'I want to do this job well, and I need time with people.',
    },
    {
      kind: 'timed',
      title: 'Hold one in each hand',
      text: 'Imagine one truth resting in each palm. Feel the weight of both. Neither has to win.',
      seconds: 30,
    },
    {
      kind: 'write',
      title: 'One step towards the middle',
      text: "What could you do this week that honours both? It needn't be exactly halfway. Watch out for leaping to the other extreme.",
      sample: 'Work late on Monday and Tuesday, and see Priya on Thursday.',
    },
  ],
};
