import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRecordStore } from '../../../services/storage/recordStore';
import { NoPlacesNotice } from '../../places/components/NoPlacesNotice';
import { WeekGrid } from '../components/WeekGrid';

export function WeekScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isWide } = useScreenLayout();
  const places = useRecordStore((state) => state.places);
  const isEmpty = places.length === 0;
  return (
    <ScreenFrame
      title={t('selection.switcher.week')}
      hasColumns={isWide}
      isScrollable={isEmpty}
      onPressBack={goBack}
    >
      {isEmpty ? <NoPlacesNotice /> : <WeekGrid places={places} />}
    </ScreenFrame>
  );
}
