import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import type { Place } from '../../../domain/records/place';
import { MissingDataState } from '../../forecast/components/MissingDataState';
import { PlaceSwitcherSheet } from '../../selection/components/PlaceSwitcherSheet';
import { SelectedPlaceGate } from '../../selection/components/SelectedPlaceGate';
import { WindMap } from '../components/WindMap';
import { useWindData } from '../hooks/useWindData';

function PlaceWind({ place }: { place: Place }) {
  const { t } = useTranslation();
  const remote = useWindData(place);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const openSwitcher = () => setIsSwitcherOpen(true);
  return (
    <>
      {!remote.data && remote.problem ? (
        <ScreenFrame isTab title={t('wind.title')} subtitle={place.name}>
          <MissingDataState
            namespace="wind"
            problem={remote.problem}
            isRetrying={remote.isFetching}
            onPressRetry={remote.retry}
            onPressChangePlace={openSwitcher}
          />
        </ScreenFrame>
      ) : (
        // The key gives each location a new map, without the last one's callout or playback.
        <WindMap
          key={`${place.lat} ${place.lon}`}
          place={place}
          remote={remote}
          onPressPlace={openSwitcher}
        />
      )}
      <PlaceSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}

export function WindScreen() {
  const { t } = useTranslation();
  return (
    <SelectedPlaceGate title={t('wind.title')}>
      {(place) => <PlaceWind place={place} />}
    </SelectedPlaceGate>
  );
}
