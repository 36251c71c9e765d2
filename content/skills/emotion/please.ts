// PLEASE: looking after the body so that emotions have less of a head start.
import type { SkillText } from '@/types/skill';

export const please: SkillText = {
  id: 'please',
  title: 'PLEASE',
  icon: 'leaf-outline',
  summary: 'Feelings hit harder when your body is run down. Check five basics and tend to one.',
  whenToUse:
    'When small things are getting to you more than usual, or as a daily check. The letters stand for treating physical illness (PL), balanced eating (E), avoiding mood-altering substances (A), balanced sleep (S) and exercise (E).',
  example:
    "Ivan is close to tears over a jammed printer. He counts up five hours' sleep, three coffees and no lunch. He eats a sandwich before deciding that he hates his job.",
  keywords: [
    'ABC PLEASE',
    'self-care',
    'tired',
    'hungry',
    'run down',
    'sick',
    'medication',
    'eating',
    'exercise',
    'caffeine',
    'alcohol',
    'irritable',
    'vulnerability',
    'exhausted',
    'hungover',
  ],
  cautions: ['EX'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'PL: Treating physical illness',
      text: "Start with your health. Is anything here waiting for attention? If you've missed medicine, ask a pharmacist or doctor before you catch up.",
      options: [
        'I feel unwell',
        "I'm in pain",
        "I've missed prescribed medicine",
        "I'm putting off an appointment",
        'Nothing just now',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'E: Eating',
      text: 'Regular meals can help keep mood steadier. How has eating been today? Whatever the answer, you still need your next meal. If you have a meal plan from a professional, go by that.',
      options: [
        'Regular and enough',
        'Long gaps or too little',
        'More than felt comfortable',
        'All over the place',
      ],
    },
    {
      kind: 'choose',
      title: 'A: Avoiding mood-altering substances',
      text: 'Have any of these been affecting your mood? Keep taking medicine as prescribed. If you use alcohol, sedatives or opioids heavily or most days, see a doctor before cutting down: stopping suddenly can be dangerous.',
      options: ['Caffeine', 'Alcohol', 'Nicotine', 'Cannabis', 'Other drugs', 'None of them'],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'S: Sleep',
      text: 'Think back over the last three nights. Which is closest?',
      options: [
        'Mostly rested',
        'Too little',
        'Broken',
        'A lot, and still tired',
        'Different hours each night',
      ],
    },
    {
      kind: 'choose',
      title: 'E: Exercise',
      text: 'Any movement that suits your body counts, and so does resting when you need to. How much have you moved lately?',
      options: ['About right for me', 'A little', 'Hardly at all', 'More than is good for me'],
    },
    {
      kind: 'write',
      title: 'One thing for my body',
      text: 'Choose just one of the five. What small kindness could you do for it today?',
      sample: 'Eat a proper lunch, away from my desk.',
    },
    {
      kind: 'timed',
      title: 'Set it up',
      text: 'Use this minute to make it easier. You might put out some food, find your shoes or set a bedtime reminder.',
      seconds: 60,
    },
  ],
};
