// Every stated limit. Text is counted in Unicode code points, as zod counts it.
export const limits = {
  displayName: 60,
  phoneNumber: 40,
  diaryNote: 2000,
  practiceNote: 500,
  answer: 1000,
  answers: 9,
  ticket: 2000,
  fieldLabel: 40,
  fieldUnit: 16,
  fieldAmount: 99_999,
  ownFields: 12,
  planLine: 120,
  planLines: 10,
  freeEntries: 30,
  freeTrendDays: 7,
  exportDays: 365,
  requestBytes: 64 * 1024,
} as const;

export const countCharacters = (text: string) => [...text].length;
