// Three short questions for a new account: a name, a reminder and the crisis numbers.
import { Shore } from '@/components/home/Shore';
import { ReminderPreview } from '@/components/reminders/ReminderPreview';
import { ReminderSwitch } from '@/components/reminders/ReminderSwitch';
import { NameField } from '@/components/settings/NameField';
import { NumbersForm } from '@/components/settings/NumbersForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/Progress';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { disclaimer } from '@/content/disclaimer';

import { steps, useOnboarding } from './useOnboarding';
import { WrongAddress } from './WrongAddress';

const words = {
  name: {
    title: "We're glad you're here",
    subtitle: 'There are three short steps before you start. First, what shall we call you?',
  },
  reminder: {
    title: 'A gentle reminder?',
    subtitle: 'A diary card takes about a minute. The same time each day can help, but it is up to you.',
  },
  numbers: {
    title: 'If things get hard',
    subtitle: 'These two numbers will be one tap away on every screen, even offline.',
  },
};

export function Onboarding() {
  const { answers, answer, next, back, showsProblems } = useOnboarding();
  const { step, reminderTime } = answers;
  return (
    <Screen
      {...words[step]}
      kind={step === 'name' ? 'root' : 'page'}
      step={step}
      onBack={back}
      above={<StepBar step={steps.indexOf(step) + 1} of={steps.length} />}
      footer={
        <>
          <Problem message={next.problem} />
          <Button
            label={step === 'numbers' ? 'Finish' : 'Continue'}
            busy={next.busy}
            onPress={() => next.run()}
          />
        </>
      }
    >
      {step === 'name' && (
        <>
          <Card>
            <NameField
              name={answers.displayName}
              showsProblem={showsProblems}
              onChange={(displayName) => answer({ displayName })}
              onSubmit={next.run}
            />
          </Card>
          <Shore stonesIn={() => 2} label="A quiet shore, with the first stones of four cairns" />
          <WrongAddress />
        </>
      )}
      {step === 'reminder' && (
        <>
          <RowGroup>
            <ReminderSwitch time={reminderTime} onChange={(time) => answer({ reminderTime: time })} />
          </RowGroup>
          <ReminderPreview />
        </>
      )}
      {step === 'numbers' && (
        <>
          <NumbersForm
            typed={answers.numbers}
            showsProblems={showsProblems}
            onChange={(numbers) => answer({ numbers })}
          />
          <Text variant="small" ink="muted">
            {disclaimer}
          </Text>
        </>
      )}
    </Screen>
  );
}
