// STOP: the pause before acting on an urge. Offered in Crisis, so it asks for no typing.
import type { SkillText } from '@/types/skill';

export const stop: SkillText = {
  id: 'stop',
  title: 'STOP',
  icon: 'stop-circle-outline',
  summary:
    'Put a pause between an urge and what you do next. Stop, Take a step back, Observe, Proceed mindfully.',
  whenToUse:
    'When you are seconds away from saying, sending or doing something that could make things worse.',
  example:
    'A message from her sister makes Dana furious. Her thumb is over Send. She holds still, walks to the kitchen and notices that she feels hurt as well as angry. She decides to answer in the morning.',
  keywords: [
    'stop',
    'urge',
    'impulse',
    'about to snap',
    'angry',
    'pause',
    'crisis',
    'self-harm',
    'out of control',
    'lashing out',
    'overwhelmed',
    'suicidal',
    'suicide',
    'want to die',
    'kill myself',
    'hurt myself',
    'cutting',
    'anger',
    'impulsive',
  ],
  cautions: [],
  isIntro: true,
  steps: [
    {
      kind: 'timed',
      title: 'Stop',
      text: 'Hold still. The urge can be here without you acting on it. If you are in danger, get to safety first. If you are thinking of ending your life, tap "I\'m struggling" now.',
      seconds: 10,
    },
    {
      kind: 'read',
      title: 'Take a step back',
      text: 'Move away from what set this off, even by one step. If anything near you could hurt you, go to a different room or a safer spot.',
    },
    {
      kind: 'breathing',
      title: 'Take a breath',
      text: 'Breathe in gently. Let it out slowly. Nothing has to be decided during these breaths.',
      pace: { in: 4, out: 6 },
      breaths: 3,
    },
    {
      kind: 'choose',
      title: 'Observe inside',
      text: 'What is going on in you? Tap any that fit. A guess is fine.',
      options: [
        'Anger',
        'Fear or panic',
        'Shame',
        'Sadness',
        'Numbness',
        'Racing thoughts',
        'A pounding heart',
        'A strong urge',
        "I can't tell",
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Observe around you',
      text: 'Look around. Tell yourself where you are and what just happened, in one plain sentence.',
      seconds: 15,
    },
    {
      kind: 'choose',
      title: 'Proceed mindfully',
      text: 'What could you do next that you might be glad of tomorrow? If you might hurt yourself or someone else, tap "I\'m struggling" to call for help now.',
      options: [
        "I'll wait before I reply",
        "I'll go somewhere calmer",
        "I'll stay near someone safe",
        "I'll tell someone I trust",

        "I'll take more slow breaths",
        "I'll say one thing, calmly",
      ],
    },
  ],
};
