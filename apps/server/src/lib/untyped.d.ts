declare module 'comlink/dist/esm/node-adapter.mjs' {
  export { default } from 'comlink/dist/esm/node-adapter';
}

declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, or returns false. */
  export function tryLock(fd: number): boolean;
}
