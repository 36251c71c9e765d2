// What goes into an export. Whatever was not ticked is dropped here, so neither file can let it out.
import type { Day, DayRange } from '@middlewater/core/days';
import { diaryMeasures, type Measure } from '@middlewater/core/diaryMeasures';
import { monday } from '@middlewater/core/months';
import type { ChainAnalysis } from '@middlewater/core/records/activity';
import type { DiaryEntry, DiaryField } from '@middlewater/core/records/diary';
import type { Profile } from '@middlewater/core/records/profile';

export interface ExportChoices {
  range: DayRange;
  withNotes: boolean;
  withChainAnalyses: boolean;
}

/** Of the chosen range, oldest first. */
interface Records {
  entries: readonly DiaryEntry[];
  chainAnalyses: readonly ChainAnalysis[];
}

interface Diary extends Records {
  fields: readonly DiaryField[];
  profile: Partial<Profile>;
}

export interface DiaryExport extends ExportChoices, Records {
  measures: readonly Measure[];
  person: string;
  firstWeekday: number;
  madeOn: Day;
  fileName: string;
}

export const diaryExport = (diary: Diary, choices: ExportChoices, today: Day): DiaryExport => ({
  ...choices,
  entries: choices.withNotes ? diary.entries : diary.entries.map((entry) => ({ ...entry, note: '' })),
  chainAnalyses: choices.withChainAnalyses ? diary.chainAnalyses : [],
  measures: diaryMeasures(diary.fields, diary.entries),
  person: diary.profile.displayName ?? '',
  firstWeekday: diary.profile.therapyWeekday ?? monday,
  madeOn: today,
  fileName: `Middlewater-${choices.range.from}-to-${choices.range.to}`,
});
