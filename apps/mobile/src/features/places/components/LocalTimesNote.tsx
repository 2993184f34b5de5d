import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { isDeviceTime } from '../../../domain/time/zoneOffset';
import type { PlaceLocation } from '../../../domain/records/place';
import { useNow } from '../../../services/device/clockStore';
import { spacing } from '../../../theme/tokens';

/** Labels a list's times as local. Renders nothing while every place has the phone's time. */
export function LocalTimesNote({ places }: { places: readonly PlaceLocation[] }) {
  const { t } = useTranslation();
  const now = useNow();
  if (places.every(({ timezone }) => isDeviceTime(timezone, now))) return null;
  return (
    <View style={styles.note}>
      <Icon icon={Globe} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('week.localTimes')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
