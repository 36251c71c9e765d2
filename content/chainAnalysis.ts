// The steps of a chain analysis. They ask what led up to an act and what followed it, and never how it was done.
import type { Step } from '@/types/skill';

export const chainSteps: Step[] = [
  {
    kind: 'write',
    title: 'What I am looking back on',
    text: 'Name what you did, in a few plain words and without blame. Leave out how. That part is not needed here.',
    sample: 'I drank after deciding not to.',
  },
  {
    kind: 'choose',
    title: 'What made me vulnerable',
    text: 'Some days we have less in reserve. Was any of this true in the day or so before?',
    options: [
      'I had slept badly',
      'I had not eaten enough',
      'I was ill or in pain',
      'I had missed medication',
      'I had used alcohol or drugs',
      'Stress had been building',
      'I had been alone a lot',
      'Things were tense with someone',
      'It was a hard date or place',
      "Something else, or I'm not sure",
    ],
    multiple: true,
  },
  {
    kind: 'write',
    title: 'What set it off',
    text: 'Find the moment when the day turned. What had just happened? It may have been something small.',
    sample: 'My friend cancelled our evening by text.',
  },
  {
    kind: 'write',
    title: 'The first links',
    text: 'Go slowly from that moment. What did you think, what did you feel, and what did you notice in your body?',
    sample: 'I thought, "Nobody wants me around." My chest went tight and I felt ashamed.',
  },
  {
    kind: 'write',
    title: 'The next links',
    text: 'What did you do then, and when did the urge grow? Take one thing at a time, and stop before the act itself. If this stirs the urge again, leave it here and tap "I\'m struggling".',
    sample: 'I reread old messages and skipped dinner. By nine I was thinking, "Why bother?"',
  },
  {
    kind: 'write',
    title: 'What came of it',
    text: 'What changed straight away, and what came later, for you or for anyone else? If it brought relief, it is okay to say so.',
    sample: 'I felt less for an hour. The next day I was low, and I missed work.',
  },
  {
    kind: 'write',
    title: 'Where a skill could fit',
    text: 'Pick one link where things could go another way next time. Early ones are often easier. What might you try there?',
    sample: 'When I start rereading messages, I could use STOP, then eat something.',
  },
  {
    kind: 'write',
    title: 'Any repair',
    text: 'Was anyone hurt or let down, including you? If so, what is one small thing that could help to mend it? A repair is never a punishment.',
    sample: 'I will thank Sam for covering for me, and get an early night.',
  },
];
