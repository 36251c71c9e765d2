// A body scan, with a neutral place to return to.
import type { SkillText } from '@/types/skill';

export const bodyScan: SkillText = {
  id: 'body-scan',
  title: 'Body Scan',
  icon: 'body-outline',
  summary: 'Move your attention slowly from your feet to your head, letting each part feel however it feels.',
  whenToUse:
    'When you have been living in your head or bracing against your body, and have five minutes somewhere safe.',
  example:
    'In bed after a long shift, Kofi moves his attention up from his toes. He finds sore heels, a knotted stomach and, to his surprise, warm and comfortable hands. He leaves them all as they are.',
  keywords: [
    'body scan',
    'meditation',
    'sensations',
    'tension',
    "can't sleep",
    'bedtime',
    'disconnected',
    'numb',
    'wind down',
    'body awareness',
    'insomnia',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Choose a resting place',
      text: 'Sit or lie down. Pick something that feels neutral. If any part of the scan is too much, skip it and come back to this.',
      options: ['My hands', 'The soles of my feet', 'The sounds in the room', 'Something I can see'],
    },
    {
      kind: 'breathing',
      title: 'Arrive',
      text: 'Notice where you touch the chair, the bed or the floor. Let it support you.',
      pace: { in: 4, out: 5 },
      breaths: 3,
    },
    {
      kind: 'timed',
      title: 'Feet and legs',
      text: 'Start with your toes. Are they warm, cool, tingling or blank? Travel slowly up through your heels, ankles and knees.',
      seconds: 60,
    },
    {
      kind: 'timed',
      title: 'Back and breath',
      text: 'Feel your back against what is behind it. Then notice the small movements that breathing makes. There is nothing to fix.',
      seconds: 60,
    },
    {
      kind: 'timed',
      title: 'Hands and arms',
      text: 'Find each finger without moving it. Drift up through your wrists and elbows to your shoulders.',
      seconds: 45,
    },
    {
      kind: 'timed',
      title: 'Neck and head',
      text: 'Notice your neck, your jaw, your eyes and your scalp. Feeling nothing in a place is fine too.',
      seconds: 45,
    },
    {
      kind: 'timed',
      title: 'All of you',
      text: 'Widen your attention to take in your whole body at once. Then wiggle your fingers and look around the room.',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'What I found',
      text: 'What did you come across on the way?',
      options: [
        'Warmth',
        'Tightness',
        'Aching',
        'Tingling',
        'Heaviness',
        'Blank patches',
        'Restlessness',
        'Somewhere comfortable',
      ],
      multiple: true,
    },
  ],
};
