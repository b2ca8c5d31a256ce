import { loadStore } from '@/store/loadStore';
import { librarySortChanged } from '@/store/slices/settings';
import { createPhone } from './support/phone';

test('the Library keeps "Recently added" over a restart', async () => {
  const { services } = await createPhone();
  (await loadStore(services)).dispatch(librarySortChanged('added'));
  await jest.advanceTimersByTimeAsync(100);

  const { settings } = (await loadStore(services)).getState();

  expect(settings.isLibrarySortedByAddition).toBe(true);
});
