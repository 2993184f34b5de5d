import type { ReactNode } from 'react';

import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import type { Place } from '../../../domain/records/place';
import { SyncBanner } from '../../account/components/SyncBanner';
import { NoPlacesNotice } from '../../places/components/NoPlacesNotice';
import { useSelectedPlace } from '../hooks/useSelection';
import { useSelectionRoute } from '../hooks/useSelectionRoute';

interface SelectedPlaceGateProps {
  /** The screen's title while there is no place. */
  title: string;
  children: (place: Place) => ReactNode;
}

/** Its own component, so that a change of route parameters does not render the screen again. */
function SelectionRoute() {
  useSelectionRoute();
  return null;
}

/** Renders a tab for the selected place, or the invitation to choose a first beach. */
export function SelectedPlaceGate({ title, children }: SelectedPlaceGateProps) {
  const place = useSelectedPlace();
  return (
    <>
      {/* Always mounted: a remount would take the route's outdated parameters for a new link. */}
      <SelectionRoute />
      {place ? (
        children(place)
      ) : (
        <ScreenFrame isTab title={title}>
          <SyncBanner />
          <NoPlacesNotice />
        </ScreenFrame>
      )}
    </>
  );
}
