/** `unasked` also covers a refusal after which the system will still ask again. */
export type Permission = 'granted' | 'denied' | 'unasked';

export const toPermission = ({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Permission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
