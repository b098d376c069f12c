import { createAuthPersistence, storage } from '../storage';

jest.mock('../reportError');

it('keeps the Auth persistence available on a full disk', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  const AuthPersistence = createAuthPersistence();

  expect(await new AuthPersistence()._isAvailable()).toBe(true);
});
