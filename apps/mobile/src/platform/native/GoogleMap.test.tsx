import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapViewProps } from 'react-native-maps';

import { getMapColors } from '../../theme/mapColors';
import { ThemeProvider } from '../../theme/ThemeProvider';
import type { MapHandle, MapProps } from '../map';
import { GoogleMap } from './GoogleMap';

const mockCamera = { setCamera: jest.fn(), animateCamera: jest.fn() };
let mockProps: MapViewProps;

jest.mock('react-native-maps', () => ({
  __esModule: true,
  PROVIDER_GOOGLE: 'google',
  default: (props: MapViewProps & { ref: { current: unknown } }) => {
    mockProps = props;
    props.ref.current = mockCamera;
    return null;
  },
}));

const REGION = { lat: 38.679, lon: -9.336, zoom: 11 };
const INSETS = { top: 100, right: 0, bottom: 300, left: 144 };
const BOUNDS = { latitude: 0, longitude: 10, latitudeDelta: 20, longitudeDelta: 45 };

function renderMap(props: Partial<MapProps> = {}) {
  render(<GoogleMap initialRegion={REGION} insets={INSETS} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400 } } });
}

function emitMapReady() {
  act(() => mockProps.onMapReady?.());
}

it('shows Google’s map north-up and flat', () => {
  renderMap();
  expect(mockProps).toMatchObject({
    provider: 'google',
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

it('pads the map by the insets only once it is ready', () => {
  renderMap();
  expect(mockProps.mapPadding).toBeUndefined();
  emitMapReady();
  expect(mockProps.mapPadding).toEqual(INSETS);
});

it('derives the region from the bounds inside the insets', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });
  emitMapReady();
  mockProps.onRegionChange?.(BOUNDS, {});
  expect(onRegionChange).toHaveBeenCalledWith({
    lat: expect.closeTo(0) as number,
    lon: expect.closeTo(10) as number,
    zoom: 3,
  });
});

it('ignores the default camera that is reported before the map is ready', () => {
  const onRegionChangeComplete = jest.fn();
  renderMap({ onRegionChangeComplete });
  mockProps.onRegionChangeComplete?.(BOUNDS, {});
  expect(onRegionChangeComplete).not.toHaveBeenCalled();
});

it('animates to a region', () => {
  const ref = createRef<MapHandle>();
  renderMap({ ref });
  ref.current?.moveToRegion({ lat: 1, lon: 2, zoom: 14 });
  expect(mockCamera.animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 1, longitude: 2 }, zoom: 14, heading: 0, pitch: 0 },
    { duration: 360 },
  );
});

it('paints the water in the Night palette', () => {
  render(
    <ThemeProvider isNight>
      <GoogleMap initialRegion={REGION} />
    </ThemeProvider>,
  );
  expect(mockProps.customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: getMapColors(true).water }],
  });
});
