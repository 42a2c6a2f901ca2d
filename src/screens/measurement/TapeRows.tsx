import { createRef, useState, type ReactElement, type RefObject } from 'react';

import type { TextInputHandle } from '@/components/ui/TextInput';
import { useFormatter } from '@/hooks/useFormatter';
import { TAPE_DIMENSIONS, type TapeDimension } from '@/lib/domain/estimate';

import { describeEntryError } from './tapeEntries';
import { TapeRow } from './TapeRow';
import type { MeasurementDraft } from './useMeasurementDraft';

interface TapeRowsProps {
  draft: MeasurementDraft;
  showsErrors: boolean;
  activeDimension: TapeDimension;
  onActivate: (dimension: TapeDimension) => void;
}

interface RowLink {
  dimension: TapeDimension;
  inputRef: RefObject<TextInputHandle | null>;
  onSubmit?: () => void;
}

function createRowLinks(): RowLink[] {
  const rows = TAPE_DIMENSIONS.map((dimension) => ({ dimension, inputRef: createRef<TextInputHandle>() }));
  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    return { ...row, onSubmit: nextRow && (() => nextRow.inputRef.current?.focus()) };
  });
}

export function TapeRows({ draft, showsErrors, activeDimension, onActivate }: TapeRowsProps): ReactElement {
  const formatter = useFormatter();
  const [rowLinks] = useState(createRowLinks);
  const [isFirstReading] = useState(draft.entries.ccIn.lengthIn === null);
  return (
    <>
      {rowLinks.map((link) => {
        const entry = draft.entries[link.dimension];
        return (
          <TapeRow
            key={link.dimension}
            {...link}
            {...entry}
            previousLengthIn={draft.previous?.[link.dimension] ?? null}
            error={showsErrors ? describeEntryError(entry, formatter) : undefined}
            isActive={link.dimension === activeDimension}
            autoFocus={isFirstReading && link.dimension === 'ccIn'}
            onActivate={onActivate}
            onChangeText={draft.setText}
            onChangeLength={draft.setLength}
          />
        );
      })}
    </>
  );
}
