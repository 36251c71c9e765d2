// Mindfulness of Current Emotions: feeling an emotion in the body without fighting or feeding it.
import type { SkillText } from '@/types/skill';

export const currentEmotion: SkillText = {
  id: 'current-emotion',
  title: 'Mindfulness of Current Emotions',
  icon: 'water-outline',
  summary: 'Let a feeling be in your body for a while, without fighting it, feeding it or acting on it.',
  whenToUse:
    'When you are worn out from pushing a feeling away, or afraid of what would happen if you let it in. If it\'s overwhelming, start with a skill from "I\'m struggling".',
  example:
    "A song in the supermarket brings Nell's grief up. Back in the parked car, she lets her throat ache and pays attention. It swells, eases, swells again, and she is still there.",
  keywords: [
    'MCE',
    'sit with feelings',
    'ride the wave',
    'feel my feelings',
    'allow',
    'let it pass',
    'grief',
    'suppressing',
    'emotional pain',
    'heartbreak',
    'letting go of suffering',
    'grieving',
    'heartbroken',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Make a little room',
      text: "Stop what you're doing and sit or lean somewhere comfortable. For a few minutes, there is nothing to solve.",
    },
    {
      kind: 'choose',
      title: 'Where it sits',
      text: 'Where in your body is the feeling easiest to find?',
      options: [
        'Face or jaw',
        'Throat',
        'Chest',
        'Stomach',
        'Shoulders or back',
        'Hands or legs',
        'All over',
        'Nowhere clear',
      ],
    },
    {
      kind: 'timed',
      title: 'Get to know it',
      text: 'Rest your attention there, or on your hands if nowhere stands out. How big is the feeling? Is it warm or cool, still or moving? When you drift into the story of why, come back to the body.',
      seconds: 45,
    },
    {
      kind: 'breathing',
      title: 'Let it stay',
      text: "Imagine each breath making some space around the feeling. You aren't pushing it out or holding it in.",
      pace: { in: 4, out: 5 },
      breaths: 6,
    },
    {
      kind: 'timed',
      title: 'Watch it move',
      text: 'Keep it company. It may rise, fall or stay the same, and none of those is wrong. If an urge comes, notice it without acting on it. You can stop if it gets too much.',
      seconds: 90,
    },
    {
      kind: 'write',
      title: 'What I noticed',
      text: 'Describe what the feeling did while you watched.',
      sample: 'It was a hard lump, then more of an ache. It came and went twice.',
    },
    {
      kind: 'read',
      title: 'Leave on kind terms',
      text: 'Tell yourself, "This is one thing I feel, and there is more to me." Then look around and find something ordinary to rest your eyes on.',
    },
  ],
};
