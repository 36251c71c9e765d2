// Self-encouragement: finding believable, kind words for a hard moment.
import type { SkillText } from '@/types/skill';

export const selfEncouragement: SkillText = {
  id: 'self-encouragement',
  title: 'Self-Encouragement',
  icon: 'megaphone-outline',
  summary: 'Talk to yourself like someone who is on your side, in words that you can believe.',
  whenToUse:
    "When you are partway through something hard and the voice in your head is saying that you can't.",
  example:
    'Outside her first group session, Bea thinks, "I can\'t do this." She asks herself what her old swimming coach would say. "Scared is fine. Just get to the door." She says it all the way up the stairs.',
  keywords: [
    'encouragement',
    'cheerleading',
    'pep talk',
    "i can't do this",
    'inner critic',
    'self-talk',
    'coping statements',
    'giving up',
    'hate myself',
    'confidence',
    'worthless',
    'failure',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I am facing',
      text: 'In a few words, what are you trying to get through?',
      sample: 'Going back to work after two weeks off.',
    },
    {
      kind: 'choose',
      title: 'Borrow a voice',
      text: 'Kind words can be hard to find for yourself. Whose voice could you borrow?',
      options: [
        'A good friend',
        'A relative who was kind to me',
        'A teacher or coach',
        'My therapist',
        'A character I love',
        'Me, talking to a friend',
      ],
    },
    {
      kind: 'write',
      title: 'Something I got through',
      text: 'Name one hard thing that you have managed before. Small counts, and so does messy.',
      sample: 'I made that phone call last week, even though my voice shook.',
    },
    {
      kind: 'write',
      title: 'My line',
      text: 'What would that voice say to you now? Leave out promises that all will be well. Go for something kind and true.',
      sample: 'Of course you are nervous. You only have to get to lunchtime.',
    },
    {
      kind: 'timed',
      title: 'Say it warmly',
      text: 'Repeat your line slowly, aloud if you can. Try putting your own name in front. The tone matters as much as the words.',
      seconds: 30,
    },
  ],
};
