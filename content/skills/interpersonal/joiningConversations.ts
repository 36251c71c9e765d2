// Joining Conversations: telling an open group from a closed one, and stepping in.
import type { SkillText } from '@/types/skill';

export const joiningConversations: SkillText = {
  id: 'joining-conversations',
  title: 'Joining Conversations',
  icon: 'chatbubbles-outline',
  summary:
    'Learn to spot a group with room for one more, and step in without needing anything clever to say.',
  whenToUse:
    'At a party, on a break or before a class, when everyone seems to be talking already and you are hovering at the edge.',
  example:
    'At a wedding, Hugo knows only the groom. He spots a table with a spare chair, where people are chatting about the band. At a pause he says, "Room for one more?" They shuffle over.',
  keywords: [
    'social anxiety',
    'shy',
    'party',
    'left out',
    'awkward',
    'group',
    'mingle',
    'small talk',
    'networking',
    'what to say',
    'open and closed groups',
  ],
  cautions: [],
  isIntro: false,
  steps: [
    {
      kind: 'choose',
      title: 'Signs there is room',
      text: 'Look at a group near you, or picture one. A tight huddle with low voices is probably private. Which of these more open signs can you spot?',
      options: [
        'A gap in the circle',
        'People glancing around',
        'Pauses in the talk',
        'An everyday topic',
        'Someone smiled at me',
        'Someone I know',
        "None, so I'll try another group",
      ],
      multiple: true,
    },
    {
      kind: 'timed',
      title: 'Drift closer and listen',
      text: "Picture yourself moving to the gap, or next to a friendly face. For now, just catch what they're talking about.",
      seconds: 30,
    },
    {
      kind: 'choose',
      title: 'My way in',
      text: 'Wait for a lull, then use a short line. Which could you imagine saying?',
      options: [
        '"Room for one more?"',
        '"Is this seat free?"',
        '"Hello, I don\'t think we\'ve met."',
        '"I don\'t know anyone here yet."',
        '"That sounds good. What is it?"',
      ],
    },
    {
      kind: 'write',
      title: 'Staying on their topic',
      text: "Follow what they're already discussing before you bring something new. Write a question that would keep it going.",
      sample: 'How did you get into that?',
    },
    {
      kind: 'timed',
      title: 'Warm up your voice',
      text: 'Say your opening line twice, somewhere private or under your breath. It may come more easily for having been said before.',
      seconds: 20,
    },
    {
      kind: 'write',
      title: 'My way out',
      text: "Have a friendly exit ready. If a group doesn't open up, it may be about their moment more than about you. Trying still counts.",
      sample: "I'm going to find some tea. Nice to meet you all.",
    },
  ],
};
