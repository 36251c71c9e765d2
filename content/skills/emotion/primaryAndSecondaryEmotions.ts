// Primary and Secondary Emotions: finding the first feeling under the reaction to it.
import type { SkillText } from '@/types/skill';

export const primaryAndSecondaryEmotions: SkillText = {
  id: 'primary-and-secondary-emotions',
  title: 'Primary and Secondary Emotions',
  icon: 'layers-outline',
  summary:
    'We often have feelings about our feelings. Look under the loudest one for the one that came first.',
  whenToUse:
    "When you are ashamed of being sad, angry at being scared, or so tangled up that you can't tell where it started.",
  example:
    'Jon is furious when his daughter comes home late. When he rewinds the evening, he finds an hour of fear before any anger. "I was scared" starts a different conversation.',
  keywords: [
    'mixed feelings',
    'feelings about feelings',
    'underneath',
    'layers',
    'angry at myself',
    'tangled',
    'hurt',
    'anger iceberg',
    'first feeling',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'The loudest feeling',
      text: "Start with what's on top. Which feeling is taking up the most room?",
      options: ['Anger', 'Shame', 'Guilt', 'Anxiety', 'Sadness', 'Numbness', 'Something else'],
    },
    {
      kind: 'timed',
      title: 'Rewind slowly',
      text: 'Think back to when this began, before you told yourself anything about it. What did you feel? If this leads to a frightening memory, stop and look around the room.',
      seconds: 40,
    },
    {
      kind: 'choose',
      title: 'The first feeling',
      text: 'Your first response to an event is called the primary emotion. Which came first for you? Sometimes it is the loud one after all.',
      options: [
        'Fear',
        'Sadness or hurt',
        'Anger',
        'Shame',
        'Guilt',
        'Disgust',
        'Love or joy',
        "I can't find it yet",
      ],
    },
    {
      kind: 'write',
      title: 'What I made of it',
      text: 'A secondary emotion is a reaction to that first feeling, often sparked by a thought. What did you tell yourself about feeling that way?',
      sample: "I shouldn't have to sit here scared. It makes me a fool.",
    },
    {
      kind: 'write',
      title: 'What the first feeling needs',
      text: 'Set the reaction aside for a moment. What might help with the feeling that came first?',
      sample: "To tell her I was frightened, and agree that she'll text next time.",
    },
  ],
};
