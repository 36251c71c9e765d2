// Build Mastery: a small daily stretch, the B of ABC.
import type { SkillText } from '@/types/skill';

export const buildMastery: SkillText = {
  id: 'build-mastery',
  title: 'Build Mastery',
  icon: 'trending-up-outline',
  summary:
    "Finish a small task that takes some effort. Done most days, this can remind you that you're capable.",
  whenToUse:
    'When you feel useless or helpless, or your confidence has worn thin. It is the B in ABC PLEASE, and what counts as a stretch changes from day to day.',
  example:
    "Kit feels he can't do anything right. Sorting the whole flat is too much, so he fixes the cupboard door that has hung loose since spring. He opens it twice more, just to enjoy it.",
  keywords: [
    'ABC',
    'confidence',
    'accomplishment',
    'achievement',
    'useless',
    'helpless',
    'failure',
    'competent',
    'small wins',
    'self-esteem',
    'challenge',
    "can't do anything right",
    'feel stupid',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: "Where I'd like a win",
      text: 'Pick an area where getting something done would feel good.',
      options: [
        'My home',
        'Paperwork or money',
        'Work or study',
        'Cooking',
        'A craft or instrument',
        'Looking after myself',
        'Being with people',
      ],
    },
    {
      kind: 'write',
      title: "Today's task",
      text: "Name one task with a clear finish, so you'll know when it's done.",
      sample: 'Tighten the hinge on the cupboard door.',
    },
    {
      kind: 'choose',
      title: 'Its size',
      text: "Aim for something that takes effort and that you can probably do. If yours is too easy, add a bit. If it's too much, halve it.",
      options: ['A stretch, and possible', "Too easy, so I'll add a bit", "Too much, so I'll halve it"],
    },
    {
      kind: 'timed',
      title: 'Work at it',
      text: 'Give your task five minutes. Clumsy is fine. If you want to keep going after the timer, do.',
      seconds: 300,
    },
    {
      kind: 'write',
      title: "Credit where it's due",
      text: 'What did that take from you, finished or not? Say it as you would to a friend who had done the same.',
      sample: "You stuck with it when the screw wouldn't turn. That took patience.",
    },
    {
      kind: 'write',
      title: 'One notch up',
      text: 'What would be slightly harder, for next time? If today was a struggle, go one notch down.',
      sample: 'Put up the shelf in the hall.',
    },
  ],
};
