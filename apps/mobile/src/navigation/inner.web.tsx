import { SECOND } from '@card-show/core';
import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Page, QueryView } from '../components/ui';
import { useAttendance, useOnline } from '../hooks/session';
import { problemOfKind } from '../lib/problem';
import type * as InnerScreens from './innerScreens';

type Screens = typeof InnerScreens;

const RETRY_MS = 3 * SECOND;

let fetched: Screens | undefined;

/** Keeps trying while `wanted`. React.lazy would remember one failure on a bad signal for good. */
function useScreens(wanted: boolean): { screens?: Screens; failed: boolean } {
  const [, setArrived] = useState(false);
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    if (!wanted) return;
    async function attempt(): Promise<void> {
      try {
        fetched ??= await import('./innerScreens');
        setArrived(true);
      } catch {
        setFailures((count) => count + 1);
      }
    }
    const timer = setTimeout(attempt, failures > 0 ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [wanted, failures]);
  return { screens: fetched, failed: failures > 0 };
}

function standIn(name: keyof Screens): ComponentType<object> {
  return function InnerScreen(props): ReactElement {
    const { screens, failed } = useScreens(true);
    const online = useOnline();
    const Screen = screens?.[name] as ComponentType<object> | undefined;
    if (Screen) return <Screen {...props} />;
    // With the server in reach, a failure means that it now serves a newer app.
    const error = failed && problemOfKind(online ? 'unexpected' : 'offline');
    return (
      <Page title="">
        <QueryView query={{ error, refetch: () => online && reloadAppAsync() }}>{() => null}</QueryView>
      </Page>
    );
  };
}

const standIns: Partial<Record<keyof Screens, ComponentType<object>>> = {};

/** For each screen, a component that fetches it and then renders it. */
export const inner = new Proxy(standIns, { get: (made, name: keyof Screens) => (made[name] ??= standIn(name)) });

/** Fetches the screens on joining a show, before the hall's signal can drop. */
export function useInnerScreensReady(): void {
  useScreens(useAttendance() !== null);
}
