import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { NewerDatabaseError } from '@/db/open-database';
import { startBackgroundWork, startForegroundWork } from '@/runtime/lifecycle';
import type { Runtime } from '@/runtime/runtime';
import type { Services } from '@/runtime/services';
import { useDependencies, useServices } from './contexts';
import { useIsForeground } from './use-app-state';

export type Startup =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; isNewerVersion: boolean; retry: () => void };

/** Prepares the location source and opens the database, again whenever the app returns. */
export function useStartup(runtime: Runtime): Startup {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const [attempt, setAttempt] = useState(0);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const services = startup.status === 'ready' ? startup.services : null;

  useEffect(() => {
    // The source resumes queueing even if the database cannot be opened. Its later calls wait for
    // this one and report its failure.
    runtime.dependencies.locationSource.prepare().catch(() => undefined);
  }, [runtime]);

  useEffect(() => {
    if (services !== null) return;
    const retry = (): void => setAttempt(count => count + 1);
    runtime.getServices().then(
      openedServices => setStartup({ status: 'ready', services: openedServices }),
      (error: unknown) =>
        setStartup({
          status: 'failed',
          isNewerVersion: error instanceof NewerDatabaseError,
          retry,
        }),
    );
  }, [runtime, services, attempt, isForeground]);

  useEffect(
    () => services?.database.subscribe(() => void queryClient.invalidateQueries()),
    [services, queryClient],
  );
  return startup;
}

/** Records, and runs the services that follow the recorder, while the calling component is mounted. */
export function useLifecycle(): void {
  const services = useServices();
  const dependencies = useDependencies();
  const isForeground = useIsForeground();

  useEffect(() => startBackgroundWork(services, dependencies), [services, dependencies]);
  useEffect(
    () => (isForeground ? startForegroundWork(services, dependencies) : undefined),
    [services, dependencies, isForeground],
  );
}
