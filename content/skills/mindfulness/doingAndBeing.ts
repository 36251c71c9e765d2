// Balancing doing mind and being mind.
import type { SkillText } from '@/types/skill';

export const doingAndBeing: SkillText = {
  id: 'doing-and-being',
  title: 'Doing Mind and Being Mind',
  icon: 'contrast-outline',
  summary:
    'Doing mind gets things done. Being mind takes in the moment. Practise having a little of each at once.',
  whenToUse:
    'When life has become one long to-do list, or when you are drifting and things that matter are being left undone.',
  example:
    "Alex races through bedtime stories with one eye on the clock. Tonight he still aims for lights out at eight, and he also feels the weight of his son's head on his arm.",
  keywords: [
    'doing mind',
    'being mind',
    'busy',
    'burnout',
    "can't switch off",
    'rushing',
    'to-do list',
    'productivity',
    'drifting',
    'slow down',
    'balance',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Which way I lean',
      text: 'How has today been so far?',
      options: [
        'All tasks, no pauses',
        'Resting, but feeling guilty',
        'Drifting and putting things off',
        'A fair mix',
      ],
    },
    {
      kind: 'timed',
      title: 'Try pure doing',
      text: 'Straighten up the things around you as quickly as you can. Think only about getting it finished.',
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Try pure being',
      text: 'Now stop. There is nothing to finish and nowhere to get to. Let the room be as it is, and just be in it.',
      seconds: 45,
    },
    {
      kind: 'timed',
      title: 'Put them together',
      text: 'Go back to tidying. Keep the goal, and also feel the weight and shape of each thing that you move. This blend is Wise Mind at work.',
      seconds: 60,
    },
    {
      kind: 'write',
      title: 'Where I want both',
      text: 'Pick one daily task. What could remind you to bring in whichever side goes missing?',
      sample: 'Cooking. When I turn on the hob, I will stop and smell what is in the pan.',
    },
  ],
};
