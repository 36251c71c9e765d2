// Picks a country's crisis numbers, or leads to a list for everywhere else.
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice, Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useAction } from '@/components/ui/useAction';
import { crisisLines, helplineFinderUrl, type CountryLines } from '@/content/crisisLines';

interface Props extends Pick<SheetProps, 'open' | 'onClose'> {
  chosen: CountryLines | undefined;
  onPick: (lines: CountryLines) => void;
}

export function CountrySheet({ chosen, onPick, ...sheet }: Props) {
  const { openUrl } = useServices();
  const find = useAction(() => openUrl(helplineFinderUrl));
  return (
    <Sheet title="Where are you?" {...sheet}>
      <RowGroup>
        {crisisLines.map((lines) => (
          <Row
            key={lines.region}
            title={lines.country}
            subtitle={`${lines.lineName ?? 'Crisis line'} ${lines.crisisLine.replaceAll(' ', '\u00A0')}`}
            trailing={lines === chosen && <Icon name="checkmark-circle" ink="green" />}
            onPress={() => onPick(lines)}
          />
        ))}
      </RowGroup>
      <Notice
        icon="earth-outline"
        message="Somewhere else? Look up a line at findahelpline.com, then type it in with your emergency number."
      >
        <Button label="Find a local line" accent="blue" onPress={() => find.run()} />
      </Notice>
      <Problem message={find.problem} />
    </Sheet>
  );
}
