// IMPROVE: making the present more bearable, one letter a step.
import type { SkillText } from '@/types/skill';

export const improveTheMoment: SkillText = {
  id: 'improve-the-moment',
  title: 'IMPROVE the Moment',
  icon: 'partly-sunny-outline',
  summary: 'Seven small things that may make a painful stretch of time a little easier to bear.',
  whenToUse:
    'When you have to get through something that you can\'t fix, such as a long night or a wait for news. If you are in danger or thinking of ending your life, tap "I\'m struggling" first.',
  example:
    'Ana is waiting in a hospital corridor. She pictures her gran\'s kitchen, loosens her jaw and tells herself, "I only have to do this minute." Then she does the next one.',
  keywords: [
    'improve',
    'imagery',
    'prayer',
    'hopeless',
    'unbearable',
    "can't cope",
    'get through tonight',
    'waiting',
    'bad night',
    'despair',
    'crisis',
    'safe place',
    'suicidal',
    'want to die',
    "can't go on",
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'timed',
      title: 'Imagery',
      text: 'Picture a place that you like, real or made up. Notice its light and its sounds. Your eyes can stay open.',
      seconds: 40,
    },
    {
      kind: 'choose',
      title: 'Meaning',
      text: 'What still matters to you, even a little? Pain can hide it for a while. If nothing seems to, tap "I\'m struggling" and tell someone that.',
      options: [
        'Someone I love',
        'An animal who knows me',
        'Something I want to see or do',
        'What I believe in',
        'The chance that things change',
        "I can't feel it right now",
      ],
    },
    {
      kind: 'read',
      title: 'Prayer',
      text: 'Ask for the strength to get through this hour. You can ask God, the world, or the wisest part of you. No faith is needed.',
    },
    {
      kind: 'breathing',
      title: 'Relaxing',
      text: 'Unclench your jaw and let your forehead go smooth. Sink a little with each breath out.',
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'timed',
      title: 'One thing in the moment',
      text: 'Feel where your body meets the floor or the seat. Keep your mind on that spot. You only have to do this half minute.',
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'Vacation',
      text: 'Plan a tiny holiday: 15 minutes with nothing to sort out. Where will you take it?',
      options: [
        'Under a blanket',
        'On the floor with cushions',
        'On the sofa with a show',
        'In a chair with a warm drink',
        'Right here, with music',
      ],
    },
    {
      kind: 'choose',
      title: 'Encouragement',
      text: 'Pick a line and say it to yourself twice. Use the voice that you would use for a friend.',
      options: [
        'I can do the next minute',
        'Feelings move, even this one',
        'I am trying, and that counts',
        'I am allowed to ask for help',
      ],
    },
  ],
};
