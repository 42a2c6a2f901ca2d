import { describe, expect, it } from 'vitest';
import { hashRecoveryCode } from './secrets';

describe('hashRecoveryCode', () => {
  it.each([
    ['in lower case', '7k2m-q9xd-4htb-0rwe-c51p'],
    ['with spaces', ' 7K2M Q9XD 4HTB 0RWE C51P\n'],
    ['with en dashes', '7K2M–Q9XD–4HTB–0RWE–C51P'],
    ['with O for 0 and l for 1', '7K2M-Q9XD-4HTB-ORWE-C5lP'],
  ])('matches a code typed %s', (_title, typedCode) => {
    expect(hashRecoveryCode(typedCode)).toBe(hashRecoveryCode('7K2M-Q9XD-4HTB-0RWE-C51P'));
  });
});
