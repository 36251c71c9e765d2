// Dialectical abstinence: a full commitment, together with a plan for a lapse.
import type { SkillText } from '@/types/skill';

export const dialecticalAbstinence: SkillText = {
  id: 'dialectical-abstinence',
  title: 'Dialectical Abstinence',
  icon: 'shield-half-outline',
  summary: 'Commit fully to stopping, and also keep a plan for coming back quickly and safely if you slip.',
  whenToUse:
    'When you are giving up a substance or a habit, above all if one slip tends to turn into "I\'ve blown it, so why stop?"',
  example:
    'After forty days without a bet, Carl places one. The old thought says that the month is ruined. He follows his plan instead: he tells his brother, blocks the site and commits again that same evening.',
  keywords: [
    'abstinence',
    'relapse',
    'slip',
    'lapse',
    'sober',
    'addiction',
    'quit drinking',
    'drugs',
    'gambling',
    'harm reduction',
    'recovery',
    'blown it',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I am stopping',
      text: 'Name the substance or habit. "Dialectical" means holding two things at once: you mean to stop, and you know what to do if you slip.',
      sample: 'Betting on my phone.',
    },
    {
      kind: 'choose',
      title: 'How long I can promise',
      text: 'Pick a stretch that you can commit to completely, then renew it. If you drink heavily or take sedatives most days, see a doctor before you stop.',
      options: [
        'The next five minutes',
        'The next hour',
        'Until bedtime',
        'Until this time tomorrow',
        'This week',
      ],
    },
    {
      kind: 'choose',
      title: 'What protects the promise',
      text: 'What will you put in place for that time?',
      options: [
        'Time with people who back me',
        'Staying away from risky places',
        'A meeting or an appointment',
        'A plan for the empty hours',
        'Telling someone my goal',
        'Taking my treatment as prescribed',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'If I slip',
      text: 'Planning for a slip is not permission for one. How would you stop early and stay safe, and who would you tell?',
      sample: 'Close the app, give my card to Jay and tell him the same day.',
    },
    {
      kind: 'read',
      title: 'Know the emergency signs',
      text: "Alcohol and drugs are riskier after a break. For opioids, ask a pharmacist about naloxone, which can reverse an overdose. If someone won't wake, is breathing very slowly or has a seizure, call your emergency number.",
    },
    {
      kind: 'write',
      title: 'My words for coming back',
      text: 'What would you need to hear after a slip, to start again straight away?',
      sample: 'Those forty days still happened. I start again now, not on Monday.',
    },
    {
      kind: 'timed',
      title: 'Make the promise',
      text: 'Put the slip plan to the back of your mind. Say what you are stopping, and for how long, as though it were settled.',
      seconds: 15,
    },
  ],
};
