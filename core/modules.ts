// The four modules of DBT skills training, in the order that they are taught.
export const moduleIds = ['mindfulness', 'distress', 'emotion', 'interpersonal'] as const;
export type ModuleId = (typeof moduleIds)[number];
