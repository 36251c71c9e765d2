// Scores over time, and strength by module over the same days.
import { lastDays } from '@middlewater/core/days';
import { questionsADay, strengthByModule } from '@middlewater/core/quiz';
import { byDay, daysInAWeek } from '@middlewater/core/trends';
import { useState } from 'react';

import { axisOutOf } from '@/components/charts/axes';
import { ChartCard } from '@/components/charts/ChartCard';
import { Meter } from '@/components/charts/Meter';
import type { Series } from '@/components/charts/series';
import { useRecords } from '@/components/data/useRecords';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { useLoadedSince } from '@/components/diary/useLoadedSince';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { moduleAccents } from '@/constants/colors';
import { modules } from '@/content/modules';
import { findQuestion } from '@/services/quiz/play';
import { counted } from '@/services/wording';

export function QuizHistory() {
  const quizzes = useSummary()?.quizzes ?? 0;
  const [days, setDays] = useState(quizzes > daysInAWeek ? 30 : daysInAWeek);
  const range = lastDays(days, useToday());
  const attempts = useRecords('quiz-attempts', range).map(({ data }) => data);
  const isLoaded = useLoadedSince(range.from);
  const series: Series = {
    label: 'Score',
    accent: 'green',
    axis: axisOutOf(questionsADay),
    range,
    readings: byDay(range, attempts).map((attempt) => attempt?.score),
    gap: 'No quiz',
  };
  return (
    <>
      <Section title="Your scores" hint={`${counted(quizzes, 'quiz', 'quizzes')} so far.`}>
        <ChartCard series={series} onSpan={setDays} />
      </Section>
      {isLoaded && (
        <BelowTheFold>
          <Section title="Strength by module" hint={`Right answers in the last ${days} days.`}>
            <Card>
              {strengthByModule(attempts, findQuestion).map(({ module, asked, right }) => (
                <Meter
                  key={module}
                  label={modules[module].title}
                  reading={asked > 0 ? `${right} of ${asked}` : 'None asked'}
                  fraction={asked > 0 ? right / asked : 0}
                  accent={moduleAccents[module]}
                />
              ))}
            </Card>
          </Section>
        </BelowTheFold>
      )}
    </>
  );
}
