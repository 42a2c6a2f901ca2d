import { bertha, longNameGarden, longNamePumpkin, sampleGarden, spare } from '../support/sampleGarden';
import { defineScene } from '../support/scene';
import { launchWithPumpkinPhoto } from '../support/sharePicture';

defineScene('share-picture-drawing', (device) => device.launchApp(`/pumpkins/${bertha.id}/share`, sampleGarden));

defineScene('share-picture-photo', launchWithPumpkinPhoto);

defineScene('share-picture-weighed-long-names', (device) =>
  device.launchApp(`/pumpkins/${longNamePumpkin.id}/share`, longNameGarden),
);

defineScene('share-picture-empty', (device) => device.launchApp(`/pumpkins/${spare.id}/share`, sampleGarden));
