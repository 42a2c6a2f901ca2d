import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { DiagnosisResult } from '@/lib/api/generated/types.gen';

import { AlternativeRow } from './AlternativeRow';
import { DiagnosisHero, UncertainHero } from './DiagnosisHero';
import { GUIDANCE_NOTICE, summarizeDiagnosis } from './diagnosisText';
import { StepList } from './StepList';

interface DoctorResultProps {
  plantId: string;
  result: DiagnosisResult;
  isSaving: boolean;
  isSaved: boolean;
  onSave: () => void;
  onDone: () => void;
}

export function DoctorResult({ plantId, result, isSaving, isSaved, onSave, onDone }: DoctorResultProps): ReactElement {
  const { answer, stepsTitle, steps, alternativesTitle, alternatives } = summarizeDiagnosis(result);
  return (
    <ScrollBody
      contentStyle={styles.content}
      footer={
        <>
          <Notice message={isSaved ? `${GUIDANCE_NOTICE} Saved to your journal.` : GUIDANCE_NOTICE} />
          {isSaved ? (
            <Button label="Done" onPress={onDone} />
          ) : (
            <Button label="Save to journal" isPending={isSaving} onPress={onSave} />
          )}
        </>
      }
    >
      {answer ? <DiagnosisHero diagnosis={answer} /> : <UncertainHero />}
      {result.note !== null && <Notice tone="warning" message={result.note} />}
      <Card style={styles.steps}>
        <Text role="heading" variant="section">
          {stepsTitle}
        </Text>
        <StepList plantId={plantId} steps={steps} task={answer?.suggestedTask} />
      </Card>
      {alternatives.length > 0 && (
        <Section title={alternativesTitle}>
          <List>
            {alternatives.map((diagnosis) => (
              <AlternativeRow key={diagnosis.issueId} plantId={plantId} diagnosis={diagnosis} />
            ))}
          </List>
        </Section>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8 },
  steps: { gap: 8 },
});
