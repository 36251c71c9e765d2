// Sleep Hygiene: habits that make sleep likelier, and a plan for lying awake.
import type { SkillText } from '@/types/skill';

export const sleepHabits: SkillText = {
  id: 'sleep-habits',
  title: 'Sleep Hygiene',
  icon: 'bed-outline',
  summary:
    "You can't force sleep, but you can make room for it. Set up your night and have a plan for lying awake.",
  whenToUse:
    "When it's hard to drop off or stay asleep. If that goes on for weeks, or you barely sleep and feel full of energy, talk to a doctor.",
  example:
    'At 2 am Grace is working out how few hours she has left. She turns the clock round, sits in the next room with a dull book, and goes back to bed once her eyes are heavy.',
  keywords: [
    "can't sleep",
    'insomnia',
    'sleep habits',
    'awake at night',
    'bedtime',
    'tired',
    'racing thoughts',
    '3am',
    'wind down',
    'lying awake',
    'routine',
    "can't fall asleep",
    'keep waking up',
    'sleepless',
    'trouble sleeping',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'What keeps me up',
      text: 'Pick anything that may be getting between you and sleep.',
      options: [
        'A busy mind',
        'My phone',
        'Late caffeine or nicotine',
        'Alcohol',
        'Long naps',
        'Changing hours',
        'Noise, light or heat',
        'Hunger or a heavy meal',
        'Pain',
        'Bad dreams, or not feeling safe',
        "I don't know",
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'One change to try',
      text: "Choose one habit to try for a week. If it's the middle of the night, this can start tomorrow.",
      options: [
        'Get up at the same time daily',
        'Get daylight in the morning',
        'No caffeine after lunch',
        'Skip or shorten naps',
        'Screens off before bed',
        'A cooler, darker room',
        'Keep work out of bed',
      ],
    },
    {
      kind: 'write',
      title: 'Left for the morning',
      text: 'Write down whatever your mind keeps circling. It will be here tomorrow, when problems often look a different size.',
      sample: "Reply to the landlord. I'll think about it after breakfast.",
    },
    {
      kind: 'choose',
      title: "If I'm lying awake",
      text: 'After what feels like 20 minutes awake, it can help to get up and keep the lights low. Pick something quiet to do until you feel sleepy.',
      options: [
        'Read something gentle',
        'Listen to a calm voice',
        'Fold laundry',
        'Have a light snack',
        'Sit with a blanket',
      ],
    },
    {
      kind: 'breathing',
      title: 'Let the day go',
      text: 'Get comfortable. Each time you breathe out, think the word "rest" and let one more part of you go loose.',
      pace: { in: 4, out: 6 },
      breaths: 9,
    },
    {
      kind: 'read',
      title: 'Let rest be enough',
      text: "Turn the clock away. You don't have to make sleep happen. Quiet rest is worth something, and a tired day often goes better than we fear.",
    },
  ],
};
