// Urge surfing: observing an urge without acting on it.
import type { SkillText } from '@/types/skill';

export const urgeSurfing: SkillText = {
  id: 'urge-surfing',
  title: 'Urge Surfing',
  icon: 'boat-outline',
  summary:
    "Ride an urge by watching it closely. Urges tend to rise, crest and fall, even when you don't act on them.",
  whenToUse:
    "When a craving or an impulse says that it will only grow until you give in, and you are safe enough to sit and watch it. It isn't for riding out hunger, or withdrawal that needs a doctor.",
  example:
    'After dinner, Marta badly wants a cigarette. She finds the craving in her throat and hands, and follows it as it builds, dips and builds again. Twenty minutes on, it is faint enough to ignore.',
  keywords: [
    'urge',
    'craving',
    'ride the wave',
    'addiction',
    'want to drink',
    'want to use',
    'smoking',
    'binge',
    'gambling',
    'impulse',
    'self-harm',
    'relapse',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Get some distance',
      text: 'Go somewhere that makes the urge harder to act on. If you don\'t think you can stay safe, tap "I\'m struggling" and call someone instead.',
    },
    {
      kind: 'choose',
      title: 'Find it in your body',
      text: 'An urge is partly a body feeling. Where is this one?',
      options: ['Mouth or throat', 'Chest', 'Stomach', 'Hands', 'Legs', 'Head', 'All over'],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Get curious',
      text: 'Study the strongest spot. Is it hot or cold? Tight or buzzing? Where are its edges?',
      seconds: 40,
    },
    {
      kind: 'breathing',
      title: 'Ride the rise',
      text: "Think of the urge as a wave lifting you. Keep breathing as it swells. You don't have to push it down or do what it says.",
      pace: { in: 4, out: 6 },
      breaths: 8,
    },
    {
      kind: 'timed',
      title: 'Watch it change',
      text: 'Keep watching for small shifts. If your mind starts bargaining, say, "That\'s the urge talking," and go back to your body.',
      seconds: 120,
    },
    {
      kind: 'choose',
      title: 'Where the wave is',
      text: 'What is the urge doing now?',
      options: ['Still building', 'At its peak', 'Coming in pulses', 'Easing', 'Mostly gone'],
    },
    {
      kind: 'read',
      title: 'There may be more waves',
      text: 'You have spent these minutes watching an urge instead of obeying it. Some urges take half an hour or more to fade. You can ride again, get busy, or find company.',
    },
  ],
};
