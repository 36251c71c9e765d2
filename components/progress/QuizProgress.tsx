// The quiz's history on Progress, under the way to today's.
import { useSummary } from '@/components/data/useSummary';
import { QuizCard } from '@/components/quiz/QuizCard';
import { QuizHistory } from '@/components/quiz/QuizHistory';
import { EmptyState } from '@/components/ui/EmptyState';

export function QuizProgress() {
  const hasNone = useSummary()?.quizzes === 0;
  return (
    <>
      <QuizCard />
      {hasNone ? (
        <EmptyState
          icon="analytics-outline"
          title="No scores yet"
          message="Finish a quiz to see your scores, and which modules you know best."
        />
      ) : (
        <QuizHistory />
      )}
    </>
  );
}
