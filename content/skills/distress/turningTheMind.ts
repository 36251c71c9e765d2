// Turning the mind: choosing acceptance again each time it slips.
import type { SkillText } from '@/types/skill';

export const turningTheMind: SkillText = {
  id: 'turning-the-mind',
  title: 'Turning the Mind',
  icon: 'return-up-forward-outline',
  summary: 'When you slip back into fighting a fact, choose acceptance again. It may take many turns.',
  whenToUse: 'When you thought you had made peace with something and the bitterness has come back.',
  example:
    'Nadia has accepted that her knee rules out the race. Then a runner passes her window and she is furious again. "There it is," she thinks. "I\'m not running this spring." She does this five times before lunch.',
  keywords: [
    'turn the mind',
    'acceptance',
    'keeps coming back',
    'bitter',
    'resentful',
    'dwelling',
    'not over it',
    'why me',
    'choose again',
    'denial',
  ],
  cautions: ['AC'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Spot the drift',
      text: 'What tells you that you are fighting the facts again?',
      options: [
        'I feel bitter',
        'I keep saying "should"',
        'I am arguing in my head',
        'I am snapping at people',
        'I am avoiding reminders',
      ],
    },
    {
      kind: 'write',
      title: 'What I am turning towards',
      text: 'Name the fact that you have drifted away from.',
      sample: 'My knee needs three more months of rest.',
    },
    {
      kind: 'timed',
      title: 'Make the turn',
      text: 'Turn your head or your body to face a new way. As you do, tell yourself, "For now, I choose to accept this." You can choose it before you feel it.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Drift and turn again',
      text: 'Hold the fact in mind. Each time a protest starts, make the same quiet choice. Ten turns in a minute is ten goes at the skill.',
      seconds: 60,
    },
    {
      kind: 'write',
      title: 'My plan for next time',
      text: 'What is likely to set off the fight again? Write what you will say to yourself then.',
      sample: 'When I see race photos, I will say, "Not this spring," and do my stretches.',
    },
  ],
};
