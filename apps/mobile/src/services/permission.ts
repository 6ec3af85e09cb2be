/** `unasked` also covers a refusal after which the system will still ask again. `unavailable`: no setting would help. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export const toPermission = ({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Permission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
