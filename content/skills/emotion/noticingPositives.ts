// Noticing Positives: being mindful of a good moment and unmindful of worries about it.
import type { SkillText } from '@/types/skill';

export const noticingPositives: SkillText = {
  id: 'noticing-positives',
  title: 'Noticing Positives',
  icon: 'sunny-outline',
  summary: 'Stay with a good moment a little longer, and come back to it when worry pulls you away.',
  whenToUse:
    "When nice things slide past unfelt, or you find yourself waiting for them to end. It doesn't ask you to look on the bright side of anything painful.",
  example:
    'Bea is laughing with her niece when she thinks, "Back to work tomorrow." She notices the thought, then turns back to the sticky hand in hers.',
  keywords: [
    'mindful of positives',
    'savour',
    'savor',
    'gratitude',
    'good moments',
    "can't enjoy anything",
    'joy',
    'glimmers',
    'appreciate',
    'unmindful of worries',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'One okay moment',
      text: 'Find a moment from today or yesterday that was pleasant, or just a bit less hard. Tiny ones count.',
      sample: 'The sun on my back at the bus stop.',
    },
    {
      kind: 'timed',
      title: 'Step back into it',
      text: 'Replay that moment slowly. Fill in the light, the sounds and how your body felt.',
      seconds: 45,
    },
    {
      kind: 'choose',
      title: 'What pulls me away',
      text: 'Minds often add a "yes, but" to good things. Did any of these turn up?',
      options: [
        "It won't last",
        "I haven't earned it",
        'Now people will expect more',
        "It's too small to count",
        'My to-do list',
        'None this time',
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Return to the good part',
      text: 'Leave any worry where it is, without answering it. Go back to the best detail of your moment and rest there.',
      seconds: 30,
    },
    {
      kind: 'write',
      title: "The detail I'll keep",
      text: 'Save that detail in a few words, to read on a harder day. It can sit beside whatever hurts.',
      sample: 'The warmth coming through my coat.',
    },
  ],
};
