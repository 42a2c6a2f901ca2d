import { toLocalDate } from '@/lib/domain/dates';
import { buildDiagnosis, buildDiagnosisResult, buildPhotoEstimate } from '@dev/testing/aiBuilders';
import { buildMeasurement } from '@dev/testing/builders';

import {
  addAnnotatedPhoto,
  addLeafPhoto,
  chooseYardstickPhoto,
  framePumpkin,
  launchWithProAccount,
  markYardstick,
  plant,
  pumpkin,
  requestEstimate,
} from '../support/aiTools';
import type { Device } from '../support/device';
import { API_URL } from '../support/environment';
import { defineScene } from '../support/scene';

const AI_URL_PATTERN = `${API_URL}/ai/*`;
const ESTIMATE_URL = `/pumpkins/${pumpkin.id}/photo-estimate`;
const DOCTOR_URL = `/plants/${plant.id}/doctor`;

function stubAiResponse(device: Device, json: object, status = 200) {
  return device.page.route(AI_URL_PATTERN, (route) => route.fulfill({ status, json }));
}

function waitForButton(device: Device, name: string) {
  return device.page.getByRole('button', { name }).waitFor();
}

async function requestDiagnosis(device: Device, photoScene = 'powderyLeaf', symptomText = '') {
  await launchWithProAccount(device, DOCTOR_URL);
  await addLeafPhoto(device, photoScene);
  await device.enterText('Symptoms (optional)', symptomText);
  await device.pressControl('Check my plant');
}

defineScene('estimate-guide', (device) => launchWithProAccount(device, ESTIMATE_URL));

defineScene('estimate-frame', async (device) => {
  await launchWithProAccount(device, ESTIMATE_URL);
  await chooseYardstickPhoto(device);
  await framePumpkin(device);
});

defineScene('estimate-markers', async (device) => {
  await launchWithProAccount(device, ESTIMATE_URL);
  await chooseYardstickPhoto(device);
  await framePumpkin(device);
  await device.pressControl('Next');
  await device.pressControl('Zoom in');
  await markYardstick(device);
});

defineScene('estimate-form', async (device) => {
  await launchWithProAccount(device, ESTIMATE_URL);
  await addAnnotatedPhoto(device);
  await device.pressControl('Yardstick', 'radio');
});

defineScene('estimate-result', async (device) => {
  await launchWithProAccount(device, ESTIMATE_URL);
  await addAnnotatedPhoto(device);
  await requestEstimate(device);
  await waitForButton(device, 'Save measurement');
});

defineScene('estimate-metric-two-views-taped-today', async (device) => {
  const settings = { state: { units: 'metric', lengthUnit: 'cm' }, version: 1 };
  const estimate = buildPhotoEstimate({ confidence: 0.42, limitingFactors: ['views_disagree', 'too_close'] });
  await device.setStorageItem('overtop.settings', JSON.stringify(settings));
  await stubAiResponse(device, { ...estimate, endViewContour: estimate.contour });
  await launchWithProAccount(device, ESTIMATE_URL, {
    measurement: [buildMeasurement({ pumpkinId: pumpkin.id, date: toLocalDate(new Date()) })],
  });
  await addAnnotatedPhoto(device);
  await device.pressControl('Add an end-on photo');
  await addAnnotatedPhoto(device);
  await requestEstimate(device);
  await waitForButton(device, 'Save measurement');
});

defineScene('doctor-form', async (device) => {
  await launchWithProAccount(device, DOCTOR_URL);
  await addLeafPhoto(device, 'powderyLeaf');
  await device.pressControl('White powder', 'checkbox');
});

defineScene('doctor-progress', async (device) => {
  await device.page.route(AI_URL_PATTERN, () => undefined);
  await requestDiagnosis(device);
  await waitForButton(device, 'Cancel');
});

defineScene('doctor-offline', async (device) => {
  await device.page.route(AI_URL_PATTERN, (route) => route.abort());
  await requestDiagnosis(device);
  await waitForButton(device, 'Retry');
});

defineScene('doctor-daily-limit', async (device) => {
  await stubAiResponse(device, { code: 'daily_limit_reached', message: '' }, 429);
  await requestDiagnosis(device);
  await waitForButton(device, 'Back to my photos');
});

defineScene('doctor-no-plant', async (device) => {
  await requestDiagnosis(device, 'mug');
  await waitForButton(device, 'Back to my photos');
});

defineScene('doctor-result', async (device) => {
  await requestDiagnosis(device);
  await waitForButton(device, 'Done');
});

defineScene('doctor-long-name', async (device) => {
  await requestDiagnosis(device, 'mug', 'The oldest leaves are yellow between the veins');
  await waitForButton(device, 'Done');
});

defineScene('doctor-healthy', async (device) => {
  const diagnosis = buildDiagnosis({
    issueId: 'healthy',
    issue: 'Looks healthy',
    signs: 'Evenly green leaves with no spots, powder or wilting.',
    actions: ['Keep watering and feeding as you are.', 'Once a week, look under the oldest leaves.'],
    suggestedTask: null,
  });
  await stubAiResponse(device, buildDiagnosisResult({ outcome: 'healthy', diagnoses: [diagnosis] }));
  await requestDiagnosis(device, 'healthyLeaf');
  await waitForButton(device, 'Done');
});

defineScene('doctor-not-sure', async (device) => {
  const diagnoses = [
    buildDiagnosis({ likelihood: 0.22 }),
    buildDiagnosis({ issueId: 'leaf_spot', issue: 'Leaf spot', likelihood: 0.18 }),
  ];
  const nextSteps = ['Look for white powder that wipes off.', 'Photograph one affected leaf in even light.'];
  await stubAiResponse(device, buildDiagnosisResult({ outcome: 'uncertain', diagnoses, nextSteps }));
  await requestDiagnosis(device);
  await waitForButton(device, 'Done');
  await device.pressControl('Powdery mildew (22%)');
});
