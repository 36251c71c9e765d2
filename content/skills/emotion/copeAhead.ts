// Cope Ahead: planning for a hard situation and rehearsing it, the C of ABC.
import type { SkillText } from '@/types/skill';

export const copeAhead: SkillText = {
  id: 'cope-ahead',
  title: 'Cope Ahead',
  icon: 'calendar-outline',
  summary: 'Plan for a hard moment before it comes, then rehearse getting through it in your mind.',
  whenToUse:
    'Before something that is likely to stir you up, such as a visit, an interview or an anniversary. It is the C in ABC PLEASE.',
  example:
    "Rosa knows her aunt will ask why she's still single. She pictures the table, the question and her hot cheeks, then herself breathing out and changing the subject.",
  keywords: [
    'ABC',
    'coping ahead',
    'prepare',
    'rehearse',
    'dreading',
    'upcoming',
    'interview',
    'family visit',
    'what if',
    'visualise',
    'visualize',
    'plan ahead',
    'nervous about tomorrow',
    'exam',
    'appointment',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: "What's coming",
      text: "Describe the situation, and narrow it to the moment you expect to be hardest. If you wouldn't be safe there, your plan can be not to go.",
      sample: 'Sunday lunch, when Aunt Pilar asks about my love life in front of everyone.',
    },
    {
      kind: 'write',
      title: 'What might throw me',
      text: 'Which feelings and urges are likely to show up just then?',
      sample: "Shame, then anger. I'll want to snap at her and leave.",
    },
    {
      kind: 'write',
      title: "What I'll do",
      text: 'Write your plan as "When this happens, I will..." Include any words you want to have ready.',
      sample: 'When she asks, I will breathe out and say, "No news. How was your trip?"',
    },
    {
      kind: 'write',
      title: 'If it goes badly',
      text: 'Add a backup for the version you most fear.',
      sample: "If she keeps on, I'll take the plates out and text Mia from the kitchen.",
    },
    {
      kind: 'timed',
      title: 'Rehearse the plan',
      text: "Imagine you are there now, looking out through your own eyes. Let the hard moment come, and carry out your plan. Play it through to the end if you can. It's okay to stop.",
      seconds: 90,
    },
    {
      kind: 'timed',
      title: 'Rehearse the backup',
      text: 'Run the scene again, with things going less well. Imagine using your backup. If you slide into worrying, return to what you do next.',
      seconds: 45,
    },
    {
      kind: 'breathing',
      title: 'Come back to today',
      text: 'The rehearsal is over. Look around at where you really are, and let a few slow breaths close the scene.',
      pace: { in: 4, out: 6 },
      breaths: 5,
    },
  ],
};
