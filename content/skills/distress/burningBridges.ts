// Burning bridges to an addictive habit, and building imagery that competes with cravings.
import type { SkillText } from '@/types/skill';

export const burningBridges: SkillText = {
  id: 'burning-bridges',
  title: 'Burning Bridges and Building New Ones',
  icon: 'unlink-outline',
  summary: 'Close off your easy routes back to a habit, and give cravings something new to compete with.',
  whenToUse:
    'When you have decided to stop but have left yourself a way back, such as a saved number, an account or a hidden supply.',
  example:
    "Lou has quit online poker three times and always kept the account. This time she closes it, turns on her bank's gambling block and tells her partner. When a craving comes, she peels an orange and pictures the sea.",
  keywords: [
    'burning bridges',
    'building bridges',
    'quit',
    'addiction',
    'craving',
    'triggers',
    'delete number',
    'block',
    'temptation',
    'gambling',
    'drugs',
    'alcohol',
  ],
  cautions: ['SU'],
  isIntro: false,
  steps: [
    {
      kind: 'write',
      title: 'My decision',
      text: 'Say plainly what you are finished with. The bridges in this skill lead to the habit. Keep the ones that lead to people who care for you.',
      sample: 'I am done with online poker, including the free games.',
    },
    {
      kind: 'choose',
      title: 'My ways back',
      text: 'Which routes are still open? Include the one that you would rather not mention.',
      options: [
        'A contact in my phone',
        'An app or an account',
        'A supply at home',
        'Saved card details',
        'A place I pass',
        'Keeping it a secret',
        'A ready excuse',
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Close one now',
      text: "Block, delete or cancel one of them. If your body may depend on alcohol, sedatives or opioids, don't stop suddenly. Use this time to contact a doctor instead.",
      seconds: 120,
    },
    {
      kind: 'write',
      title: 'Who I will tell',
      text: 'A way back is harder to take once someone knows about it. Who will you tell, and what will you say?',
      sample: 'Kim: "I have closed my account. Please ask me about it on Sundays."',
    },
    {
      kind: 'choose',
      title: 'A new bridge',
      text: 'Cravings often come as pictures and smells in the mind. A different one can crowd them out. Pick one that has no link to your habit.',
      options: [
        'Salt air and breaking waves',
        'Peeling an orange',
        'A pine wood after rain',
        'Bread in the oven',
        'Fresh mint leaves',
      ],
    },
    {
      kind: 'timed',
      title: 'Picture it fully',
      text: 'Build that scene in as much detail as you can: the colours, the movement, the smell. This is where to go when a craving starts.',
      seconds: 45,
    },
  ],
};
