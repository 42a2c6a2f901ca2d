import type { ReactElement } from 'react';

import { usePlants } from '@/hooks/usePlants';
import { joinDetails } from '@/lib/format/text';

import { SelectField } from './SelectField';

interface PlantFieldProps {
  value: string | null;
  onChange: (plantId: string | null) => void;
  error?: string;
}

/** An optional link to a plant. */
export function PlantField(props: PlantFieldProps): ReactElement {
  const plantOptions = usePlants().map(({ id, name, seasonYear, seedLabel }) => ({
    value: id,
    label: name,
    description: joinDetails([String(seasonYear), seedLabel]),
  }));
  return <SelectField label="Plant" options={[{ value: null, label: 'Whole patch' }, ...plantOptions]} {...props} />;
}
