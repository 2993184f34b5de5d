import { useMutation } from '@tanstack/react-query';

import type { Position } from '../../../domain/map/mercator';
import { useAdapters } from '../../../services/ServicesProvider';

/** The phone's position, which stays unknown until `request` is called. */
export function useDevicePosition(onFound?: (position: Position) => void) {
  const { location } = useAdapters();
  const { data, isPending, mutate } = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess: ({ position }) => position && onFound?.(position),
  });
  return { position: data?.position, problem: data?.problem, isPending, request: () => mutate() };
}
