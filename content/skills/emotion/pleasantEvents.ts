// Pleasant Events: accumulating positive emotions in the short term, the A of ABC.
import type { SkillText } from '@/types/skill';

export const pleasantEvents: SkillText = {
  id: 'pleasant-events',
  title: 'Pleasant Events',
  icon: 'ice-cream-outline',
  summary:
    'Put one small, enjoyable thing into today on purpose. Good moments can add up to a cushion for hard ones.',
  whenToUse:
    'When life has become all chores and coping, or as a daily habit. It is the A in ABC PLEASE: Accumulate, or build up, good feelings.',
  example:
    "Hana can't remember when she last did something for fun. She takes her tea onto the back step for ten minutes, with the crossword and without her phone.",
  keywords: [
    'ABC',
    'accumulate positives',
    'accumulating positive emotions',
    'pleasant activities',
    'fun',
    'enjoy',
    'bored',
    'nothing to look forward to',
    'treat',
    'hobby',
    'self-care',
    'cheer myself up',
    'things to do',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'What appeals today',
      text: 'Pick what sounds nicest. If nothing does, go with something that you used to like.',
      options: [
        'Fresh air',
        'Music',
        'Making something',
        'A chat',
        'Time with an animal',
        'A bath or shower',
        'A story or a film',
        'A game or puzzle',
        'Cooking',
        'Going somewhere new',
      ],
    },
    {
      kind: 'write',
      title: 'My small plan',
      text: 'Decide what, where and when. Ten minutes that cost nothing is plenty.',
      sample: 'Tea and the crossword on the back step, at four.',
    },
    {
      kind: 'choose',
      title: 'What might talk me out of it',
      text: "Spot the thought most likely to cancel your plan. You can have that thought and still go. Nice things don't have to be earned.",
      options: [
        "I don't deserve it",
        "There's too much to do",
        "I won't enjoy it",
        "I'm too tired",
        'Other people need me',
        "Nothing, I'm looking forward to it",
      ],
    },
    {
      kind: 'timed',
      title: 'Try a little now',
      text: 'Try a tiny version straight away: one song, one page, a look out of the window. Let it be the only thing you are doing.',
      seconds: 120,
    },
    {
      kind: 'write',
      title: 'One for tomorrow',
      text: "Small and often tends to help more than big and rare. What could tomorrow's nice thing be?",
      sample: 'Walk home the long way, past the gardens.',
    },
  ],
};
