// Opposite Action for Sadness: getting active before the motivation arrives.
import type { SkillText } from '@/types/skill';

export const oppositeActionSadness: SkillText = {
  id: 'opposite-action-sadness',
  title: 'Opposite Action for Sadness',
  icon: 'rainy-outline',
  summary: 'When low mood says to stay in bed and see no one, do one small thing that gets you moving.',
  whenToUse:
    'When sadness has kept you still or alone for so long that it is feeding itself. A fresh loss may need tears and comfort first, and there is no hurry.',
  example:
    "Ruth has spent most of the weekend under a blanket. She doesn't want to move, but she puts on her shoes and walks to the corner. She's still sad, and a little less stuck.",
  keywords: [
    'sad',
    'depressed',
    'depression',
    'low mood',
    'no motivation',
    "can't get out of bed",
    'isolating',
    'no energy',
    'behavioural activation',
    'behavioral activation',
    'down',
    'hopeless',
    'unmotivated',
    'miserable',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'read',
      title: 'Before you start',
      text: 'If you are thinking about ending your life, tap "I\'m struggling" to reach someone now. Otherwise, take these steps as slowly as you like.',
    },
    {
      kind: 'choose',
      title: 'What sadness is asking for',
      text: "Low mood can make everything heavy, and that isn't laziness. What has it been telling you to do?",
      options: [
        'Stay in bed',
        'Cancel plans',
        'Ignore messages',
        'Keep scrolling',
        "Go over what I've lost",
        'Stop trying',
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Come up a little',
      text: "If you're lying down, sit up. If you're sitting, stand or stretch, as your body allows. Raise your eyes from the floor.",
      seconds: 20,
    },
    {
      kind: 'choose',
      title: 'One small move',
      text: "You don't have to feel like it. The wanting often comes after the doing. Pick whichever seems least impossible.",
      options: [
        'Open the curtains',
        'Wash my face',
        'Put on fresh clothes',
        'Step outside',
        'Make something to eat',
        'Message someone',
        'Play a lively song',
        'Clear one surface',
      ],
    },
    {
      kind: 'timed',
      title: 'Give it three minutes',
      text: 'Go and do it now. Keep your attention on what you can see and touch along the way.',
      seconds: 180,
    },
    {
      kind: 'write',
      title: 'What I managed',
      text: 'Write down what you did. See if you can leave out "only" and "just". It took effort.',
      sample: 'I got dressed and walked to the corner. The air was cold and nice.',
    },
    {
      kind: 'write',
      title: 'Something to turn up for',
      text: "Name one thing you would do tomorrow if you felt better. You might plan to do it anyway, even if you're still sad.",
      sample: 'Meet Jo for coffee at eleven, even for half an hour.',
    },
    {
      kind: 'read',
      title: 'If it stays heavy',
      text: "If most days have felt like this for a couple of weeks, tell a doctor or therapist. You don't have to lift it by yourself.",
    },
  ],
};
