// Check the Facts: testing whether an emotion, and its size, fit what happened.
import type { SkillText } from '@/types/skill';

export const checkTheFacts: SkillText = {
  id: 'check-the-facts',
  title: 'Check the Facts',
  icon: 'search-outline',
  summary: 'Sort what happened from what you think it means, then see whether the feeling fits.',
  whenToUse:
    'When a feeling rests on a guess about what someone meant or what will happen next. The aim is to see clearly, and sometimes you will find that the feeling is right.',
  example:
    'Tom\'s manager writes, "Can we talk tomorrow?" He is sure he\'s being fired. All he knows is that she wants to talk. Some nerves fit that; a night of dread may be more than it calls for.',
  keywords: [
    'CTF',
    'overthinking',
    'overreacting',
    'worry',
    'jumping to conclusions',
    'catastrophising',
    'catastrophizing',
    'assumptions',
    'anxious',
    'is it true',
    'spiralling',
    'spiraling',
  ],
  cautions: [],
  isIntro: true,
  steps: [
    {
      kind: 'choose',
      title: 'The feeling to check',
      text: 'Pick one feeling to look at. It is real, whatever the facts turn out to be.',
      options: ['Fear or worry', 'Anger', 'Sadness', 'Shame', 'Guilt', 'Jealousy', 'Envy', 'Disgust'],
    },
    {
      kind: 'write',
      title: 'Just what happened',
      text: 'Write only what you saw or heard. Leave out, for now, why you think it happened.',
      sample: 'At 4 pm my manager wrote, "Can we talk tomorrow?"',
    },
    {
      kind: 'write',
      title: 'What I told myself',
      text: 'What did your mind say this means? Include anything bad that you expect to follow.',
      sample: "She's unhappy with my work and I'm going to lose my job.",
    },
    {
      kind: 'write',
      title: 'What else it could mean',
      text: "Think of two other explanations. You don't have to believe them. They only need to be possible.",
      sample: "It could be about next month's shifts. She might be meeting everyone.",
    },
    {
      kind: 'choose',
      title: 'How likely the worst is',
      text: 'Going only by what you know, how likely is the thing you dread?',
      options: ['Unlikely', 'Possible', 'Likely', 'It has already happened', 'I need to know more'],
    },
    {
      kind: 'write',
      title: 'If it were true',
      text: 'Suppose the hard version is the true one. Write one thing you could do, or one person you could turn to.',
      sample: "I'd ring my brother, then look at what other work is around.",
    },
    {
      kind: 'choose',
      title: 'What the facts show',
      text: 'Each feeling suits a certain kind of situation. Which of these do your facts really show?',
      options: [
        'A real threat (fear)',
        'I was wronged or blocked (anger)',
        'I lost something (sadness)',
        'People would reject me (shame)',
        'I went against my values (guilt)',
        'I may lose someone to another (jealousy)',
        'They have what I lack (envy)',
        'Something is foul or harmful (disgust)',
        'None of these, as far as I know',
      ],
    },
    {
      kind: 'choose',
      title: 'Does it fit?',
      text: "Compare your feeling with what the facts show. If it fits, you might work on the problem itself. If it doesn't, or it's too big, you might do the opposite of what it urges.",
      options: [
        'It fits the facts',
        "It fits, but it's bigger than the facts",
        'It fits my guess more than the facts',
        "I can't tell yet",
      ],
    },
  ],
};
