import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { requestSearchedChoice } from '@/components/sheets/requestSearchedChoice';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Option } from '@/components/ui/option';
import { filterByWords } from '@/lib/domain/textSearch';
import { useLeaderboardStore, type LeaderboardFilter } from '@/stores/leaderboardStore';

const MAX_EVENT_CHIP_COUNT = 6;
const ALL_EVENTS_OPTION = { value: undefined, label: 'All events' };
const SEARCH_OPTION = { value: null, label: 'Find an event', icon: Search };

interface EventFilterProps extends LeaderboardFilter {
  onChange: (event: string | undefined) => void;
}

function toOption(eventName: string): Option<string> {
  return { value: eventName, label: eventName };
}

/** The season's largest events as chips, and a search for the others. */
export function EventFilter({ season, event, onChange }: EventFilterProps): ReactElement | null {
  // Any page of the season lists its events, so the chips stay while another event loads.
  const eventNames =
    useLeaderboardStore(({ pages }) => pages.find((page) => page.season === season))?.page.eventNames ?? [];
  if (eventNames.length === 0 && event === undefined) return null;

  const largestEvents = eventNames.slice(0, MAX_EVENT_CHIP_COUNT);
  const searchedEvents = event === undefined || largestEvents.includes(event) ? [] : [event];
  const options: Option<string | null | undefined>[] = [
    ALL_EVENTS_OPTION,
    ...searchedEvents.map(toOption),
    ...(eventNames.length > MAX_EVENT_CHIP_COUNT ? [SEARCH_OPTION] : []),
    ...largestEvents.map(toOption),
  ];

  async function chooseOption(value: string | null | undefined): Promise<void> {
    if (value !== null) return onChange(value);
    const chosenEvent = await requestSearchedChoice('Events', {
      searchLabel: 'Search events',
      searchOptions: (searchText) => filterByWords(eventNames, searchText, (eventName) => eventName).map(toOption),
    });
    if (chosenEvent !== undefined) onChange(chosenEvent);
  }

  return <ChipGroup label="Event" options={options} value={event} onChange={chooseOption} isScrollable />;
}
