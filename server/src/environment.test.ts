import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://localhost/overtop', MEDIA_DIRECTORY: '/media' };

describe('parseEnvironment', () => {
  it('trusts no proxy by default', () => {
    expect(parseEnvironment(REQUIRED_VARIABLES).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/overtop'],
    ['MEDIA_DIRECTORY', ''],
    ['PORT', 'http'],
    ['PORT', ''],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`Invalid environment. ${name}: `);
  });
});
