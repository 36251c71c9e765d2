// Skills Breakdown Point: managing an emotion so extreme that thinking skills are out of reach.
import type { SkillText } from '@/types/skill';

export const breakdownPoint: SkillText = {
  id: 'breakdown-point',
  title: 'Skills Breakdown Point',
  icon: 'thunderstorm-outline',
  summary: 'When a feeling is too big for you to think, drop the complicated skills. Steady your body first.',
  whenToUse:
    "When you can't take anything in or remember a single skill. Everyone has a point like this, and reaching it isn't failing.",
  example:
    'After an argument, Zoe is crying too hard to finish a thought. She tells herself, "Too much for now", wraps up in a blanket and slows her breathing. The thinking can wait until morning.',
  keywords: [
    'managing extreme emotions',
    'overwhelmed',
    'meltdown',
    "can't think",
    'too much',
    'flooded',
    'falling apart',
    'losing it',
    'panic',
    "can't cope",
    'shut down',
    "can't stop crying",
    'freaking out',
    "can't calm down",
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Safety first',
      text: 'If you might hurt yourself or someone else, tap "I\'m struggling" and call for help now. Otherwise, stay here. We\'ll go one small thing at a time.',
    },
    {
      kind: 'read',
      title: 'Call it overload',
      text: 'Say to yourself, "This is too much to think through right now." Messages and decisions can wait.',
    },
    {
      kind: 'breathing',
      title: 'Only breathe',
      text: 'Breathe in gently. Breathe out for a bit longer. Roughly in time is good enough.',
      pace: { in: 3, out: 5 },
      breaths: 8,
    },
    {
      kind: 'choose',
      title: 'One simple thing',
      text: 'Pick whichever is easiest.',
      options: [
        'Press my feet into the floor',
        'Wrap up in a blanket',
        'Walk around the room',
        'Count the blue things I see',
        'Play one familiar song',
        'Be near someone safe',
      ],
    },
    {
      kind: 'timed',
      title: 'Do only that',
      text: "Do the thing you picked until the timer ends. It's fine to cry while you do.",
      seconds: 120,
    },
    {
      kind: 'choose',
      title: 'What I need next',
      text: "Is there a little more room to think? If there isn't, you don't have to manage alone. Tap \"I'm struggling\" to find someone to call.",
      options: [
        'Another round of this',
        'To talk to someone now',
        'To rest',
        'To let the feeling be there',
        'To try another skill',
      ],
    },
  ],
};
