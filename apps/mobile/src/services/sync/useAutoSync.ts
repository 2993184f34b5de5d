import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../ServicesProvider';
import { useSessionStore } from '../session/sessionStore';
import { useRecordStore } from '../storage/recordStore';
import { createSyncQuery, requestSync } from './syncQuery';

/** Keeps the records in sync while there is a session. Mount it once. */
export function useAutoSync() {
  const services = useServices();
  const sessionToken = useSessionStore((state) => state.sessionToken);
  useQuery({ ...createSyncQuery(services, sessionToken), notifyOnChangeProps: [] });

  useEffect(
    () =>
      useRecordStore.subscribe(({ queue }, previous) => {
        if (queue.length > previous.queue.length) void requestSync(services);
      }),
    [services],
  );
}
