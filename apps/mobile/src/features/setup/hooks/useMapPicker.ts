import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { MapRegion, Position } from '../../../domain/map/mercator';
import { placeNameSchema } from '../../../domain/records/place';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { MapHandle } from '../../../platform/map';
import { useSelectedPlace } from '../../selection/hooks/useSelection';
import { roundPosition } from '../model/searchResults';
import { buildSetupParams, parseSetupParams, type SetupPlace } from '../model/setupParams';
import { useDevicePosition } from './useDevicePosition';
import { usePointDescription } from './usePointDescription';

const TOWN_ZOOM = 12;
/** Western Europe's Atlantic coast, for when nothing is known about the person. */
const OVERVIEW_REGION: MapRegion = { lat: 43.32, lon: -1.99, zoom: 4 };
/** About ten metres. */
const PIN_FRACTION_DIGITS = 4;

function getInitialRegion({ lat, lon }: SetupPlace, selectedPlace: Position | null): MapRegion {
  const center = lat === undefined || lon === undefined ? selectedPlace : { lat, lon };
  return center ? { lat: center.lat, lon: center.lon, zoom: TOWN_ZOOM } : OVERVIEW_REGION;
}

/** The pin is the map's centre. Its name follows the map until the person types their own. */
export function useMapPicker() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const selectedPlace = useSelectedPlace();
  const mapRef = useRef<MapHandle>(null);
  const [initialRegion] = useState(() =>
    getInitialRegion(parseSetupParams(params).place, selectedPlace),
  );
  const [region, setRegion] = useState(initialRegion);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasNameError, setHasNameError] = useState(false);
  const pin = roundPosition(region, PIN_FRACTION_DIGITS);
  const point = usePointDescription(pin);
  const isLoading = !point.data && !point.problem;
  const name = typedName ?? (isLoading ? '' : (point.data?.name ?? t('setup.defaultName')));
  useDiscardGuard(useIsFocused() && !!typedName);

  function movePin(position: Position) {
    Keyboard.dismiss();
    mapRef.current?.moveToRegion({ ...position, zoom: Math.max(region.zoom, TOWN_ZOOM) });
  }
  const location = useDevicePosition(movePin);

  function changeName(text: string) {
    setTypedName(text);
    setHasNameError(false);
  }

  function confirmPin() {
    const validName = placeNameSchema.safeParse(name).data;
    if (!validName) return setHasNameError(true);
    const placeParams = buildSetupParams({ ...point.data, ...pin, name: validName });
    Keyboard.dismiss();
    router.navigate({ pathname: '/setup', params: { ...params, ...placeParams } });
  }

  return {
    mapRef,
    initialRegion,
    setRegion,
    movePin,
    location,
    point,
    isLoading,
    name,
    nameError: hasNameError ? t('setup.nameError.required') : undefined,
    changeName,
    confirmPin,
  };
}
