// One-mindfully: the "how" skill of doing one thing at a time.
import type { SkillText } from '@/types/skill';

export const oneMindfully: SkillText = {
  id: 'one-mindfully',
  title: 'One-Mindfully',
  icon: 'locate-outline',
  summary: 'Do one thing, with all of your attention, and let the rest wait its turn.',
  whenToUse:
    'When you are scattered across tasks, tabs and worries, and none of them is getting the whole of you.',
  example:
    'Sol is eating lunch, answering email and half hearing a podcast. He shuts the laptop and takes out his earbuds. For ten minutes, lunch gets all of his attention. Then the email does.',
  keywords: [
    'one mindfully',
    'how skills',
    'one thing at a time',
    'focus',
    'distracted',
    'multitasking',
    'scattered',
    "can't concentrate",
    'too much to do',
    'overwhelmed',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What can wait',
      text: "List everything that is tugging at you. It can sit here for a few minutes, so that you don't have to hold it.",
      sample: 'Reply to Dad, the gas bill, what Lee meant yesterday.',
    },
    {
      kind: 'write',
      title: 'My one thing',
      text: 'Choose one small task to do right now.',
      sample: 'Hang up the washing.',
    },
    {
      kind: 'choose',
      title: 'Clear the way',
      text: 'What could you switch off or put aside first?',
      options: [
        'The TV or music',
        'Other tabs and apps',
        'Message alerts',
        'Clutter in front of me',
        'Nothing, I am ready',
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Only this',
      text: 'Do your one thing. When something else calls, answer, "Not your turn," and go back to what your hands are doing.',
      seconds: 180,
    },
    {
      kind: 'choose',
      title: 'How it went',
      text: "You don't need to have finished. What was it like to do just one thing?",
      options: [
        'A relief',
        'Restless at first',
        'Slow',
        'I kept switching, and came back',
        'Easier than I expected',
      ],
    },
  ],
};
