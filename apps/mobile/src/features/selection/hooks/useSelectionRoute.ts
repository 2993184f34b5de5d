import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from '../../../domain/records/validation';
import { useSelectionStore, type Selection } from '../../../services/storage/selectionStore';

const paramsSchema = z.object({
  placeId: idSchema.nullable().catch(null),
  date: localDateSchema.nullable().catch(null),
  hour: instantSchema.nullable().catch(null),
});

function serializeSelection({ placeId, date, hour }: Selection): string {
  return JSON.stringify([placeId, date, hour]);
}

/** Mirrors the selection into the focused tab's route, and takes it from the route of a link. */
export function useSelectionRoute() {
  const router = useRouter();
  const isFocused = useIsFocused();
  const selection = useSelectionStore();
  const { placeId, date, hour } = paramsSchema.parse(useLocalSearchParams());
  const writtenParamsRef = useRef<string>(null);

  useEffect(() => {
    const params = { placeId, date, hour };
    const isOwnWrite = serializeSelection(params) === writtenParamsRef.current;
    if (placeId && !isOwnWrite) useSelectionStore.setState(params);
  }, [placeId, date, hour]);

  useEffect(() => {
    // Not `selection`: the effect above may have changed the store since this render.
    const current = useSelectionStore.getState();
    const serialized = serializeSelection(current);
    if (!isFocused || serialized === serializeSelection({ placeId, date, hour })) return;
    writtenParamsRef.current = serialized;
    router.setParams({
      placeId: current.placeId ?? undefined,
      date: current.date ?? undefined,
      hour: current.hour ?? undefined,
    });
  }, [router, isFocused, selection, placeId, date, hour]);
}
