// One valid record of every kind.
import { entry } from './client';

const id = '0b9c6f0a-3c1d-4e8f-8a27-6d5e4f3a2b1c';
const date = '2027-01-05';
const time = '2027-01-05T09:00:00.000Z';
const answers = [{ prompt: 'What happened?', text: 'A hard phone call.' }];

export const sampleRecords = {
  diary: { key: date, data: entry(date, 'Tired, but "okay".\nمرحبا 😀') },
  'diary-fields': {
    key: 'sleep',
    data: { id: 'sleep', label: 'Sleep', group: 'other', measure: 'number', retired: false, createdAt: time },
  },
  practices: {
    key: id,
    data: {
      id,
      skillId: 'stop',
      date,
      startedAt: time,
      completedAt: time,
      helpfulness: 4,
      note: '',
      answers,
    },
  },
  'chain-analyses': { key: id, data: { id, date, completedAt: time, answers } },
  favourites: { key: 'stop', data: { addedAt: time } },
  'crisis-events': {
    key: id,
    data: { id, diaryEntryId: null, triggeredAt: time, trigger: 'manual', choice: 'okay' },
  },
  'safety-plan': {
    key: 'plan',
    data: {
      warningSigns: ['Not sleeping'],
      byMyself: ['A walk'],
      distractions: [],
      people: [{ name: 'Jo', phone: '020 7946 0000' }],
      professionals: [],
      surroundings: [],
      reasons: [],
    },
  },
  'quiz-attempts': {
    key: date,
    data: { id, date, questionIds: [...'abcde'], answers: [0, 1, 2, 3, 0], score: 3 },
  },
  'meditation-logs': {
    key: id,
    data: {
      id,
      sessionId: 'daily-reset',
      soundscapeId: 'ocean',
      plannedMinutes: 5,
      listenedSeconds: 300,
      date,
    },
  },
  milestones: { key: 'streak7', data: { id, kind: 'streak7', achievedAt: time } },
  tickets: { key: id, data: { id, message: 'How do I export?', createdAt: time } },
  profile: { key: 'displayName', data: { value: 'Sam' } },
  'replaced-versions': {
    key: id,
    data: { kind: 'diary', key: date, updatedAt: time, data: entry(date, 'Earlier') },
  },
};
