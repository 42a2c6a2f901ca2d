import { estimateWeightLb, FORMULA_IDS, type FormulaId } from '@common/weightFormula';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useSeasonOptions } from '@/hooks/useSeason';
import { selectSeason } from '@/stores/seasonStore';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_OTT_IN = 340;

const FORMULA_LABELS: Record<FormulaId, { label: string; note: string }> = {
  'gpc-2025': { label: 'GPC 2025', note: 'The current chart, and the closest to the scale.' },
  'gpc-2017': { label: 'GPC 2017', note: 'The chart of earlier seasons.' },
  'gpc-2017-first-term': { label: 'GPC 2017, first term', note: 'A shortened formula that reads about a quarter low.' },
};

export function GrowingSection(): ReactElement {
  const settings = useSettingsStore();
  const { formatLength, formatWeight, lengthUnit, weightUnit } = useFormatter();
  const formulaOptions = FORMULA_IDS.map((formulaId) => ({
    value: formulaId,
    label: FORMULA_LABELS[formulaId].label,
    description: `${formatWeight(estimateWeightLb(EXAMPLE_OTT_IN, formulaId))} ${weightUnit}. ${FORMULA_LABELS[formulaId].note}`,
  }));

  return (
    <Section title="Growing">
      <List>
        <ChoiceRow
          icon={CalendarRange}
          title="Default season"
          message="The season that the Garden opens with."
          options={[{ value: null, label: 'Current year' }, ...useSeasonOptions()]}
          value={settings.defaultSeason}
          onChange={(defaultSeason) => {
            updateSettings({ defaultSeason });
            selectSeason(null);
          }}
        />
        <ChoiceRow
          icon={Weight}
          title="Weight chart"
          message={`Each Great Pumpkin Commonwealth chart at an OTT of ${formatLength(EXAMPLE_OTT_IN)} ${lengthUnit}. Your choice applies to past measurements too.`}
          options={formulaOptions}
          value={settings.formulaId}
          onChange={(formulaId) => updateSettings({ formulaId })}
        />
      </List>
    </Section>
  );
}
