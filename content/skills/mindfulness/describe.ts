// Describe: the "what" skill of putting words to what was observed.
import type { SkillText } from '@/types/skill';

export const describe: SkillText = {
  id: 'describe',
  title: 'Describe',
  icon: 'create-outline',
  summary: 'Put plain words on what you notice, and keep what happened apart from what you think it means.',
  whenToUse:
    'When a situation is a blur of upset, or you feel sure of what someone else is thinking. You can only describe what you could observe.',
  example:
    '"He\'s sick of me," thinks Tara. She tries again with only what she noticed: "He looked at his phone twice. My stomach tightened. I had the thought that he\'s sick of me."',
  keywords: [
    'describe',
    'what skills',
    'put into words',
    'label',
    'just the facts',
    'assuming',
    'mind reading',
    'jumping to conclusions',
    'name it',
    'confused',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'timed',
      title: 'Warm up on the room',
      text: 'Say what is in front of you in bare words, such as "white door, metal handle". Leave out whether you like it.',
      seconds: 20,
    },
    {
      kind: 'write',
      title: 'What I saw and heard',
      text: "Pick a small moment from today that stuck with you. Write only what your eyes and ears picked up. Other people's motives can't be seen.",
      sample: 'I said hello. Nina nodded and kept walking.',
    },
    {
      kind: 'write',
      title: 'What my body did',
      text: 'Where in your body did you feel it, and what was it like?',
      sample: 'Heat in my cheeks. A drop in my stomach.',
    },
    {
      kind: 'write',
      title: 'What I thought',
      text: 'Begin with "I had the thought that". This marks it as a thought, which may or may not be so.',
      sample: 'I had the thought that she is annoyed with me.',
    },
    {
      kind: 'choose',
      title: 'What I felt',
      text: 'Which words come closest to the emotion?',
      options: ['Anxious', 'Sad', 'Angry', 'Hurt', 'Ashamed', 'Guilty', 'Jealous', 'Glad', 'Not sure'],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Tell it again',
      text: "Go through the moment once more in four parts: I saw, my body did, I thought, I felt. Notice what you still don't know.",
      seconds: 30,
    },
  ],
};
