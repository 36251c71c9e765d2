// A chain analysis: a guided way to look back at something acted on, run by the practice player.
import type { Day } from '@middlewater/core/days';
import { router } from 'expo-router';

import { useRecordStore } from '@/components/data/useRecordStore';
import { Player } from '@/components/practice/Player';
import { useDraft } from '@/components/practice/useDraft';
import { useServices } from '@/components/shell/ServicesContext';
import { Card } from '@/components/ui/Card';
import { goBack, useLeave } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { chainSteps } from '@/content/chainAnalysis';
import { answersIn } from '@/services/practice/draft';
import { saveChainAnalysis } from '@/services/practice/saving';
import { formatDay } from '@/services/wording';

import { chainAccent, ChainLinks } from './ChainLinks';

const blankEnding = {
  title: 'Nothing written down',
  subtitle: 'Thinking it through can help too. You can go back and add something, or leave it here.',
  body: null,
};

export function ChainScreen({ date }: { date: Day }) {
  const store = useRecordStore();
  const { clock } = useServices();
  const { draft, onChange, finish, isFinished } = useDraft('chains', date);
  const answers = answersIn(draft, chainSteps);
  const isBlank = answers.length === 0;

  const leave = useLeave();
  const save = useAction(async () => {
    if (!store) return;
    await saveChainAnalysis(store, clock, date, draft);
    finish();
    showToast('Chain analysis saved.');
    leave(() => router.dismissTo('/chains'));
  });
  function close() {
    finish();
    goBack();
  }

  const ending = {
    title: 'Your chain',
    subtitle: 'That can be hard to look at. You might do something kind for yourself next.',
    body: (
      <Card>
        <ChainLinks answers={answers} />
      </Card>
    ),
  };

  return (
    <Player
      name="Chain analysis"
      accent={chainAccent}
      opening={{ title: 'Before you begin', subtitle: formatDay(date, 'long'), body: <Opening /> }}
      steps={chainSteps}
      closing={[isBlank ? blankEnding : ending]}
      finish={{
        label: isBlank ? 'Close' : 'Save',
        busy: save.busy || isFinished,
        onPress: isBlank ? close : () => save.run(),
      }}
      problem={save.problem}
      draft={draft}
      onChange={onChange}
    />
  );
}

function Opening() {
  return (
    <>
      <Notice
        icon="shield-checkmark-outline"
        message={
          'This can wait until you feel steadier. If the urge is still strong, or you are hurt, tap "I\'m struggling" instead.'
        }
      />
      <Card accent={chainAccent}>
        <Text variant="lead">
          Things we do rarely come from nowhere. Following the links, one at a time, can show where a skill
          might fit next time.
        </Text>
        <Text ink="muted">
          This is for understanding, not blame. You can skip any step, or stop and come back.
        </Text>
      </Card>
    </>
  );
}
