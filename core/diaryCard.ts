// The nine fields that every diary card has.
export const emotionKeys = ['sadness', 'anxiety', 'anger', 'shame', 'joy'] as const;
export type EmotionKey = (typeof emotionKeys)[number];

export const urgeKeys = ['selfHarm', 'suicidalThoughts', 'substance', 'quitTherapy'] as const;
export type UrgeKey = (typeof urgeKeys)[number];

export const highestRating = 5;
