// The two crisis numbers: picked by country, or typed. It always says whose numbers they are.
import { useState } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { linesFor, unitedStates, type CountryLines } from '@/content/crisisLines';
import { countryOf, problemsWith, typedFrom, type TypedNumbers } from '@/services/settings/typedNumbers';

import { CountrySheet } from './CountrySheet';

function describeLine({ lineName, textLine }: CountryLines) {
  const keyword = textLine?.keyword ? `${textLine.keyword} to ` : '';
  const byText = textLine && `You can also text ${keyword}${textLine.number}.`;
  return [lineName && `${lineName}.`, byText].filter(Boolean).join(' ');
}

interface Props {
  typed: TypedNumbers;
  showsProblems: boolean;
  onChange: (typed: TypedNumbers) => void;
}

export function NumbersForm({ typed, showsProblems, onChange }: Props) {
  const region = useServices().region();
  const [isPicking, setPicking] = useState(false);
  const country = countryOf(typed, region);
  const isListed = country?.emergencyNumber === typed.emergencyNumber.trim();
  const local = linesFor(region);
  const problems = showsProblems ? problemsWith(typed) : undefined;
  function pick(lines: CountryLines) {
    onChange(typedFrom(lines));
    setPicking(false);
  }

  return (
    <>
      {country === unitedStates && !!region && local !== unitedStates && (
        <Notice
          icon="earth-outline"
          message={
            local
              ? `These are United States numbers, but your phone's region is ${local.country}.`
              : "These are United States numbers, but your phone's region is another country. Please enter the numbers for where you live."
          }
        >
          {local && (
            <Button label={`Use ${local.country} numbers`} accent="blue" onPress={() => pick(local)} />
          )}
        </Notice>
      )}
      <RowGroup>
        <Row
          icon="location-outline"
          accent="blue"
          title={isListed ? `${country.country} numbers` : 'Your own numbers'}
          subtitle={isListed ? 'Choose another country' : 'Or choose a country'}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      <Card>
        <TextField
          label="Crisis line"
          hint={country && describeLine(country)}
          value={typed.crisisLine}
          onChangeText={(crisisLine) => onChange({ ...typed, crisisLine })}
          error={problems?.crisisLine}
          inputMode="tel"
          autoComplete="off"
        />
        <TextField
          label="Emergency number"
          value={typed.emergencyNumber}
          onChangeText={(emergencyNumber) => onChange({ ...typed, emergencyNumber })}
          error={problems?.emergencyNumber}
          inputMode="tel"
          autoComplete="off"
        />
      </Card>
      <CountrySheet open={isPicking} chosen={country} onPick={pick} onClose={() => setPicking(false)} />
    </>
  );
}
