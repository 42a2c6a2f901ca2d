import type { Device, LaunchOptions } from '../support/device';
import { chooseFile, readBackupFixture } from '../support/files';
import { launchWithCachedPro } from '../support/pro';
import { longNameGarden, longNamePumpkin, sampleGarden } from '../support/sampleGarden';
import { defineScene } from '../support/scene';

const HEADER = 'Pumpkin,Date,CC (in),SS (in),ST (in)';
const AMBIGUOUS_FILE = 'Name;Date;Circ;Side to side;EE\nBertha;5/8/2026;221;144;138,6\nBertha;7/8/2026;228;148;141';
const UNNAMED_FILE = 'Date,CC (in),SS,ST\n2026-08-05,150,100,90';
const MIXED_FILE = [
  HEADER,
  'Tiny,2026-08-10,124,82,74',
  'Tiny,2026-08-11,126,83,75',
  'Tiny,2026-07-01,20,15,15',
  'Goliath,2026-08-10,150,100,90',
  'Goliath,2026-08-11,rain,100,90',
].join('\n');

async function openFile(device: Device, text: string, options: LaunchOptions = { now: sampleGarden.now }) {
  await device.launchApp('/import', options);
  await chooseFile(device, text.startsWith('{') ? 'overtop-backup-2026-08-07.json' : 'Patch 2026.csv', text);
  await device.getText('Bring your seasons in').waitFor({ state: 'hidden' });
}

defineScene('export-filled', (device) => launchWithCachedPro(device, '/export', sampleGarden));

defineScene('export-empty', (device) => launchWithCachedPro(device, '/export'));

defineScene('import-intro', (device) => device.launchApp('/import'));

defineScene('import-unusable', (device) => openFile(device, 'Date,OTT\n2026-08-05,340'));

defineScene('import-questions', (device) => openFile(device, AMBIGUOUS_FILE));

defineScene('import-answered', (device) => openFile(device, 'Name;Date;CC;SS;ST\nBertha;5.8.2026;381;254;228,6'));

defineScene('import-column-sheet', async (device) => {
  await openFile(device, 'Date,Round,Across,ST,Notes\n2026-08-05,150,100,90,Buried the side vines');
  await device.pressControl(/^Which column is the circumference/);
});

defineScene('import-problems', (device) => openFile(device, MIXED_FILE, sampleGarden), { height: 1150 });

defineScene('import-unnamed', (device) => openFile(device, UNNAMED_FILE, sampleGarden));

defineScene('import-destination-sheet', async (device) => {
  await openFile(device, UNNAMED_FILE, sampleGarden);
  await device.pressControl(/^Add to/);
});

defineScene('import-long-names', (device) =>
  openFile(device, `${HEADER}\n${longNamePumpkin.label},2026-08-11,226,151,136`, longNameGarden),
);

defineScene('import-backup', async (device) => openFile(device, await readBackupFixture()));

defineScene('import-done', async (device) => {
  await openFile(device, await readBackupFixture());
  await device.pressControl('Import 12 records');
  await device.getText('12 records imported').waitFor();
});
