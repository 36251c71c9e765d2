// Troubleshooting Emotion Regulation: finding out why a skill did not help.
import type { SkillText } from '@/types/skill';

export const troubleshootingEmotions: SkillText = {
  id: 'troubleshooting-emotions',
  title: 'Troubleshooting Emotion Regulation',
  icon: 'build-outline',
  summary: 'Tried a skill and still feel the same? Look for what got in the way, without blaming yourself.',
  whenToUse:
    "When you have been practising and a feeling won't shift, or you are starting to think that none of this works for you.",
  example:
    "Opposite Action did nothing for Pete's anger. Looking back, he had a cold, and he was rehearsing insults the whole time he was being polite. He rests, then tries again.",
  keywords: [
    'not working',
    'nothing helps',
    "skills don't work",
    'still feel bad',
    'giving up',
    'frustrated',
    'stuck',
    'tried everything',
    'quit therapy',
    'what went wrong',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'What I tried',
      text: 'Which skill did you use, for which feeling, and what happened? If it feels as though nothing will ever help, tap "I\'m struggling" and talk to someone first.',
      sample: 'Opposite Action for anger. I was polite to Raj and still fumed all day.',
    },
    {
      kind: 'choose',
      title: 'My body that day',
      text: 'Skills have more to push against when your body is struggling. Was any of this going on?',
      options: [
        'Illness or pain',
        'Poor sleep',
        'Not enough food',
        'A change in medicine',
        'Alcohol or drugs',
        'Hormonal changes',
        'Nothing I know of',
      ],
      multiple: true,
    },
    {
      kind: 'choose',
      title: 'How the skill went',
      text: 'Think through how you used it. Which is nearest the truth?',
      options: [
        'I did every step',
        'I missed some steps',
        'I went through the motions',
        'I stopped early',
        'It may have been the wrong skill',
        'I was too overwhelmed to follow it',
      ],
    },
    {
      kind: 'choose',
      title: 'What the feeling gives me',
      text: "A feeling can linger because it does something for us. That doesn't mean you chose it. Might any of these be true?",
      options: [
        "It shows people I'm hurting",
        'It keeps people at a distance',
        'It spares me something hard',
        'It proves I was wronged',
        'It feels familiar',
        'None of these fit',
      ],
      multiple: true,
    },
    {
      kind: 'write',
      title: 'What I say about feeling it',
      text: 'Scolding yourself for a feeling can keep it going. If you have been, write a gentler line to use.',
      sample: 'Not "I should be over this", but "It stung, and it\'s taking a while."',
    },
    {
      kind: 'choose',
      title: "What I'll adjust",
      text: 'Going by your answers, pick one thing to change next time.',
      options: [
        'Care for my body first',
        'Calm my body before I start',
        'Try again with every step',
        'Use a different skill',
        'List pros and cons of letting it go',
        'Go easier on myself',
        'Ask a therapist or someone I trust',
      ],
    },
  ],
};
