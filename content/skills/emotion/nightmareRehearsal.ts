// Nightmare Rehearsal: the nightmare protocol, which rewrites a dream and practises the new one.
import type { SkillText } from '@/types/skill';

export const nightmareRehearsal: SkillText = {
  id: 'nightmare-rehearsal',
  title: 'Nightmare Rehearsal',
  icon: 'cloudy-night-outline',
  summary: "While you're awake, give a repeating bad dream a different story and practise the new version.",
  whenToUse:
    'When a dream keeps coming back. Write the new version by day, while you feel fairly steady. If the dream replays something that really happened to you, do this with a therapist.',
  example:
    "Ali often dreams of being lost in dark corridors. In his new version, the first door opens onto his grandmother's kitchen. He pictures it for a few minutes each evening.",
  keywords: [
    'nightmares',
    'nightmare protocol',
    'bad dreams',
    'imagery rehearsal',
    'IRT',
    'recurring dream',
    'scared to sleep',
    'rescripting',
    'wake up frightened',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'My way back',
      text: "First, pick what you'll do if this gets to be too much. Stopping partway is always allowed.",
      options: [
        'Name five things I can see',
        'Press my feet into the floor',
        'Walk to another room',
        'Hold a warm drink',
        'Call someone',
      ],
    },
    {
      kind: 'breathing',
      title: 'Settle first',
      text: 'Take some easy breaths with your eyes open. You are awake, and this time you decide what happens.',
      pace: { in: 4, out: 6 },
      breaths: 5,
    },
    {
      kind: 'write',
      title: 'The dream, in brief',
      text: "Choose one of your milder bad dreams and give it a short title. There's no need to go through the details. Save any dream that replays a real event for work with a therapist.",
      sample: 'The corridors.',
    },
    {
      kind: 'write',
      title: 'Where it turns',
      text: 'Pick a point before anything bad happens, and change what comes next. Anything goes: a helper, a door, being able to fly.',
      sample: 'Just as the lights dim, I notice a yellow door and open it.',
    },
    {
      kind: 'write',
      title: 'The new dream',
      text: "Write the new story through to an ending where you feel safe. Tell it as if it's happening now, with colours, sounds and smells.",
      sample: "I step into Nana's kitchen. It smells of bread. She pulls out a chair, and I sit in the sun.",
    },
    {
      kind: 'timed',
      title: 'Picture the new version',
      text: 'Play only the new dream in your mind, from start to finish. If the old one pushes in, stop and use the way back that you picked.',
      seconds: 180,
    },
    {
      kind: 'breathing',
      title: 'Return to the room',
      text: 'Let the pictures fade. As you breathe, feel what you are sitting on and tell yourself what day it is.',
      pace: { in: 4, out: 6 },
      breaths: 4,
    },
    {
      kind: 'choose',
      title: "When I'll repeat it",
      text: 'Pick a daily time to picture the new dream. Any change may take a few weeks. If the nightmares get worse, stop and talk to a doctor or therapist.',
      options: ['During the day', 'Before bed', 'Daytime and bedtime', 'With my therapist first'],
    },
  ],
};
