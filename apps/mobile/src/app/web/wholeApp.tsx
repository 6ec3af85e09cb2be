import type { ReactElement } from 'react';

import { createDeviceServices } from '../../services/deviceServices';
import { keepAppOnDevice } from '../../services/serviceWorker/register';
import { launch } from '../launch';
import { Root } from '../Root';
import { UpdateBar } from './UpdateBar';

// Without its fonts the app still works, in the system's.
const fontsLoaded = Promise.allSettled(Array.from(document.fonts, (font) => font.load()));
// Only now, so that the worker takes its files from the browser's cache and not over the link again.
const newRelease = fontsLoaded.then(keepAppOnDevice);

export async function openWholeApp(): Promise<ReactElement> {
  const { store, persistor, restored } = launch(createDeviceServices());
  await Promise.allSettled([restored, fontsLoaded]);
  const reload = (): Promise<void> => persistor.flush().then(() => location.reload());
  return <Root store={store} footer={<UpdateBar ready={newRelease} onUpdate={reload} />} />;
}
