import { createId } from '../../src/services/createId';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3f2c8a1e-5b7d-4c9a-8e21-6d4b0f7a9c13' }));

test('returns a UUID from expo-crypto', () => {
  expect(createId()).toBe('3f2c8a1e-5b7d-4c9a-8e21-6d4b0f7a9c13');
});
