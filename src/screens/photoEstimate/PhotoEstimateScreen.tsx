import { useState, type ReactElement } from 'react';

import { AiToolScreen } from '@/components/ai/AiToolScreen';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { PumpkinLoader } from '@/components/layout/PumpkinLoader';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { estimateFromPhoto } from '@/lib/api/aiApi';
import { findSsToStRatio } from '@/lib/domain/photoAnnotation';
import type { PumpkinHistory } from '@/lib/repositories/pumpkinRepository';
import { useSettingsStore } from '@/stores/settingsStore';

import { AnnotationEditor } from './AnnotationEditor';
import { EstimateForm } from './EstimateForm';
import { EstimateResult } from './EstimateResult';
import { Guide } from './Guide';
import type { EstimateReport } from './useEstimateSaving';
import { usePumpkinViews, VIEW_LABELS } from './usePumpkinViews';

const TITLE = 'Photo estimate';

function PhotoEstimateFlow(history: PumpkinHistory): ReactElement {
  const formulaId = useSettingsStore((settings) => settings.formulaId);
  const views = usePumpkinViews(history.pumpkin);
  const [lengthText, setLengthText] = useState('');
  const [report, setReport] = useState<EstimateReport | null>(null);
  const request = useAiRequest(estimateFromPhoto, (estimate, input) => setReport({ estimate, input }));
  const { draft } = views;
  const { sideView, endView } = views.photos;
  const leaveGuard = useLeaveGuard(draft !== null || sideView !== undefined);
  const ssToStRatio = findSsToStRatio(history.measurements);

  if (draft) {
    return (
      <AnnotationEditor
        label={VIEW_LABELS[draft.viewName]}
        initialPhoto={draft.photo}
        onFinish={(photo) => views.setPhoto(draft.viewName, photo)}
        onCancel={() => views.setDraft(null)}
      />
    );
  }
  return (
    <AiToolScreen
      title={TITLE}
      subtitle={history.pumpkin.label}
      request={request}
      progressTitle="Sizing it up"
      progressPhotoUri={sideView?.picked.uri}
      result={
        report && (
          <EstimateResult history={history} report={report} leaveGuard={leaveGuard} onAdjust={() => setReport(null)} />
        )
      }
    >
      {sideView ? (
        <EstimateForm
          views={views}
          lengthText={lengthText}
          onChangeLengthText={setLengthText}
          onSubmit={(referenceLengthIn) =>
            request.sendRequest({ sideView, endView, referenceLengthIn, ssToStRatio, formulaId })
          }
        />
      ) : (
        <Guide isPicking={views.isPicking} onPick={(source) => views.pickPhoto('sideView', source)} />
      )}
    </AiToolScreen>
  );
}

export function PhotoEstimateScreen(): ReactElement {
  return <PumpkinLoader title={TITLE} exitButton="close" skeleton="cards" component={PhotoEstimateFlow} />;
}
