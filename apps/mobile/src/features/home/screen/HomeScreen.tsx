import { SelectedPlaceGate } from '../../selection/components/SelectedPlaceGate';
import { HomeView } from './HomeView';

export function HomeScreen() {
  return (
    <SelectedPlaceGate title="Sandglass">{(place) => <HomeView place={place} />}</SelectedPlaceGate>
  );
}
