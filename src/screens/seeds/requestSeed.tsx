import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/hooks/useFormatter';
import type { Seed } from '@/lib/domain/records';
import { searchSeeds } from '@/lib/domain/seeds';
import { joinDetails } from '@/lib/format/text';
import { showSheet } from '@/stores/sheetStore';

import { NoMatchingSeeds } from './NoMatchingSeeds';

const MIN_SEARCHABLE_COUNT = 7;
/** A sheet's rows are not virtualized. */
const MAX_ROW_COUNT = 40;

function SeedPicker({ seeds, onPick }: { seeds: Seed[]; onPick: (seed: Seed) => void }): ReactElement {
  const { formatNumber } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const matchingSeeds = searchSeeds(seeds, searchText);
  return (
    <>
      {seeds.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search seeds" value={searchText} onChange={setSearchText} />
      )}
      <List>
        {matchingSeeds.slice(0, MAX_ROW_COUNT).map((seed) => (
          <Row
            key={seed.id}
            title={seed.label}
            subtitle={joinDetails([seed.source, seed.year?.toString()])}
            value={seed.quantity === 0 ? 'None left' : `${formatNumber(seed.quantity)} on hand`}
            onPress={() => onPick(seed)}
          />
        ))}
      </List>
      {matchingSeeds.length === 0 && <NoMatchingSeeds />}
      {matchingSeeds.length > MAX_ROW_COUNT && <Notice message="Search to find the rest of your seeds." />}
    </>
  );
}

/** Resolves with undefined when the grower dismisses the sheet. */
export function requestSeed(seeds: Seed[]): Promise<Seed | undefined> {
  return showSheet<Seed>({
    title: 'Your seeds',
    renderContent: (close) => <SeedPicker seeds={seeds} onPick={close} />,
  });
}
