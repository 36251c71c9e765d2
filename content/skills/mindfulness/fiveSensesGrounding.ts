// Grounding through the five senses, with attention turned outward.
import type { SkillText } from '@/types/skill';

export const fiveSensesGrounding: SkillText = {
  id: 'five-senses-grounding',
  title: 'Five Senses Grounding',
  icon: 'earth-outline',
  summary: 'Count down through your senses, from five to one, to help you come back to where you are.',
  whenToUse:
    "When you feel unreal, far away, panicky or pulled into a memory. It turns your attention outward, so it may suit you when breathing exercises don't.",
  example:
    'A door slams, and Noor is pulled into an old memory. She looks around and names five things: blue mug, radiator, calendar, plant, her own shoes. By the time she gets to smell, she is more sure that it is today.',
  keywords: [
    'grounding',
    '54321',
    '5-4-3-2-1',
    'five senses',
    'panic',
    'dissociation',
    'flashback',
    'unreal',
    'spaced out',
    'numb',
    'anxiety',
    'triggered',
    'panic attack',
    'anxious',
    'dissociating',
    'derealisation',
    'ptsd',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'timed',
      title: 'Five things you see',
      text: "Keep your eyes open and look around. Name five things you can see, out loud if you can. Skip any sense that doesn't work for you.",
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Four things you can touch',
      text: 'Touch four things near you. Say how each one feels: rough, smooth, warm or cool.',
      seconds: 30,
    },
    {
      kind: 'timed',
      title: 'Three things you hear',
      text: 'Name three sounds. If it is very quiet, tap on something and listen to that.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'Two things you smell',
      text: 'Find two smells. Try your sleeve, your hair or the air.',
      seconds: 20,
    },
    {
      kind: 'timed',
      title: 'One thing you taste',
      text: 'Notice the taste in your mouth, or take a sip of water.',
      seconds: 10,
    },
    {
      kind: 'read',
      title: 'Say where you are',
      text: 'Push your feet into the ground. Say your name, where you are and what day it is.',
    },
    {
      kind: 'choose',
      title: 'How present I feel',
      text: 'If you still feel far off, you might go round again with new things, or talk to someone.',
      options: ['More here', 'Partly here', 'Still far away'],
    },
  ],
};
