// Self-Validation: taking one's own feelings seriously.
import type { SkillText } from '@/types/skill';

export const selfValidation: SkillText = {
  id: 'self-validation',
  title: 'Self-Validation',
  icon: 'person-circle-outline',
  summary: "Take your own feelings seriously, the way you would a friend's, even if nobody else has yet.",
  whenToUse:
    "When you are telling yourself that you're silly, too sensitive or should be over it, or waiting for someone else to say that it's okay to feel this.",
  example:
    'Nobody at work remembers Finn\'s birthday, and he calls himself childish for minding. Then he tries, "I feel hurt. I remember theirs, so it makes sense that I hoped."',
  keywords: [
    'validate myself',
    'self-compassion',
    'inner critic',
    'too sensitive',
    'hard on myself',
    'self-talk',
    'hate myself',
    'my feelings are valid',
    'reassurance',
    'beating myself up',
    'self-hatred',
    "what's wrong with me",
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'timed',
      title: 'Turn towards yourself',
      text: "Give yourself the attention you'd give a friend who came in upset. Rest a hand on your arm or chest, if that feels okay.",
      seconds: 30,
    },
    {
      kind: 'write',
      title: 'What is true for me',
      text: 'State what you feel as a plain fact. Leave out words like "silly" and "shouldn\'t".',
      sample: 'I feel hurt and a bit lonely.',
    },
    {
      kind: 'write',
      title: 'Why it makes sense',
      text: 'Feelings have causes, in the present or the past. Finish this sentence: "It makes sense that I feel this, because..."',
      sample: 'It makes sense that I feel this, because I was often overlooked growing up.',
    },
    {
      kind: 'choose',
      title: 'Words I need to hear',
      text: 'Pick the line you most wish someone would say to you.',
      options: [
        "You're allowed to feel this",
        'That really was hard',
        "You don't have to be over it",
        'It mattered because you care',
        "A mistake isn't all of you",
        "You're doing what you can",
      ],
    },
    {
      kind: 'breathing',
      title: 'Say it to yourself',
      text: "Offer yourself that line each time you breathe out. It's all right if it feels strange or you don't believe it yet.",
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'write',
      title: 'Acting as if it matters',
      text: 'What is one small thing you would do for someone who felt this way? See if you can do it for you.',
      sample: 'Pick up some flowers on the way home and ring my sister.',
    },
  ],
};
