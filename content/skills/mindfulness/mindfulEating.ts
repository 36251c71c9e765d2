// Mindful eating, with no rules about food or amounts.
import type { SkillText } from '@/types/skill';

export const mindfulEating: SkillText = {
  id: 'mindful-eating',
  title: 'Mindful Eating',
  icon: 'nutrition-outline',
  summary:
    'Give a few mouthfuls your whole attention. It is about noticing, with no rules on what or how much.',
  whenToUse:
    'When meals go by untasted. If food is a struggle for you, or you follow a meal plan, check with whoever supports you first, or try Mindful Listening instead.',
  example:
    'Theo usually finds that his toast has gone while he scrolls. Today he gives it the first three bites: the crunch, the salt, the butter soaking in. Then he eats the rest as usual.',
  keywords: ['eating', 'food', 'meal', 'taste', 'savour', 'savor', 'raisin', 'snack', 'rushing meals', 'tea'],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Choose a bite or a sip',
      text: 'Get something that feels easy to eat or drink. No choice is better than another.',
      options: [
        'A piece of fruit',
        'Bread or a biscuit',
        'Some chocolate',
        'Part of my meal',
        'Tea, juice or water',
      ],
    },
    {
      kind: 'timed',
      title: 'Before it reaches your mouth',
      text: 'Look at its colour and its surface. Smell it. Notice whether your mouth is already getting ready.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'The first mouthful',
      text: 'Take some, and let it rest on your tongue for a moment. Follow the flavour as it changes, right through to swallowing.',
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'A few more',
      text: 'Carry on at an easy pace. If thoughts about good or bad food turn up, notice them and return to the taste. If they get loud, leave the exercise and eat as usual.',
      seconds: 60,
    },
    {
      kind: 'choose',
      title: 'What stood out',
      text: 'What did you notice? Afterwards, carry on eating or drinking as you usually would.',
      options: [
        'Sweetness',
        'Salt or sharpness',
        'Texture',
        'Warmth or coolness',
        'Enjoyment',
        'An urge to hurry',
        'Judging thoughts',
        'Not much today',
      ],
      multiple: true,
    },
  ],
};
