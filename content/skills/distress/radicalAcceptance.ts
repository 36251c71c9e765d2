// Radical acceptance: ending the fight with a fact that cannot be changed.
import type { SkillText } from '@/types/skill';

export const radicalAcceptance: SkillText = {
  id: 'radical-acceptance',
  title: 'Radical Acceptance',
  icon: 'rainy-outline',
  summary:
    'Let a painful fact be a fact, with your mind and your body, so that less of you goes into fighting it.',
  whenToUse:
    'When something can\'t be undone and you keep thinking "this shouldn\'t have happened". The pain may stay. What can ease is the extra suffering of the fight.',
  example:
    'Tom didn\'t get the flat, and has spent a week rearguing it in his head. He says aloud, "It went to someone else." He feels the disappointment properly for the first time. Later he opens the listings again.',
  keywords: [
    'acceptance',
    'unfair',
    'why me',
    "can't let go",
    'bitter',
    'grief',
    'loss',
    'breakup',
    'regret',
    "can't change it",
    'resentment',
    'stuck in the past',
    'rejected',
    'heartbroken',
  ],
  cautions: ['AC'],
  isIntro: true,
  steps: [
    {
      kind: 'write',
      title: 'The fact',
      text: 'Write one thing that is true and that you wish were not. Keep to what happened, without blame or predictions. Start with something small, not your deepest hurt.',
      sample: 'I was not invited to the wedding.',
    },
    {
      kind: 'choose',
      title: 'How I fight it',
      text: 'What do you catch yourself doing when it comes to mind?',
      options: [
        'Thinking "if only"',
        'Asking "why me?"',
        'Replaying it',
        "Acting as if it didn't happen",
        'Blaming myself',
        'Tensing up',
        'Planning how to get even',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'What led to it',
      text: "Things happen because of what came before, even unfair things. What led here, as far as you know? A cause is not an excuse, and it doesn't make this your fault.",
      sample: 'We drifted after I moved, and they only had room for thirty.',
    },
    {
      kind: 'breathing',
      title: 'Say it with your body',
      text: 'Loosen your hands and your face. As you breathe in, say the fact to yourself. As you breathe out, add, "This is what happened."',
      pace: { in: 4, out: 6 },
      breaths: 5,
    },
    {
      kind: 'timed',
      title: 'Make room for the ache',
      text: 'Sadness often turns up when the arguing stops. If it does, notice where you feel it and let it be there. Stop if it gets too big.',
      seconds: 45,
    },
    {
      kind: 'write',
      title: 'What I would do next',
      text: 'If you were no longer fighting this fact, what is one thing you would do?',
      sample: 'Stop checking their photos, and make a plan for that Saturday.',
    },
    {
      kind: 'read',
      title: 'Expect to do it again',
      text: 'Acceptance tends to come for a moment and slip off again. That is how it goes for most people. A life can hold this fact and still hold good things.',
    },
  ],
};
