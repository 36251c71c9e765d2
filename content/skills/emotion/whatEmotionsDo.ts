// What Emotions Do for You: the three jobs of an emotion, found in a recent one.
import type { SkillText } from '@/types/skill';

export const whatEmotionsDo: SkillText = {
  id: 'what-emotions-do',
  title: 'What Emotions Do for You',
  icon: 'bulb-outline',
  summary:
    'Emotions get you moving, speak to other people and tell you what matters. See what one was trying to do.',
  whenToUse: 'When you wish you could switch your feelings off, or one keeps coming back and you wonder why.',
  example:
    'Lena hates that she cried when her neighbour moved away. Looking back, the sadness showed her how much he mattered, and her tears brought her son over for a hug.',
  keywords: [
    'function of emotions',
    'why do I feel this',
    'purpose',
    'hate my feelings',
    'too sensitive',
    'too emotional',
    'gut feeling',
    'understand emotions',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'A recent feeling',
      text: 'Think of a feeling from the last few days, one you can look at without being swept away. What was it, and when?',
      sample: 'Sadness on Sunday, watching the removal van leave.',
    },
    {
      kind: 'choose',
      title: 'What it got me ready for',
      text: 'One job of an emotion is to get you ready to act, faster than you can think. What was this one preparing you for?',
      options: [
        'Getting to safety',
        'Standing up for something',
        'Slowing down to grieve',
        'Putting something right',
        'Keeping my place in a group',
        'Getting closer to someone',
        'Something else',
      ],
    },
    {
      kind: 'write',
      title: 'What others saw',
      text: 'A second job is to signal to people, through your face and voice. What might someone nearby have picked up?',
      sample: 'My son saw my tears and knew I needed company.',
    },
    {
      kind: 'write',
      title: 'What it told me',
      text: 'A third job is to get your own attention. If this feeling could speak, what would it say matters?',
      sample: "That friendship meant more to me than I'd realised.",
    },
    {
      kind: 'choose',
      title: 'How good the signal was',
      text: 'A feeling is like a dog that barks at the door: it could be a burglar, or just a delivery. Looking back, how well did this one match what was there?',
      options: [
        'It was about right',
        'Right, but very loud',
        'A false alarm this time',
        "I'd need to check the facts",
      ],
    },
  ],
};
