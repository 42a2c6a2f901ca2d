import { tokenizeSentences, type Token } from './tokenize';
import { PROBLEM_NAMES, VOCABULARY } from './vocabulary';

/** One occurrence of a vocabulary concept. `endIndex` is exclusive; both indexes count tokens of the sentence. */
export interface Mention {
  concept: string;
  startIndex: number;
  endIndex: number;
  isNegated: boolean;
}

const PHRASES = Object.entries(VOCABULARY).flatMap(([concept, phraseList]) =>
  phraseList.split(',').map((phrase) => {
    const tokens = tokenizeSentences(phrase).flat();
    return { concept, stems: tokens.map((token) => token.stem) };
  }),
);

export function findMentions(sentence: Token[]): Mention[] {
  const mentions: Mention[] = [];
  for (const [startIndex, { isNegated }] of sentence.entries()) {
    for (const { concept, stems } of PHRASES) {
      const isMatch = stems.every((stem, offset) => sentence[startIndex + offset]?.stem === stem);
      if (isMatch) mentions.push({ concept, startIndex, endIndex: startIndex + stems.length, isNegated });
    }
  }

  // The words of a problem's name are not signs: "yellow vine decline" reports no yellow vine.
  const names = mentions.filter(({ concept }) => concept in PROBLEM_NAMES);
  return mentions.filter((mention) => names.includes(mention) || !names.some((name) => containsMention(name, mention)));
}

function containsMention(outer: Mention, inner: Mention): boolean {
  return outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;
}
