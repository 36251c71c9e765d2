// Myths About Emotions: questioning a learned rule about feelings.
import type { SkillText } from '@/types/skill';

export const emotionMyths: SkillText = {
  id: 'emotion-myths',
  title: 'Myths About Emotions',
  icon: 'cloudy-outline',
  summary: 'Spot an old rule you carry about feelings, and try out a fairer one.',
  whenToUse:
    'When you call yourself weak or dramatic for having a feeling, or believe you have no choice but to act on it.',
  example:
    'Marcus grew up hearing that crying is weak. Then he remembers his friend weeping through a funeral speech, and how brave it looked. He tries a new line: "Strong people cry too."',
  keywords: [
    'beliefs',
    'emotion myths',
    'weak',
    'dramatic',
    "shouldn't feel this",
    'crying',
    'bottling up',
    'rules about feelings',
    'out of control',
    'ashamed of crying',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'The rule I carry',
      text: "Many of us pick up rules about feelings that don't hold up. Which of these sounds most like your inner voice?",
      options: [
        "Strong people don't get upset",
        "If I start crying, I'll never stop",
        'If I feel it, it must be true',
        'I need a good reason to feel this',
        "Others have it worse, so I can't complain",
        'I have to act on what I feel',
        "I wouldn't be me if I were calmer",
        'A different rule',
      ],
    },
    {
      kind: 'write',
      title: 'Where I learned it',
      text: 'Where might you have picked this up? It may have helped you get by at the time.',
      sample: 'At home, whoever cried got teased. Hiding it kept me out of trouble.',
    },
    {
      kind: 'write',
      title: "A time it wasn't true",
      text: "Recall one moment that doesn't match the rule. It can be from your life or someone else's.",
      sample: "Dev cried all through his speech, and I've never respected him more.",
    },
    {
      kind: 'write',
      title: 'A fairer rule',
      text: 'Write a new version that you can at least half believe.',
      sample: 'I can be upset and still be someone people rely on.',
    },
    {
      kind: 'timed',
      title: 'Try it on',
      text: "Repeat your new rule slowly. If the old one argues back, that's to be expected. It has had years more practice.",
      seconds: 30,
    },
  ],
};
