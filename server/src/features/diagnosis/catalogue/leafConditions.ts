import type { CatalogueEntry } from './types';

export const LEAF_CONDITIONS: CatalogueEntry[] = [
  {
    id: 'healthy',
    name: 'Looks healthy',
    signs: 'Evenly green leaves with no spots, powder or wilting.',
    check: 'Turn over a few of the oldest leaves, where trouble tends to start.',
    actions: [
      'Keep watering and feeding as you are.',
      'Once a week, look under the oldest leaves and around the stump.',
    ],
    suggestedTask: null,
    cues: { decisive: [], strong: [], weak: [], context: [] },
  },
  {
    id: 'pale_mottling',
    name: 'Pale mottling',
    signs: 'Silvery or pale patches that follow the veins and do not wipe off. Usually harmless.',
    check: 'Rub a pale patch with your thumb. Natural silvering stays put, and mildew smears.',
    actions: [
      'This is usually harmless. Rub a patch: if it stays put, it is natural silvering and needs no treatment.',
      'Look again in a week. Puckered new leaves or spreading yellow would point to a virus.',
    ],
    suggestedTask: { type: 'other', note: 'Check whether the pale patches have spread' },
    cues: {
      decisive: [['silver']],
      strong: [['doesNotWipeOff'], ['alongVeins', 'white'], ['alongVeins', 'gray'], ['alongVeins', 'pale']],
      weak: [['mottle'], ['spot', 'pale'], ['spot', 'white'], ['spot', 'gray'], ['white', 'vein']],
      context: [['vein']],
    },
  },
  {
    id: 'powdery_mildew',
    name: 'Powdery mildew',
    signs: 'Floury white patches on either side of the leaf, starting on old, shaded leaves.',
    check: 'Look on both sides of the oldest leaves for white powder that wipes off.',
    actions: [
      'Spray a fungicide labelled for powdery mildew on pumpkins, such as sulfur, in the cool of the day.',
      'Wet the undersides of the leaves as well as the tops.',
      'Check under the oldest leaves every week for new patches.',
      'Wash any spray residue off the fruit before a weigh-off.',
    ],
    suggestedTask: { type: 'spray', note: 'Powdery mildew: spray both sides of the leaves' },
    cues: {
      decisive: [['powderyMildew'], ['powder']],
      strong: [['mildew'], ['coating', 'white'], ['fuzz', 'white'], ['wipesOff'], ['coating', 'gray']],
      weak: [
        ['spot', 'white'],
        ['white', 'leaf'],
      ],
      context: [['oldLeaves'], ['shade']],
    },
  },
  {
    id: 'downy_mildew',
    name: 'Downy mildew',
    signs: 'Yellow spots boxed in by the veins that turn brown, with gray or purple fuzz beneath.',
    check: 'Early in the morning, look under the yellow spots for gray or purple fuzz.',
    actions: [
      'Confirm it on a damp morning: look for gray or purple fuzz under the spots.',
      'Spray promptly with a product labelled for downy mildew on pumpkins. It spreads within days.',
      'Water the soil rather than the leaves, early enough for the plant to dry by night.',
    ],
    suggestedTask: { type: 'spray', note: 'Downy mildew: check under the leaves, then spray' },
    cues: {
      decisive: [['downyMildew'], ['fuzz', 'purple']],
      strong: [['mildew'], ['angular'], ['fuzz', 'gray'], ['fuzz', 'underside'], ['spot', 'yellow']],
      weak: [
        ['spot', 'brown'],
        ['spot', 'vein'],
      ],
      context: [['wetWeather'], ['cool']],
    },
  },
  {
    id: 'leaf_spot',
    name: 'Leaf spot',
    signs: 'Tan, dry spots that may fall out and leave holes. Several fungi and bacteria cause them.',
    check: 'Circle a few spots with a marker and see whether they have grown in three days.',
    actions: [
      'Cut off the worst leaves on a dry day and take them out of the patch.',
      'Water at ground level, and stay out of the plant while it is wet.',
      'If it reaches new leaves, have a plant clinic name the cause before you choose a spray.',
    ],
    suggestedTask: { type: 'prune', note: 'Leaf spot: cut off the worst leaves while dry' },
    cues: {
      decisive: [],
      strong: [
        ['spot', 'brown'],
        ['spot', 'dry'],
      ],
      weak: [['spot', 'leaf'], ['hole', 'spot'], ['spot', 'black'], ['shotHole']],
      context: [['wetWeather']],
    },
  },
  {
    id: 'bacterial_leaf_spot',
    name: 'Bacterial leaf spot',
    signs: 'Small wet-looking spots, often ringed with yellow, and scabby spots on the fruit.',
    check: 'Hold a leaf up to the light and look for tiny wet-looking spots with yellow rims.',
    actions: [
      'Switch to drip watering, and do not work among wet leaves.',
      'Start a labelled copper spray early. Fruit is most at risk in its first two weeks.',
      'Keep scabs on the fruit dry, since soft rot gets in through them.',
    ],
    suggestedTask: { type: 'spray', note: 'Bacterial leaf spot: copper on leaves and young fruit' },
    cues: {
      decisive: [['bacterialLeafSpot'], ['halo']],
      strong: [['waterSoaked', 'spot'], ['scab'], ['edge', 'yellow', 'spot']],
      weak: [
        ['spot', 'small'],
        ['spot', 'leaf'],
        ['spot', 'black'],
        ['scab', 'fruit'],
      ],
      context: [['wetWeather']],
    },
  },
  {
    id: 'anthracnose',
    name: 'Anthracnose',
    signs: 'Round brown spots whose centers crack or drop out, and sunken spots on the fruit.',
    check: 'After rain, look for salmon-pink ooze in sunken spots on the stems or fruit.',
    actions: [
      'It is uncommon on pumpkins, so have a plant clinic confirm it before you spray for it.',
      'Avoid overhead watering, which splashes the spores from leaf to leaf.',
      'Clear the vines after harvest, and rotate the patch over three years.',
    ],
    suggestedTask: { type: 'other', note: 'Take a spotted leaf to a plant clinic' },
    cues: {
      decisive: [['anthracnose']],
      strong: [['sunken', 'spot'], ['pink', 'spot'], ['pink', 'ooze'], ['shotHole']],
      weak: [
        ['spot', 'brown'],
        ['spot', 'round'],
        ['hole', 'spot'],
      ],
      context: [['wetWeather']],
    },
  },
  {
    id: 'mosaic_virus',
    name: 'Mosaic virus',
    signs: 'A patchwork of light and dark green on puckered leaves, and lumpy or misshapen fruit.',
    check: 'Look at the newest leaves. A virus mottles and puckers them; old age does not.',
    actions: [
      'Confirm it with a plant clinic test, since weedkiller and poor feeding can look the same.',
      'Tend this plant last, and wash your hands and tools afterwards.',
      'Keep aphids and nearby weeds down.',
      'There is no cure. If the test confirms it, remove the plant and do not share its seeds.',
    ],
    suggestedTask: { type: 'other', note: 'Send a mottled young leaf for a virus test' },
    cues: {
      decisive: [['virus']],
      strong: [['mottle'], ['pucker', 'leaf'], ['lumpy', 'fruit'], ['distorted']],
      weak: [['stunted'], ['curl'], ['pucker'], ['narrow', 'leaf']],
      context: [['newGrowth'], ['aphid']],
    },
  },
];
