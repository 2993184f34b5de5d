import { expect, it } from 'vitest';
import { parseDevEnvironment } from '../../dev/dev-environment.js';
import { parseEnvironment } from '../../src/common/config/environment.js';

it('has no production default for DATABASE_URL', () => {
  expect(() => parseEnvironment({})).toThrow('DATABASE_URL');
});

it('names an invalid variable', () => {
  expect(() => parseDevEnvironment({ PORT: 'eighty' })).toThrow('PORT');
});

it('treats an empty value as unset', () => {
  expect(parseDevEnvironment({ PORT: '' }).PORT).toBe(3000);
});
