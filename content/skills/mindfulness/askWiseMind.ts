// Asking Wise Mind a question, and checking the answer.
import type { SkillText } from '@/types/skill';

export const askWiseMind: SkillText = {
  id: 'ask-wise-mind',
  title: 'Ask Wise Mind',
  icon: 'help-circle-outline',
  summary: 'Put one question to the wisest part of you, then listen instead of working out the answer.',
  whenToUse:
    "When you are about to do something and can't tell whether it is wisdom or just a strong feeling.",
  example:
    'Imani is about to cancel her therapy session. She breathes in and asks, "Is this wise?" She wants the answer to be yes. What comes, quietly, is "You\'re avoiding last week." She keeps the appointment.',
  keywords: [
    'ask wise mind',
    'is this wise mind',
    'should i',
    'decision',
    "can't decide",
    'unsure',
    'intuition',
    'gut check',
    'second thoughts',
    'doubt',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'My question',
      text: 'Write one short question about something that you are thinking of doing.',
      sample: 'Is it wise to message him tonight?',
    },
    {
      kind: 'write',
      title: 'The answer I am hoping for',
      text: 'Write what you would like to hear. That makes it easier to tell apart from what you know.',
      sample: 'Yes, go on, send it.',
    },
    {
      kind: 'breathing',
      title: 'Ask, then listen',
      text: "Ask your question silently as the air comes in. As it goes out, leave a gap. Don't fill it yourself.",
      pace: { in: 4, out: 6 },
      breaths: 8,
    },
    {
      kind: 'choose',
      title: 'What came',
      text: 'What did you hear, if anything?',
      options: ['Yes', 'No', 'Not yet', 'I need to know more', 'A different question', 'Nothing this time'],
    },
    {
      kind: 'choose',
      title: 'Test it gently',
      text: 'A strong feeling can pass for wisdom. Which of these are true of your answer?',
      options: [
        'It fits the facts',
        "It doesn't rush me",
        'It keeps me and others safe',
        'I could tell someone I trust',
        'It may still hold tomorrow',
        'None of these',
      ],
      multiple: true,
    },
    {
      kind: 'read',
      title: 'If you are not sure',
      text: 'Sleep on it, or talk it over, and ask again. An answer that tells you to harm yourself is pain speaking, not Wise Mind. If you heard that, tap "I\'m struggling".',
    },
  ],
};
