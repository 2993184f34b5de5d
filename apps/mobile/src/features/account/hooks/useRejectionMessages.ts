import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../../domain/records/place';
import { useRecordStore } from '../../../services/storage/recordStore';
import { getPlaceId, isPutWrite } from '../../../services/sync/recordWrites';
import type { RejectedWrite } from '../../../services/sync/replica';

function describeRejection({ write, code }: RejectedWrite, places: Place[], t: TFunction): string {
  if (!isPutWrite(write)) return t('account.rejected.deletion');
  const name = places.find(({ id }) => id === getPlaceId(write.record))?.name;
  if (code === 'PLACE_LIMIT_REACHED') return t('account.rejected.placeLimit', { name });
  if (code === 'TRIP_LIMIT_REACHED') return t('account.rejected.tripLimit', { name });
  return t('account.rejected.change', { name });
}

/** One sentence for each cause. A rejected place also stands for its routine, trips and reminder. */
export function useRejectionMessages(): string[] {
  const { t } = useTranslation();
  const places = useRecordStore((state) => state.places);
  const rejectedWrites = useRecordStore((state) => state.rejectedWrites);
  const hasRejectedPlace = rejectedWrites.some(({ write }) => write.kind === 'places');
  const causes = rejectedWrites.filter(
    ({ code }) => !hasRejectedPlace || code !== 'PLACE_NOT_FOUND',
  );
  return [...new Set(causes.map((rejected) => describeRejection(rejected, places, t)))];
}
