// Each crisis skill in a few words, for someone who can't take in its summary.
export const crisisSkillCues: Record<string, string> = {
  stop: 'Pause before you act',
  'tip-paced-breathing': 'Slow your breath down',
  accepts: 'Put your mind elsewhere',
  'tip-temperature': 'Cool your face with water',
  'self-soothe': 'Find one small comfort',
  'tip-paired-muscle-relaxation': 'Tense, then let go',
  'tip-intense-exercise': 'Move until it eases',
  'improve-the-moment': 'Make this hour more bearable',
  'pros-and-cons': 'Look past the urge',
};
