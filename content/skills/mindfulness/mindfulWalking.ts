// Mindful walking: attention on movement.
import type { SkillText } from '@/types/skill';

export const mindfulWalking: SkillText = {
  id: 'mindful-walking',
  title: 'Mindful Walking',
  icon: 'footsteps-outline',
  summary: 'Feel each step as you take it. This is mindfulness for times when sitting still is too much.',
  whenToUse:
    'When you are restless, or have a short way to go anyway. If you use a wheelchair, follow each push or the feel of the ground rolling by.',
  example:
    'Carmen usually gets back from walking the dog with no memory of the way. Today, from her gate to the postbox, she feels each heel land. She notices for the first time that the pavement slopes.',
  keywords: [
    'walking',
    'walk',
    'walking meditation',
    'movement',
    'restless',
    "can't sit still",
    'outside',
    'commute',
    'pacing',
    'clear my head',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Pick a path',
      text: 'Choose somewhere safe, away from traffic. Read each instruction while you are still, then look up and move.',
      options: ['Across the room and back', 'Along a hallway', 'Round a garden or yard', 'A quiet path'],
    },
    {
      kind: 'timed',
      title: 'Before you move',
      text: 'Shift your weight slowly to the left, then to the right. Feel the small changes that keep you balanced.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Slowly',
      text: 'Set off at half your usual speed. Feel your heel land, your foot roll and your toes push off. On wheels, feel each start and glide.',
      seconds: 90,
    },
    {
      kind: 'timed',
      title: 'At your own pace',
      text: 'Go back to your normal speed. Keep part of your attention on moving, and let in the air, the light and the sounds as well.',
      seconds: 90,
    },
    {
      kind: 'write',
      title: 'One thing I would have missed',
      text: 'Come to a stop. What did you notice that you would usually pass by?',
      sample: 'How much my arms swing. A blackbird on the fence.',
    },
  ],
};
