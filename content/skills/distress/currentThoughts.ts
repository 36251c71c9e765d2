// Mindfulness of current thoughts: seeing a thought as an event in the mind.
import type { SkillText } from '@/types/skill';

export const currentThoughts: SkillText = {
  id: 'current-thoughts',
  title: 'Mindfulness of Current Thoughts',
  icon: 'cloud-outline',
  summary: 'Watch thoughts arrive and leave without arguing with them, obeying them or shoving them out.',
  whenToUse: 'When a thought is on a loop, or feels true just because it is loud.',
  example:
    'At 2 a.m. Elena\'s mind keeps saying, "You\'ve ruined everything." She tries, "Here is the ruined-everything thought again." It comes back a dozen times, and each time she names it and lets it be.',
  keywords: [
    'thoughts',
    'overthinking',
    'rumination',
    'intrusive thoughts',
    'racing mind',
    'worry',
    "can't sleep",
    'defusion',
    'spiralling',
    'spiraling',
    'obsessing',
    'ruminating',
    'racing thoughts',
    'negative thoughts',
  ],
  cautions: ['IN'],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'The loud thought',
      text: 'Write the thought in the exact words your mind uses. If it is about ending your life, tap "I\'m struggling" and talk to someone first.',
      sample: 'Everyone is fed up with me.',
    },
    {
      kind: 'timed',
      title: 'Call it a thought',
      text: 'Say it again, starting with, "My mind is telling me that..." You don\'t have to settle whether it is true.',
      seconds: 20,
    },
    {
      kind: 'choose',
      title: 'Pick a place to watch from',
      text: 'Choose a picture for thoughts coming and going.',
      options: [
        "Buses I don't have to board",
        'Waves running up a shore',
        'Birds crossing a window',
        'Credits rolling after a film',
      ],
    },
    {
      kind: 'timed',
      title: 'Watch them pass',
      text: "Put each thought into your picture as it comes. Don't hurry it off. If you get carried along with one, go back to watching.",
      seconds: 90,
    },
    {
      kind: 'timed',
      title: 'Change the voice',
      text: 'Say the loud thought very slowly, then in the voice of a weather forecaster. Listen to it as a string of sounds. Skip this if it feels like mocking yourself.',
      seconds: 20,
    },
    {
      kind: 'choose',
      title: 'Where it is now',
      text: "The thought doesn't need to be gone. How close does it feel?",
      options: ['Further off', 'Here, but quieter', 'Coming and going', 'Just as close for now'],
    },
  ],
};
