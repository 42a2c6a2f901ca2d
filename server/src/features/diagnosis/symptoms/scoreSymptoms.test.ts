import { describe, expect, it } from 'vitest';
import { scoreSymptoms } from './scoreSymptoms';

function listSupportedIds(text) {
  return [...scoreSymptoms(text)].filter(([, score]) => score > 0).map(([id]) => id);
}

describe('wording', () => {
  it.each([
    ['SVB again!!', 'squash_vine_borer'],
    ['PM on the old leaves', 'powdery_mildew'],
    ['powdery mildew', 'powdery_mildew'],
    ['maybe 2,4-D', 'herbicide_damage'],
    ['webbing 🕸️', 'spider_mites'],
  ])('reads %j as %s alone', (text, expectedId) => {
    expect(listSupportedIds(text)).toEqual([expectedId]);
  });

  it.each([
    '',
    'Just checking on it at home',
    'photo taken at 3 PM',
    'fed worm castings and a cup of kelp',
    'hot and humid all week',
    'leaves are big and dark green',
    'my pumpkin patch has nice leaves',
  ])('finds no symptom in %j', (text) => {
    expect(listSupportedIds(text)).toEqual([]);
  });

  it('does not read "pumpkin leaves" as the fruit', () => {
    expect(listSupportedIds('chewed pumpkin leaves')).not.toContain('rodent_damage');
  });

  it('counts a qualifier in another sentence for less', () => {
    const distantScore = scoreSymptoms('Checked the stump. It is soft.').get('stump_rot');

    expect(distantScore).toBeGreaterThan(0);
    expect(distantScore).toBeLessThan(scoreSymptoms('The stump is soft.').get('stump_rot'));
  });
});

describe('negation', () => {
  it.each([
    'no white powder',
    'I don’t see any white powder on the leaves',
    'dont see powder',
    'yellow spots without powder',
    'no holes, webbing or powder',
    'checked for powder but found none',
    'ruled out powdery mildew',
  ])('counts %j against powdery mildew', (text) => {
    expect(scoreSymptoms(text).get('powdery_mildew')).toBeLessThan(0);
  });

  it.each([
    'no bugs but white powder',
    'no bugs, white powder on the leaves',
    'No bugs. White powder.',
    'no rain and there is white powder',
    'not sure if this is powdery mildew',
    "can't get rid of the white powder",
    'no powder on new leaves, but powder on old ones',
  ])('counts %j towards powdery mildew', (text) => {
    expect(scoreSymptoms(text).get('powdery_mildew')).toBeGreaterThan(0);
  });

  it('reads a symptom that is itself a negation', () => {
    expect(listSupportedIds("it doesn't rub off")).toEqual(['pale_mottling']);
  });
});
