// Recovering from Invalidation: sorting out and soothing the hurt of being dismissed.
import type { SkillText } from '@/types/skill';

export const recoveringFromInvalidation: SkillText = {
  id: 'recovering-from-invalidation',
  title: 'Recovering from Invalidation',
  icon: 'umbrella-outline',
  summary:
    'When someone dismisses or disbelieves you, tend to the hurt and hold on to what you know is true.',
  whenToUse:
    "After being ignored, misread or told that you're overreacting. If it happens so often that you doubt your own memory, it may help to talk to someone outside the relationship.",
  example:
    'Sana tells her sister how hard the new job is, and hears, "You always make a drama of things." Sana goes over what she knows: she is doing the work of two people. She rings a friend who listens.',
  keywords: [
    'invalidated',
    'dismissed',
    'not believed',
    'gaslighting',
    'ignored',
    'misunderstood',
    'criticised',
    'criticized',
    'nobody understands',
    'hurt',
    'overreacting',
    'not heard',
    'gaslit',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'breathing',
      title: 'Let the sting settle',
      text: 'Being brushed aside hurts. Take a few breaths before you reply to them or turn on yourself.',
      pace: { in: 4, out: 6 },
      breaths: 5,
    },
    {
      kind: 'write',
      title: 'What they said or did',
      text: 'Note their words or actions as exactly as you can. A line is enough.',
      sample: 'She said, "You always make a drama of things", and changed the subject.',
    },
    {
      kind: 'write',
      title: 'What I know',
      text: "Write what you felt, saw or lived through. It doesn't need their agreement to be real.",
      sample: "I've covered two jobs since March. I'm not making it up.",
    },
    {
      kind: 'write',
      title: "Anything I'd put differently",
      text: "Is there a detail you would say another way? There may be none, and one wouldn't cancel the rest. If what they dismissed was abuse or assault, skip this step. It was not your fault.",
      sample: 'I said she never listens. She did when I moved house.',
    },
    {
      kind: 'timed',
      title: 'Take your own side',
      text: 'Tell yourself, "That hurt, and it makes sense that it hurt. Their view is not the last word on me." Stay with that for a moment.',
      seconds: 40,
    },
    {
      kind: 'choose',
      title: 'What would help now',
      text: "You don't have to convince them today, or ever. Choose what would look after you.",
      options: [
        'Talk to someone who gets it',
        'Do something comforting',
        'Check the facts with someone fair',
        'Explain once more, when calm',
        'Share less with this person',
        'Take some time away from them',
      ],
    },
  ],
};
