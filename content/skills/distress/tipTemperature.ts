// The temperature skill of TIP. Its first step repeats who should skip it, as a caution is easy to miss.
import type { SkillText } from '@/types/skill';

export const tipTemperature: SkillText = {
  id: 'tip-temperature',
  title: 'TIP: Temperature',
  icon: 'water-outline',
  summary: 'Cold water on your face can slow your heart and take the edge off a very strong feeling.',
  whenToUse:
    "When a feeling is so strong that you can't think or take anything in. Any relief tends to be brief, so use it to reach your next safe step.",
  example:
    "After a row, Priya is shaking and can't think. She sits down, leans forward and holds a cold, wet cloth over her eyes and cheeks. After two goes she feels steady enough to phone a friend.",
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
    'self-harm',
    "can't think",
  ],
  cautions: ['CO', 'PA'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Check it is safe for you',
      text: 'Use Paced Breathing instead if you have a heart problem, an eating disorder or a cold allergy, or take medicine that affects your heart rate. Do the same if you have had alcohol or drugs.',
    },
    {
      kind: 'choose',
      title: 'Get cold water',
      text: 'Pick what is nearest. Cold tap water is enough. It should not be icy, and it should not hurt.',
      options: [
        'A cold, wet cloth',
        'A bowl of cold water',
        'A cool pack in a damp towel',
        'Splashes from the tap',
      ],
    },
    {
      kind: 'read',
      title: 'Sit and lean forward',
      text: 'Sit down with it and lean forward a little. If you feel faint or anything hurts, stop. For chest pain, call your emergency number.',
    },
    {
      kind: 'timed',
      title: 'Cool your face',
      text: 'Hold your breath and put the cold on your closed eyes and cheeks. Count to 15, then take it away. Breathe sooner if you need to.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Rest and breathe',
      text: 'Lift your head slowly. Stay seated and breathe as you usually do. Feel the air on your wet skin.',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'Use the next few minutes',
      text: 'The feeling may build again, so pick your next move now. Get up slowly.',
      options: [
        'Cool my face once more',
        'Do some slow breathing',
        'Go and sit with someone',
        'Phone a friend',
        'Phone a crisis line',
      ],
    },
  ],
};
