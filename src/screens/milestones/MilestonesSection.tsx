import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getEventKey } from '@/lib/domain/timeline';

import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

/** One pumpkin's whole season, from sown to weighed. */
const COLLAPSED_EVENT_COUNT = 9;

interface MilestonesSectionProps {
  plantId: string;
  pumpkinId?: string;
}

/** The timeline of a plant, or with pumpkinId of one pumpkin. */
export function MilestonesSection({ plantId, pumpkinId }: MilestonesSectionProps): ReactElement {
  const { data: timeline, isError } = useTimeline(plantId, pumpkinId);
  const [isExpanded, setIsExpanded] = useState(false);
  const events = timeline?.events ?? [];
  const visibleEvents = isExpanded ? events : events.slice(-COLLAPSED_EVENT_COUNT);
  const hiddenCount = events.length - visibleEvents.length;

  function openMilestoneForm(eventKey?: string): void {
    router.navigate({ pathname: '/plants/[plantId]/milestone', params: { plantId, pumpkinId, eventKey } });
  }

  return (
    <Section
      title="Milestones"
      action={{ label: 'Add', accessibilityLabel: 'Add milestone', onPress: openMilestoneForm }}
    >
      {hiddenCount > 0 && (
        <TextButton label={`Show ${hiddenCount} earlier`} align="left" onPress={() => setIsExpanded(true)} />
      )}
      {visibleEvents.map((event) => (
        <TimelineRow
          key={getEventKey(event)}
          event={event}
          pumpkin={timeline?.pumpkins.find(({ id }) => id === event.pumpkinId)}
          showsPumpkinLabel={pumpkinId === undefined}
          isLast={event === events.at(-1)}
          onPress={() => openMilestoneForm(getEventKey(event))}
        />
      ))}
      {timeline?.events.length === 0 && <Text color="secondaryText">Mark the big days, from sowing to the scale.</Text>}
      {isError && <Notice tone="error" message="The milestones did not load. Nothing was lost." />}
    </Section>
  );
}
