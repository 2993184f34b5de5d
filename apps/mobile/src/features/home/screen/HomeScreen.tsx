import { Text } from '../../../components/ui/Text';
import { SelectedPlaceGate } from '../../selection/components/SelectedPlaceGate';

export function HomeScreen() {
  return (
    <SelectedPlaceGate title="Sandglass">{(place) => <Text>{place.name}</Text>}</SelectedPlaceGate>
  );
}
