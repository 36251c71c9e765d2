// The temperature skill of TIP. Its first step repeats who should skip it, as a caution is easy to miss.
import type { SkillText } from '@/types/skill';

export const tipTemperature: SkillText = {
  id: 'tip-temperature',
  title: 'TIP: Temperature',
  icon: 'water-outline',
  summary: 'Cold water on your face can slow your heart and take the edge off a very strong feeling.',
  whenToUse:
    "When a feeling is so strong that you can't think or take anything in. Any relief tends to be brief, so use it to reach your next safe step. TIP, or TIPP, stands for Temperature, Intense exercise, Paced breathing and Paired muscle relaxation.",
  example:
    "After an argument, Priya is shaking and can't think. She sits down, leans forward and holds a cold, wet cloth over her eyes and cheeks. After two goes she feels steady enough to phone a friend.",
  keywords: [
    'tip',
    'tipp',
    'cold water',
    'dive reflex',
    'panic',
    'rage',
    'meltdown',
    'calm down fast',
    'overwhelmed',
    'crisis',
    "can't think",
    'panic attack',
    'freaking out',
    'ice water',
  ],
  cautions: ['CO', 'PA'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Check it is safe for you',
      text: 'Skip this if you have a heart problem, an eating disorder or an allergy to cold, or take medicine that affects your heart rate. Skip it after alcohol or drugs too. Try Paced Breathing instead.',
    },
    {
      kind: 'choose',
      title: 'Get cold water',
      text: 'Pick what is nearest. Cold tap water is enough. It should not be icy, and it should not hurt.',
      options: [
        'A cold, wet cloth',
        'Cold, wet hands',
        'A cool pack in a damp towel',
        'Splashes from the tap',
      ],
    },
    {
      kind: 'read',
      title: 'Sit and lean forward',
      text: 'Sit down if you can, and lean forward a little. If you feel faint or anything hurts, stop. For chest pain, call your emergency number.',
    },
    {
      kind: 'timed',
      title: 'Cool your face',
      text: 'Hold your breath and put the cold over your closed eyes and your cheeks. Count to 15, then take it away and breathe. Stop sooner if you need to.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Rest and breathe',
      text: 'Lift your head slowly. Sit and breathe as you usually do. Feel the air on your wet skin.',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'Use the next few minutes',
      text: 'Get up slowly. The feeling may build again, so what will you do next? To call a crisis line, tap "I\'m struggling".',
      options: [
        "I'll cool my face once more",
        "I'll breathe slowly for a while",
        "I'll sit with someone safe",
        "I'll let a friend know how I am",
      ],
    },
  ],
};
