// Opposite Action for Shame: coming out of hiding with someone safe.
import type { SkillText } from '@/types/skill';

export const oppositeActionShame: SkillText = {
  id: 'opposite-action-shame',
  title: 'Opposite Action for Shame',
  icon: 'eye-outline',
  summary: 'Shame says to hide. Telling someone safe can loosen its grip.',
  whenToUse:
    "When you are hiding something from people who probably wouldn't reject you for it. Where being open could put you at risk, keeping it private is wise.",
  example:
    'Dan has avoided his friends since failing his driving test. He tells one of them, head up and with no jokes at his own expense. She says, "It took me three goes."',
  keywords: [
    'ashamed',
    'embarrassed',
    'humiliated',
    'hiding',
    'secret',
    'hate myself',
    'not good enough',
    'cringe',
    'guilt',
    'worthless',
    'rejection',
    'self-loathing',
    'bad person',
  ],
  cautions: ['AB'],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I want to hide',
      text: 'Name it in a few plain words, with no insults. A hint that only you would understand is enough.',
      sample: 'I failed my driving test.',
    },
    {
      kind: 'choose',
      title: 'Did I do harm?',
      text: "Shame can show up when you've done nothing wrong. What someone else did to you is not your fault. If you did hurt someone, that calls for a repair, and you still belong.",
      options: [
        'No, I harmed no one',
        'It was done to me',
        "Yes, there's something to repair",
        "I'm not sure",
      ],
    },
    {
      kind: 'choose',
      title: 'Who is safe',
      text: "Think of someone who has been kind about other people's struggles. Leave out anyone who might use this against you.",
      options: [
        'A friend',
        'My partner',
        'A relative',
        'A therapist or doctor',
        'A support group or helpline',
        'Only myself, for now',
      ],
    },
    {
      kind: 'write',
      title: 'What I could tell them',
      text: "Write how you'd say it as a simple fact. Share only as much as you want, and don't apologise for who you are.",
      sample: "I didn't pass last week. I've been quiet because I was embarrassed.",
    },
    {
      kind: 'timed',
      title: 'Say it with your head up',
      text: "Shame curls us up and makes us whisper. Uncurl, look straight ahead and say your words in your everyday voice, somewhere you won't be overheard.",
      seconds: 40,
    },
    {
      kind: 'write',
      title: "Where I'll show up again",
      text: 'Pick one safe place or activity that shame has kept you from. When could you go back?',
      sample: "Thursday's quiz night. I'll sit with everyone as usual.",
    },
  ],
};
