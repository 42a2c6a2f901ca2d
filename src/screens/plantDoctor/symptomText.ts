export const COMMON_SYMPTOMS = [
  'White powder',
  'Yellow spots',
  'Wilting',
  'Holes in leaves',
  'Mottled leaves',
  'Webbing',
  'Sticky leaves',
  'Soft stump',
  'Cracked stem',
  'Sawdust at the base',
];

export function hasSymptom(text: string, symptom: string): boolean {
  return text.includes(`${symptom}.`);
}

/** A symptom is a sentence of its own, so that a negation in the typed text does not extend to it. */
export function toggleSymptom(text: string, symptom: string): string {
  const sentence = `${symptom}.`;
  if (hasSymptom(text, symptom)) return text.replace(`${sentence} `, '').replace(sentence, '').trim();

  const typedText = text.trim();
  if (typedText === '') return sentence;
  return /[.!?]$/.test(typedText) ? `${typedText} ${sentence}` : `${typedText}. ${sentence}`;
}
