import { createServices, startServices } from '../services/createServices';
import { selectAdapters } from './adaptersSlice';
import { connectStoreToServices } from './connectStoreToServices';
import { createStore } from './createStore';

/** Starts everything below the user interface and resolves with `{ services, store }`. */
export async function startRuntime(platform) {
  const services = await createServices(platform);
  const store = await createStore(services.settingsRepository);
  connectStoreToServices(store, services);
  await startServices(services);

  const [lastAdapter] = selectAdapters(store.getState());
  if (lastAdapter?.lastUsedAt) services.connection.connect(lastAdapter, { shouldRetry: true });
  return { services, store };
}
