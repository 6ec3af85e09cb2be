import { act, render } from '@testing-library/react-native';

import { Root } from '../app/Root';
import { startTestStore, type TestStore, type TestStoreOptions } from './testStore';

/** Renders the whole app, with its navigation and overlays. */
export async function renderApp(options?: TestStoreOptions): Promise<TestStore> {
  const app = await startTestStore(options);
  render(<Root store={app.store} />);
  await act(async () => undefined);
  return app;
}
