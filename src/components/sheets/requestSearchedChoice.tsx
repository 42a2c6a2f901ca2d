import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/forms/SearchField';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/Row';
import { showSheet } from '@/stores/sheetStore';

const MIN_SEARCHABLE_COUNT = 7;
/** A sheet's rows are not virtualized. */
const MAX_ROW_COUNT = 40;

interface SearchOptions<Value> {
  searchLabel: string;
  /** Returns all options for empty text. */
  searchOptions: (searchText: string) => Option<Value>[];
}

interface SearchedListProps<Value> extends SearchOptions<Value> {
  onChoose: (value: Value) => void;
}

function SearchedList<Value>({ searchLabel, searchOptions, onChoose }: SearchedListProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const options = searchOptions(searchText);
  const isSearchable = searchText !== '' || options.length >= MIN_SEARCHABLE_COUNT;
  return (
    <>
      {isSearchable && <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />}
      <List>
        {options.slice(0, MAX_ROW_COUNT).map(({ value, label, description }, index) => (
          <Row key={index} title={label} subtitle={description} onPress={() => onChoose(value)} />
        ))}
      </List>
      {options.length === 0 && <Row icon={SearchX} title="Nothing matches" subtitle="Try fewer words." />}
      {options.length > MAX_ROW_COUNT && <Notice message="Search to find the rest." />}
    </>
  );
}

/** Like requestChoice, for a list that may be long. Resolves with undefined when the grower dismisses the sheet. */
export function requestSearchedChoice<Value>(title: string, options: SearchOptions<Value>): Promise<Value | undefined> {
  return showSheet<Value>({
    title,
    renderContent: (closeSheet) => <SearchedList {...options} onChoose={closeSheet} />,
  });
}
