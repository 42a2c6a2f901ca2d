import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import { ENTITY_LABELS } from '@/components/entityLabels';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatter } from '@/hooks/useFormatter';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/text';
import { findLatestSeason, type Backup } from '@/lib/transfer/backupFile';
import {
  countBackupWrites,
  countOutcome,
  importBackup,
  planBackupImport,
  type BackupPlan,
  type EntityPlan,
} from '@/lib/transfer/backupImport';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { ConflictCard } from './ConflictCard';
import { ErrorSection } from './ErrorSection';
import { AnotherFileButton } from './ImportStates';
import { PreviewHero } from './PreviewHero';
import type { ImportActions } from './useImportFile';
import { WithdrawalNotice } from './WithdrawalNotice';

interface BackupProps {
  backup: Backup;
  actions: ImportActions;
}

function describeEntityPlan(plan: EntityPlan, { formatNumber }: Formatter): string {
  function describeRecords(records: unknown[], outcome: string): string | false {
    return records.length > 0 && `${formatNumber(records.length)} ${outcome}`;
  }

  return joinDetails([
    describeRecords(plan.added, 'new'),
    describeRecords(plan.restored, 'to restore'),
    describeRecords(plan.updated, 'to update'),
    describeRecords(plan.conflicting, 'newer here'),
    describeRecords(plan.unchanged, 'already here'),
  ]);
}

function BackupReview({ backup, plan, actions }: BackupProps & { plan: BackupPlan }): ReactElement {
  const database = useDatabase();
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const hasOtherSettings = useSettingsStore((settings) => !shallow(settings, { ...settings, ...backup.settings }));
  const [replacesConflicts, setReplacesConflicts] = useState(false);
  const [appliesSettings, setAppliesSettings] = useState(hasOtherSettings && plan.isAppEmpty);
  const importCount = countBackupWrites(plan.entityPlans, replacesConflicts);
  const conflictCount = countOutcome(plan.entityPlans, 'conflicting');

  const importAction = useAsyncAction(async () => {
    const writeCount = await importBackup(database, backup, { replacesConflicts });
    if (appliesSettings && backup.settings) updateSettings(backup.settings);
    actions.finishImport({
      summary: importCount > 0 ? formatCount(writeCount, 'record') : 'Settings',
      seasonYear: findLatestSeason(backup),
    });
  });

  const importButton = (
    <Button
      label={importCount > 0 ? `Import ${formatCount(importCount, 'record')}` : 'Import settings'}
      isPending={importAction.isPending}
      onPress={importAction.runAction}
    />
  );

  return (
    <ScrollBody footer={importCount > 0 || appliesSettings ? importButton : <AnotherFileButton actions={actions} />}>
      <PreviewHero
        noun="record"
        importCount={importCount}
        unchangedCount={countOutcome(plan.entityPlans, 'unchanged')}
        errorCount={plan.errors.length}
      />
      <Notice message={`Backup made ${formatter.formatDateTime(backup.exportedAt)}`} />
      {plan.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`The picture is missing for ${formatCount(plan.missingPhotoCount, 'photo')}. A backup holds no pictures: those in your account return when you sync.`}
        />
      )}
      {!backup.settings && <Notice tone="warning" message="The backup’s settings are not valid, so yours are kept." />}
      {conflictCount > 0 && (
        <ConflictCard
          message={`You changed ${formatCount(conflictCount, 'record')} after this backup’s version.`}
          replacesConflicts={replacesConflicts}
          onChange={setReplacesConflicts}
        />
      )}
      <WithdrawalNotice entityPlans={plan.entityPlans} replacesConflicts={replacesConflicts} />
      <Section title="In this backup">
        <List>
          {hasOtherSettings && (
            <SwitchRow
              icon={Settings}
              title="Use its settings"
              subtitle="Units, weight chart, default season and display name"
              value={appliesSettings}
              onChange={setAppliesSettings}
            />
          )}
          {plan.entityPlans.map((entityPlan) => {
            const { title, icon } = ENTITY_LABELS[entityPlan.entityType];
            const description = describeEntityPlan(entityPlan, formatter);
            return description !== '' && <Row key={title} icon={icon} title={title} subtitle={description} />;
          })}
        </List>
      </Section>
      <ErrorSection
        errors={plan.errors}
        getTitle={({ entityType, recordNumber }) => `${ENTITY_LABELS[entityType].singular} ${recordNumber}`}
      />
    </ScrollBody>
  );
}

export function BackupPreview({ fileId, backup, actions }: BackupProps & { fileId: string }): ReactElement {
  const query = useLocalQuery(['backupPlan', fileId], (database) => planBackupImport(database, backup));
  if (query.data) return <BackupReview backup={backup} plan={query.data} actions={actions} />;
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton="detail" />
    </ScrollBody>
  );
}
