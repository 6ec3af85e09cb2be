import { useKeepAwake } from 'expo-keep-awake';

export type WhyNotAwake = 'needsTap' | 'refused';

/** Keeps the screen on while mounted. Returns why it cannot, which happens only in a browser. */
export function useStayAwake(): WhyNotAwake | null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
