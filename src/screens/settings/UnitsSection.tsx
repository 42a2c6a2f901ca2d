import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { listOptions } from '@/components/ui/option';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { ChoiceRow } from './ChoiceRow';

const UNIT_OPTIONS = listOptions({ imperial: 'Imperial (lb)', metric: 'Metric (kg)' });
const LENGTH_UNIT_OPTIONS = listOptions({ in: 'Inches', cm: 'Centimetres' });

export function UnitsSection(): ReactElement {
  const settings = useSettingsStore();
  return (
    <Section title="Units">
      <SegmentedControl
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.units}
        onChange={(units) => updateSettings({ units, lengthUnit: units === 'metric' ? 'cm' : 'in' })}
      />
      <ChoiceRow
        icon={Ruler}
        title="Tape"
        message="You can tape in inches and still weigh in kg, or the other way round."
        options={LENGTH_UNIT_OPTIONS}
        value={settings.lengthUnit}
        onChange={(lengthUnit) => updateSettings({ lengthUnit })}
      />
    </Section>
  );
}
