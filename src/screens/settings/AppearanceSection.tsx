import type { ReactElement } from 'react';

import { listOptions } from '@/components/ui/option';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const THEME_OPTIONS = listOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function AppearanceSection(): ReactElement {
  const selectedTheme = useSettingsStore((settings) => settings.theme);
  return (
    <Section title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={selectedTheme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Section>
  );
}
