import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { PillButton } from '../../../components/ui/PillButton';
import type { Place } from '../../../domain/records/place';
import { useFormatter } from '../../../i18n/useFormatter';
import type { RemoteData } from '../../../services/forecast/remoteData';
import { useAdapters } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import type { WindData } from '../hooks/useWindData';
import { useWindMap } from '../hooks/useWindMap';
import { BeachMarker } from './BeachMarker';
import { MapAnchor } from './MapAnchor';
import { WindArrows } from './WindArrows';
import { WindCallout } from './WindCallout';
import { WindNotices } from './WindNotices';
import { WindPanel, WindPanelSkeleton } from './WindPanel';

interface WindMapProps {
  place: Place;
  remote: RemoteData<WindData>;
  onPressPlace: () => void;
}

export function WindMap({ place, remote, onPressPlace }: WindMapProps) {
  const { MapView } = useAdapters();
  const { colors, floatingShadow } = useTheme();
  const format = useFormatter(place.timezone);
  const { data } = remote;
  const { layout, control, mapRef, beach, beachRegion, region, calloutPosition, ...actions } =
    useWindMap(place, data);
  const { viewport, insets } = layout;
  const { hourIndex } = control;
  const floatingStyle = { borderWidth: 1, borderColor: colors.border, boxShadow: floatingShadow };

  return (
    <View style={styles.screen} onLayout={layout.measureMap}>
      <MapView
        ref={mapRef}
        initialRegion={beachRegion}
        insets={insets}
        onRegionChange={actions.trackRegion}
        onRegionChangeComplete={actions.trackRegion}
        onPress={actions.toggleCallout}
      />
      {data && (
        <WindArrows
          field={data.field}
          origin={beach}
          insets={insets}
          viewport={viewport}
          region={region}
          hourIndex={hourIndex}
        />
      )}
      <MapAnchor position={beach} region={region} viewport={viewport}>
        <BeachMarker />
      </MapAnchor>
      {data && calloutPosition && (
        <WindCallout
          data={data}
          position={calloutPosition}
          isAtBeach={calloutPosition === beach}
          region={region}
          viewport={viewport}
          insets={insets}
          hourIndex={hourIndex}
        />
      )}
      <View style={[styles.header, layout.headerStyle]} onLayout={layout.measureHeader}>
        <View style={styles.controls}>
          <PillButton
            variant="surface"
            label={place.name}
            aria-label={format.t('selection.switcher.open', { name: place.name })}
            trailingIcon={ChevronDown}
            style={[styles.place, floatingStyle]}
            onPress={onPressPlace}
          />
          <IconButton
            icon={LocateFixed}
            label={format.t('wind.recenter')}
            style={floatingStyle}
            onPress={actions.recenterMap}
          />
        </View>
        <View style={[styles.notices, layout.noticesStyle]}>
          <WindNotices remote={remote} laterSelection={control.laterSelection} format={format} />
        </View>
      </View>
      <Card style={[styles.panel, floatingStyle, layout.panelStyle]} onLayout={layout.measurePanel}>
        {data ? <WindPanel data={data} control={control} format={format} /> : <WindPanelSkeleton />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  place: { flexShrink: 1 },
  notices: { gap: spacing.sm },
  panel: { position: 'absolute', paddingBottom: spacing.sm },
});
