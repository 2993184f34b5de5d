import { Stack } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { TextField } from '../../../components/ui/TextField';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { MAX_PLACE_NAME_LENGTH } from '../../../domain/records/place';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAdapters } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, size, spacing } from '../../../theme/tokens';
import { CenterPin } from '../components/CenterPin';
import { LocationProblemBanner } from '../components/LocationProblemBanner';
import { PointProblemBanner } from '../components/PointProblemBanner';
import { useMapPicker } from '../hooks/useMapPicker';

const SIDE_PANEL_WIDTH = 300;

export function MapPickerScreen() {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { floatingShadow } = useTheme();
  const { width, height, insets, getSidePadding } = useScreenLayout();
  const hasSidePanel = width > height;
  const goBack = useGoBack();
  const { mapRef, ...picker } = useMapPicker();

  const panel = (
    <>
      <TextField
        label={t('setup.map.name')}
        value={picker.name}
        placeholder={picker.isLoading ? t('common.loading') : undefined}
        error={picker.nameError}
        maxLength={MAX_PLACE_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={picker.changeName}
      />
      <PointProblemBanner point={picker.point} />
      <LocationProblemBanner problem={picker.location.problem} />
      <Button
        label={t('setup.map.confirm')}
        isLoading={picker.isLoading}
        onPress={picker.confirmPin}
      />
    </>
  );

  return (
    <ScreenFrame
      hasColumns
      isScrollable={false}
      title={t('setup.search.pickOnMap')}
      subtitle={t('setup.map.hint')}
      footer={!hasSidePanel && panel}
      onPressBack={goBack}
    >
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View
        style={[
          styles.content,
          {
            paddingHorizontal: getSidePadding(size.twoColumnMax),
            paddingBottom: spacing.md + (hasSidePanel ? insets.bottom : 0),
          },
        ]}
      >
        <View style={styles.map}>
          <MapView
            ref={mapRef}
            initialRegion={picker.initialRegion}
            onRegionChangeComplete={picker.setRegion}
            onPress={picker.movePin}
          />
          <CenterPin />
          <IconButton
            icon={LocateFixed}
            label={t('setup.location.use')}
            isLoading={picker.location.isPending}
            style={[styles.locate, { boxShadow: floatingShadow }]}
            onPress={picker.location.request}
          />
        </View>
        {hasSidePanel && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.sidePanel}
            contentContainerStyle={styles.sidePanelContent}
          >
            {panel}
          </ScrollView>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.xs },
  map: { flex: 1, borderRadius: radius.hero, overflow: 'hidden' },
  locate: { position: 'absolute', top: spacing.md, right: spacing.md },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  sidePanelContent: { gap: spacing.md },
});
