import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AiToolScreen } from '@/components/ai/AiToolScreen';
import { RecordLoader } from '@/components/layout/RecordLoader';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecord';
import type { Plant } from '@/lib/domain/records';
import { joinDetails } from '@/lib/format/text';

import { DoctorForm } from './DoctorForm';
import { DoctorResult } from './DoctorResult';
import { usePlantDoctor } from './usePlantDoctor';

const TITLE = 'Plant doctor';

function PlantDoctorFlow({ plant }: { plant: Plant }): ReactElement {
  const { formatCount } = useFormatter();
  const { form, request, report, saveAction, isSaved } = usePlantDoctor(plant.id);
  const { attachments } = form.values;
  return (
    <AiToolScreen
      title={TITLE}
      subtitle={joinDetails([plant.name, attachments.length > 0 && formatCount(attachments.length, 'photo')])}
      request={request}
      progressTitle="Taking a close look"
      progressPhotoUri={attachments[0]?.picked?.uri}
      result={
        report && (
          <DoctorResult
            plantId={plant.id}
            result={report.result}
            isSaving={saveAction.isPending}
            isSaved={isSaved}
            onSave={() => saveAction.runAction(report)}
            onDone={form.leaveScreen}
          />
        )
      }
    >
      <DoctorForm plantId={plant.id} form={form} />
    </AiToolScreen>
  );
}

export function PlantDoctorScreen(): ReactElement {
  const { plantId } = useLocalSearchParams<{ plantId: string }>();
  return (
    <RecordLoader query={useRecord('plant', plantId)} title={TITLE} exitButton="close">
      {(plant) => <PlantDoctorFlow key={plant.id} plant={plant} />}
    </RecordLoader>
  );
}
