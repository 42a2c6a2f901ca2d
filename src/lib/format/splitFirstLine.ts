export function splitFirstLine(text: string): { title: string; body: string } {
  const [title = '', ...otherLines] = text.split('\n');
  return { title, body: otherLines.join('\n').trim() };
}
