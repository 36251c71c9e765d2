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
    'Dee loves her brother but has begun to dread him dropping in unannounced. She says, "I like seeing you, and I need some evenings to myself. Text first, and I\'ll tell you if it suits."',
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
      title: 'Where my limit is',
      text: "Write what you're still glad to do, and the point where it becomes too much. Go by what is true for you, even if you think you should manage more.",
      sample: "I'm glad to see him once or twice a week. Surprise visits are too much.",
    },
    {
      kind: 'write',
      title: 'What I will do',
      text: "You can't control what they do, so make the limit about your own action. What will you do when that point is reached?",
      sample: "Say at the door that it isn't a good time, and suggest another day.",
    },
    {
      kind: 'write',
      title: "How I'll tell them",
      text: 'Put it as something you need, without blaming them. A calm moment is usually the best time to say it.',
      sample:
        "I love seeing you, and I need some quiet evenings. If you haven't texted first, I may ask you to come another day.",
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
        'Remember it protects the relationship',
        'Thank them when they respect it',
      ],
    },
  ],
};
