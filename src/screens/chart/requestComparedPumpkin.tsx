import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import { filterByWords } from '@/lib/domain/textSearch';
import { joinDetails } from '@/lib/format/text';
import type { ComparablePumpkin } from '@/lib/repositories/comparablePumpkins';
import { showSheet } from '@/stores/sheetStore';

/** A sheet's rows are not virtualized. */
const MAX_ROW_COUNT = 30;

interface PumpkinPickerProps {
  pumpkins: ComparablePumpkin[];
  onPick: (pumpkinId: string) => void;
}

function describeOrigin({ seasonYear, plantName, seedLabel }: ComparablePumpkin): string {
  return joinDetails([String(seasonYear), plantName, seedLabel]);
}

function PumpkinPicker({ pumpkins, onPick }: PumpkinPickerProps): ReactElement {
  const { formatScaleWeight, formatNumber, weightUnit } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const matches = filterByWords(pumpkins, searchText, (pumpkin) => `${pumpkin.label} ${describeOrigin(pumpkin)}`);
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <>
      <SearchField label="Name, year, plant or seed" value={searchText} onChange={setSearchText} />
      <List>
        {matches.slice(0, MAX_ROW_COUNT).map((pumpkin) => (
          <Row
            key={pumpkin.id}
            title={pumpkin.label}
            subtitle={describeOrigin(pumpkin)}
            value={pumpkin.scaleWeightLb ? `${formatScaleWeight(pumpkin.scaleWeightLb)} ${weightUnit}` : undefined}
            onPress={() => onPick(pumpkin.id)}
          />
        ))}
      </List>
      {matches.length === 0 && <Notice message="No pumpkin with two or more measurements matches. Try fewer words." />}
      {hiddenCount > 0 && <Notice message={`Search to find the other ${formatNumber(hiddenCount)}.`} />}
    </>
  );
}

/** Resolves with a pumpkin's id, or with undefined when the grower dismisses the sheet. */
export function requestComparedPumpkin(pumpkins: ComparablePumpkin[]): Promise<string | undefined> {
  return showSheet<string>({
    title: 'Compare with',
    renderContent: (close) => <PumpkinPicker pumpkins={pumpkins} onPick={close} />,
  });
}
