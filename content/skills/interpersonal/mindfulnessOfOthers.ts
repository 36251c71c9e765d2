// Mindfulness of Others: observing, describing and taking part with another person.
import type { SkillText } from '@/types/skill';

export const mindfulnessOfOthers: SkillText = {
  id: 'mindfulness-of-others',
  title: 'Mindfulness of Others',
  icon: 'glasses-outline',
  summary: "Move your attention from how you're coming across to the person in front of you.",
  whenToUse:
    'When you are planning your reply while they talk, guessing what they think of you, or only half there with someone you love.',
  example:
    "In a café, Iris is so busy wondering whether she's boring that she hardly hears her friend. She looks again: he keeps glancing at his phone. She asks, and learns that he's waiting to hear about a job.",
  keywords: [
    'being present',
    'pay attention',
    'self-conscious',
    'mind reading',
    'distracted',
    'connection',
    'curious',
    'closeness',
    'assuming',
    'do they hate me',
    'listening',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Where my mind goes',
      text: "When you're with people, what most often takes your attention away from them?",
      options: [
        "What I'll say next",
        'How I look or sound',
        'What they think of me',
        'Judging them',
        'My phone',
        'My own worries',
      ],
    },
    {
      kind: 'timed',
      title: 'Take them in',
      text: "Attend to someone you're with, or replay a recent chat. Notice their words, pace and expression as if you had just met. When your mind swings back to you, return to them.",
      seconds: 60,
    },
    {
      kind: 'write',
      title: 'What I saw and heard',
      text: "Write only what you saw and heard. Nobody can see another person's thoughts or motives.",
      sample: 'He spoke quickly, tapped his cup and looked at his phone three times.',
    },
    {
      kind: 'write',
      title: 'A question in place of a guess',
      text: "Notice what you've been assuming about them. Turn it into something kind that you could ask.",
      sample: 'Is there something on your mind today?',
    },
    {
      kind: 'choose',
      title: "How I'll join in",
      text: "Pick a way to be wholly there next time you're together.",
      options: [
        'Let the talk go where it goes',
        "Reply only once they've finished",
        'Leave my phone in another room',
        "Join what they're doing",
        'Let them surprise me',
      ],
    },
  ],
};
