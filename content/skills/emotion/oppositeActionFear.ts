// Opposite Action for Fear: approaching a safe but frightening thing in small steps.
import type { SkillText } from '@/types/skill';

export const oppositeActionFear: SkillText = {
  id: 'opposite-action-fear',
  title: 'Opposite Action for Fear',
  icon: 'footsteps-outline',
  summary:
    'Move towards something safe that scares you, a small step at a time, and give yourself a chance to find that you can cope.',
  whenToUse:
    "When anxiety has you avoiding something that isn't a real threat, such as a call, a place or an unopened letter. Fears tied to trauma are best approached with a therapist.",
  example:
    'Mei has put off ringing the dentist for months. Today she stands tall and dials, heart thumping. She is still nervous at the end, and she has an appointment.',
  keywords: [
    'anxiety',
    'scared',
    'afraid',
    'avoiding',
    'avoidance',
    'exposure',
    'face my fear',
    'nervous',
    'procrastinating',
    'social anxiety',
    'phobia',
    'dread',
    'anxious',
    'putting it off',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: "What I'm avoiding",
      text: "Name one thing that fear keeps you from doing, and that you'd like to be able to do.",
      sample: 'Ringing the dentist.',
    },
    {
      kind: 'read',
      title: "Make sure it's safe",
      text: 'Ask yourself: would this be safe for a friend I love? If it could really harm them, your fear is doing its job, so stop here. If it would only be uncomfortable, carry on.',
    },
    {
      kind: 'write',
      title: 'What fear predicts',
      text: 'Write exactly what you expect to go wrong, so you can compare it afterwards.',
      sample: "They'll tell me off for leaving it so long, and I'll freeze.",
    },
    {
      kind: 'write',
      title: 'A step I can take',
      text: 'Find a piece of it that is scary but possible right now. If the real thing has to wait, your step can be picturing it.',
      sample: 'Dial the number and ask for a check-up.',
    },
    {
      kind: 'breathing',
      title: 'Take a brave posture',
      text: "Lift your head, let your shoulders drop and breathe slowly. You don't need to feel calm before you begin.",
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'timed',
      title: 'Go towards it',
      text: 'Take your step now. Keep your eyes and ears on what is really happening. Let the nerves come along. You are in charge, and you can stop.',
      seconds: 180,
    },
    {
      kind: 'write',
      title: 'What really happened',
      text: 'How did it compare with what fear predicted? Include anything you coped with.',
      sample: 'My voice shook, but I got the words out. She just offered me Tuesday.',
    },
    {
      kind: 'choose',
      title: 'My next go',
      text: 'Fear tends to ease only after several tries. What will you try next?',
      options: [
        'The same step again today',
        'The same step tomorrow',
        'A slightly bigger step',
        'A smaller step',
      ],
    },
  ],
};
