import type { Diagnosis, DiagnosisResult, PhotoEstimate } from '@/lib/api/generated/types.gen';

export function buildPhotoEstimate(overrides: Partial<PhotoEstimate> = {}): PhotoEstimate {
  return {
    cc: 150,
    ss: 100,
    st: 90,
    weightLb: 916,
    lowerBoundLb: 741,
    upperBoundLb: 1108,
    confidence: 0.65,
    limitingFactors: ['single_view'],
    contour: [
      [0.32, 0.57],
      [0.37, 0.44],
      [0.5, 0.4],
      [0.63, 0.44],
      [0.68, 0.57],
      [0.63, 0.71],
      [0.5, 0.75],
      [0.37, 0.71],
    ],
    endViewContour: null,
    ...overrides,
  };
}

export function buildDiagnosis(overrides: Partial<Diagnosis> = {}): Diagnosis {
  return {
    issueId: 'powdery_mildew',
    issue: 'Powdery mildew',
    likelihood: 0.82,
    signs: 'Floury white patches, starting on old, shaded leaves.',
    actions: ['Spray a fungicide labelled for pumpkins.', 'Check under the oldest leaves every week.'],
    suggestedTask: { type: 'spray', note: 'Spray both sides of the leaves' },
    ...overrides,
  };
}

export function buildDiagnosisResult(overrides: Partial<DiagnosisResult> = {}): DiagnosisResult {
  return { outcome: 'likely', diagnoses: [buildDiagnosis()], nextSteps: [], note: null, ...overrides };
}
