import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/forms/TextField';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';

import { createReferenceLengthSchema, listReferenceOptions } from './referenceLength';
import type { PumpkinViews } from './usePumpkinViews';
import { ViewTiles } from './ViewTiles';

interface EstimateFormProps {
  views: PumpkinViews;
  lengthText: string;
  onChangeLengthText: (text: string) => void;
  onSubmit: (referenceLengthIn: number) => void;
}

export function EstimateForm({ views, lengthText, onChangeLengthText, onSubmit }: EstimateFormProps): ReactElement {
  const formatter = useFormatter();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsedLength = createReferenceLengthSchema(formatter).safeParse(lengthText);
  const lengthError = isSubmitted ? parsedLength.error?.issues[0]?.message : undefined;

  function submitLength(): void {
    setIsSubmitted(true);
    if (parsedLength.success) onSubmit(parsedLength.data);
  }

  return (
    <ScrollBody
      footer={
        <>
          {lengthError !== undefined && <Notice tone="error" message="Check the stick’s length." />}
          <Button label="Estimate weight" isPending={views.isPicking} onPress={submitLength} />
        </>
      }
    >
      <ViewTiles views={views} />
      {!views.photos.endView && (
        <Notice message="For a closer estimate, add a photo facing the stem or the blossom, with the same stick." />
      )}
      <Section title="How long is the stick?">
        <ChipGroup
          label="Common sticks"
          options={listReferenceOptions(formatter)}
          value={lengthText}
          onChange={onChangeLengthText}
        />
      </Section>
      <TextField
        label="Length between the markers"
        unit={formatter.lengthUnit}
        inputMode="decimal"
        value={lengthText}
        error={lengthError}
        onChange={onChangeLengthText}
      />
    </ScrollBody>
  );
}
