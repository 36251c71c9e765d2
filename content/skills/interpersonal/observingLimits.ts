// Observing Limits: noticing a personal limit and stating it before it is passed.
import type { SkillText } from '@/types/skill';

export const observingLimits: SkillText = {
  id: 'observing-limits',
  title: 'Observing Limits',
  icon: 'remove-circle-outline',
  summary: 'Notice where your own limits are, and say so before you burn out or blow up.',
  whenToUse:
    "When you feel drained or resentful around someone. Limits differ between people and shift with what else is going on. Having one doesn't mean that anybody is in the wrong.",
  example:
    'Dee loves her friend but has begun to dread the midnight calls. She says, "I want to be there for you, and I need sleep. After ten, I\'ll ring you back the next day."',
  keywords: [
    'boundaries',
    'boundary',
    'set limits',
    'resentful',
    'drained',
    'burnout',
    'taken for granted',
    'need space',
    'too much',
    'used',
    'personal limits',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'My warning signs',
      text: 'Think of someone who has been wearing you out. Which of these have you noticed in yourself?',
      options: [
        'Dreading their messages',
        'Resenting what I give',
        'Feeling drained afterwards',
        'Snapping at them',
        'Making excuses to avoid them',
        'Neglecting my own needs',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'Where the edge is',
      text: "Write what you're still glad to do, and the point where it becomes too much. Go by what is true for you, even if you think you should manage more.",
      sample: "I'm glad to talk in the evening. After ten is too much.",
    },
    {
      kind: 'write',
      title: 'What I will do',
      text: "You can't control what they do, so make the limit about your own action. What will you do when that point is reached?",
      sample: 'Put my phone on silent at ten and call back the next day.',
    },
    {
      kind: 'write',
      title: "How I'll tell them",
      text: 'Put it as something you need, without blaming them. A calm moment is usually the best time to say it.',
      sample: "I care about you, and I need more sleep. If you ring after ten, I'll call back the next day.",
    },
    {
      kind: 'timed',
      title: 'Picture the first test',
      text: 'People often forget or push at first. Imagine that happening, and see yourself doing what you said, warmly and without a speech.',
      seconds: 40,
    },
    {
      kind: 'choose',
      title: 'What will help me hold it',
      text: 'Pick something to lean on when you start to waver.',
      options: [
        'Reread what I wrote here',
        'Tell a friend my plan',
        'Expect some guilt, and let it pass',
        'Remember it helps us last',
        'Thank them when they respect it',
      ],
    },
  ],
};
