import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createPreferencesStore } from '../preferencesStore';

test('stores both of two overlapping updates', async () => {
  const services = createFakeServices();
  const store = createPreferencesStore(services);
  await Promise.all([store.update({ language: 'nl' }), store.update({ appearance: 'dark' })]);
  const reloadedStore = createPreferencesStore(services);
  await reloadedStore.load();
  expect(reloadedStore.getState()).toMatchObject({ language: 'nl', appearance: 'dark' });
});

test('omits a change whose write failed', async () => {
  const services = createFakeServices();
  const store = createPreferencesStore(services);
  services.storage.writeError = new Error('disk full');
  await expect(store.update({ language: 'nl' })).rejects.toThrow('disk full');
  services.storage.writeError = null;
  await store.update({ appearance: 'dark' });
  expect(store.getState()).toMatchObject({ language: 'system', appearance: 'dark' });
});
