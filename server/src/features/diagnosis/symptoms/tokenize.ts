import { stemmer } from 'stemmer';

export interface Token {
  stem: string;
  isNegated: boolean;
}

/** Applied in order to lower-case text. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/\b(?:\w+n['’]t|cannot|(?:do|does|did|is|are|was|has|have|ca|could|wo)nt)\b/g, 'not'],
  // These express doubt or persistence, and deny nothing.
  [/\b(?:not (?:sure|certain|know|tell|only|just|stop|get rid of)|no idea|nothing but)\b/g, ''],
  [/\b(?:checked|looked|searched) for ([^.!?]*?)\b(?:none|nothing|not (?:find|see) any)\b/g, 'no $1'],
  [/\b(?:ruled out|free of|rather than)\b/g, 'no'],
  // In "pumpkin leaves", the first word names the crop, not the fruit.
  [/\bpumpkin (?=plant|vine|lea[fv]|seedling|flower)/g, ''],
  // The garden, not a patch on a leaf.
  [/\b(?:pumpkin|my|our|the) patch\b/g, 'garden'],
  // Soil amendments, not pests.
  [/\b(?:worm (?:castings?|tea)|egg shells?)\b/g, ''],
  // Any other "PM" is growers' abbreviation of powdery mildew.
  [/(?:\d ?|\bin the )pm\b/g, ' afternoon'],
  [/\b(?:8[5-9]|9\d|1[01]\d) ?(?:°|degrees?\b|f\b)/g, 'hot '],
  [/\b(?:the|an?|my|its|their)\b/g, ''],
];

const NEGATORS = new Set(['no', 'not', 'never', 'without', 'neither', 'nor', 'nothing', 'zero']);
const CONJUNCTIONS = new Set(
  'and but just only however though although yet except so because since after until despite still'.split(' '),
);
const MAX_NEGATED_WORD_COUNT = 8;

export function tokenizeSentences(text: string): Token[][] {
  let normalizedText = text.toLowerCase();
  for (const [pattern, replacement] of REWRITE_RULES) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.split(/[.;!?\n]/).map(tokenizeSentence);
}

/** A negator applies to the words after it, up to the end of its clause. */
function tokenizeSentence(sentence: string): Token[] {
  const words = sentence.match(/[\p{L}\p{N}]+|,/gu) ?? [];
  const tokens: Token[] = [];
  let lastNegatedIndex = -1;
  for (const [index, word] of words.entries()) {
    const nextWords = words.slice(index + 1, index + 1 + MAX_NEGATED_WORD_COUNT);
    const isClauseEnd = CONJUNCTIONS.has(word) || (word === ',' && !continuesList(nextWords));
    if (isClauseEnd) lastNegatedIndex = -1;
    if (NEGATORS.has(word)) lastNegatedIndex = index + MAX_NEGATED_WORD_COUNT;
    if (word === ',') continue;
    tokens.push({ stem: stemmer(word), isNegated: index <= lastNegatedIndex && !NEGATORS.has(word) });
  }
  return tokens;
}

/** Tells the comma in "no holes, sawdust or grubs" from the one in "no holes, leaves are wilting". */
function continuesList(wordsAfterComma: string[]): boolean {
  const separatorIndex = wordsAfterComma.slice(0, 3).findIndex((word) => [',', 'or', 'nor'].includes(word));
  if (separatorIndex === -1) return false;
  if (wordsAfterComma[separatorIndex] === ',') return continuesList(wordsAfterComma.slice(separatorIndex + 1));
  return true;
}
