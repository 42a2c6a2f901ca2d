import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PhotosField } from '@/components/photos/PhotosField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { FieldBinding, Form } from '@/hooks/useForm';
import { MAX_DIAGNOSIS_PHOTO_COUNT, type DiagnosisInput } from '@/lib/api/aiApi';
import { playSelectionHaptic } from '@/lib/platform/haptics';

import { COMMON_SYMPTOMS, hasSymptom, toggleSymptom } from './symptomText';

function SymptomChips({ value: text, onChange }: FieldBinding<string>): ReactElement {
  return (
    <View role="group" aria-label="Common symptoms" style={styles.chips}>
      {COMMON_SYMPTOMS.map((symptom) => {
        const isSelected = hasSymptom(text, symptom);
        return (
          <Chip
            key={symptom}
            role="checkbox"
            aria-checked={isSelected}
            label={symptom}
            icon={isSelected ? Check : Plus}
            isSelected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(toggleSymptom(text, symptom));
            }}
            style={styles.chip}
          />
        );
      })}
    </View>
  );
}

interface DoctorFormProps {
  plantId: string;
  form: Form<DiagnosisInput>;
}

export function DoctorForm({ plantId, form }: DoctorFormProps): ReactElement {
  return (
    <ScrollBody
      contentStyle={styles.fields}
      footer={
        <>
          {form.errorSummary !== null && <Notice tone="error" message={form.errorSummary} />}
          <Button label="Check my plant" icon={Stethoscope} onPress={form.submitForm} />
        </>
      }
    >
      <Text role="heading" variant="headline">
        What looks wrong?
      </Text>
      <PhotosField
        context={{ plantId, text: form.values.text }}
        maxCount={MAX_DIAGNOSIS_PHOTO_COUNT}
        hint={`Up to ${MAX_DIAGNOSIS_PHOTO_COUNT}. Get close to one leaf or vine, in even light.`}
        {...form.bindField('attachments')}
      />
      <TextField
        label="Symptoms (optional)"
        placeholder="Say what you see and where, or tap a symptom below."
        multiline
        {...form.bindField('text')}
      />
      <SymptomChips {...form.bindField('text')} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingTop: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { paddingHorizontal: 12 },
});
