// Effective rethinking: pairing a helpful thought with a relaxing out-breath.
import type { SkillText } from '@/types/skill';

export const effectiveRethinking: SkillText = {
  id: 'effective-rethinking',
  title: 'Effective Rethinking and Paired Relaxation',
  icon: 'sync-outline',
  summary: 'Rehearse a steadier thought as you breathe in, and loosen your body as you breathe out.',
  whenToUse:
    'When the same situation winds you up each time. Practise while you are calm, so that the words are ready when it comes.',
  example:
    'Whenever her boss says, "Got a minute?", Wen thinks, "I\'m getting fired." At home she imagines it, breathing in on "It may just be a question" and out on "so relax". On Tuesday she tries it for real.',
  keywords: [
    'rethinking',
    'paired relaxation',
    'stress',
    'nerves',
    'trigger',
    'self-talk',
    'catastrophising',
    'catastrophizing',
    'exam',
    'dread',
    'reframe',
    'nervous',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The moment that gets me',
      text: 'Name one everyday situation that sends your stress up. Leave out anything dangerous or traumatic.',
      sample: 'Being asked a question in front of the class.',
    },
    {
      kind: 'write',
      title: 'What I tell myself',
      text: 'In that moment, what does your mind say that makes it so alarming?',
      sample: 'If I get it wrong, they will all think I am stupid.',
    },
    {
      kind: 'write',
      title: 'A steadier line',
      text: 'Write a reply that is calmer and that you can believe. Keep it short enough for one breath.',
      sample: 'One answer is only one answer.',
    },
    {
      kind: 'timed',
      title: 'Step into the scene',
      text: 'Imagine the situation starting. See it through your own eyes. Let a little of the stress show up.',
      seconds: 30,
    },
    {
      kind: 'breathing',
      title: 'Pair the words with the breath',
      text: 'Stay in the scene. Breathe in and think your steadier line. Breathe out, think "so relax" and let your muscles soften.',
      pace: { in: 4, out: 7 },
      breaths: 6,
    },
    {
      kind: 'choose',
      title: 'Rehearse again',
      text: 'The link grows with repeats. When could you run through it next?',
      options: ['Tonight', 'Tomorrow morning', 'On my way there', 'Just before it starts'],
    },
  ],
};
