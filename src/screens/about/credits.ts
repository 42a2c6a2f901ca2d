export interface Credit {
  title: string;
  /** The authors and the licence. */
  attribution: string;
  url: string;
}

interface CreditGroup {
  title: string;
  description: string;
  credits: Credit[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: 'Weight charts',
    description:
      'Estimates follow the growers’ own over-the-top charts. Overtop is not affiliated with their publisher.',
    credits: [
      { title: 'Great Pumpkin Commonwealth', attribution: 'The 2025 and 2017 charts', url: 'https://gpc1.org' },
    ],
  },
  {
    title: 'Photo estimate',
    description: 'This model finds the pumpkin’s outline.',
    credits: [
      {
        title: 'U²-Net',
        attribution: 'Xuebin Qin and others. Apache-2.0',
        url: 'https://github.com/xuebinqin/U-2-Net',
      },
    ],
  },
  {
    title: 'Plant doctor',
    description: 'It learned from parts of these photo collections, which we resized and in some cases relabelled.',
    credits: [
      {
        title: 'Pumpkin Leaf Diseases Dataset From Bangladesh',
        attribution: 'Mohammad Rifat Ahmmad Rashid, Joy Biswas, Md Miskat Hossain. CC BY 4.0',
        url: 'https://data.mendeley.com/datasets/wtxcw8wpxb/1',
      },
      {
        title: 'Cucumber Disease Recognition Dataset',
        attribution: 'Nusrat Sultana, Sumaita Binte Shorif, Morium Akter, Mohammad Shorif Uddin. CC BY 4.0',
        url: 'https://data.mendeley.com/datasets/y6d3z6f8z9/1',
      },
      {
        title: 'Cucumber Leaf Disease Dataset',
        attribution: 'kaushigihanml. Apache-2.0',
        url: 'https://www.kaggle.com/datasets/kaushigihanml/cucumber-leaf-disease-dataset',
      },
      {
        title: 'PlantDoc',
        attribution:
          'Davinder Singh, Naman Jain, Pranjali Jain, Pratik Kayal, Sudhakar Kumawat, Nipun Batra. CC BY 4.0',
        url: 'https://github.com/pratikkayal/PlantDoc-Dataset',
      },
      {
        title: 'Grocery Store Dataset',
        attribution: 'Marcus Klasson, Cheng Zhang, Hedvig Kjellström. MIT, © 2019 Marcus Klasson',
        url: 'https://github.com/marcusklasson/GroceryStoreDataset',
      },
      {
        title: 'DreamBooth Dataset',
        attribution:
          'Nataniel Ruiz, Yuanzhen Li, Varun Jampani, Yael Pritch, Michael Rubinstein, Kfir Aberman. CC BY 4.0 and the Unsplash License',
        url: 'https://github.com/google/dreambooth',
      },
      {
        title: 'GB82 Image Dataset',
        attribution: 'Gianni Rosato. CC0 1.0',
        url: 'https://github.com/gianni-rosato/gb82-image-set',
      },
    ],
  },
  {
    title: 'Type and icons',
    description: 'The drawings are our own.',
    credits: [
      {
        title: 'Fredoka',
        attribution: 'The Fredoka Project Authors. SIL Open Font License 1.1',
        url: 'https://github.com/hafontia/Fredoka-One',
      },
      { title: 'Lucide', attribution: 'Lucide Icons and Contributors. ISC License', url: 'https://lucide.dev' },
    ],
  },
];
