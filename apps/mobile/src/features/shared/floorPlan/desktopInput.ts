import type { View } from 'react-native';

import type { CameraRig } from './CameraRig';

/** Returns what detaches it. A phone has no wheel or arrow keys, so there is nothing to attach. */
export const attachDesktopInput: (view: View, rig: CameraRig) => (() => void) | undefined = () => undefined;
