import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import {
  COMPASS_POINTS,
  getCompassDegrees,
  type CompassPoint,
} from '../../../domain/units/compass';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';

interface CompassPickerProps {
  selectedPoints: readonly CompassPoint[];
  onToggle: (point: CompassPoint) => void;
}

const RING_RADIUS = 88;
const ARROW_RADIUS = 44;
const BUTTON_SIZE = 48;
const COMPASS_SIZE = 2 * RING_RADIUS + BUTTON_SIZE;

function getBearingTransform(point: CompassPoint, distance: number) {
  return [{ rotate: `${getCompassDegrees(point)}deg` }, { translateY: -distance }];
}

/** Eight toggles on a ring. Each chosen one gets an arrow that shows its wind blowing in. */
export function CompassPicker({ selectedPoints, onToggle }: CompassPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.compass}>
      <View style={[styles.ring, { borderColor: colors.border }]} />
      <IconCircle icon={Wind} tone={selectedPoints.length > 0 ? 'positive' : 'neutral'} size={44} />
      {selectedPoints.map((point) => (
        <View
          key={point}
          style={[styles.arrow, { transform: getBearingTransform(point, ARROW_RADIUS) }]}
        >
          <Icon icon={ArrowDown} color="primary" size={22} />
        </View>
      ))}
      {COMPASS_POINTS.map((point) => {
        const isSelected = selectedPoints.includes(point);
        const upright = { rotate: `${-getCompassDegrees(point)}deg` };
        return (
          <Touchable
            key={point}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(`routine.direction.${point}`)}
            onPress={() => onToggle(point)}
            style={[
              styles.button,
              {
                backgroundColor: isSelected ? colors.primary : colors.neutralContainer,
                transform: [...getBearingTransform(point, RING_RADIUS), upright],
              },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {t(`weather.compass.${point}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: {
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: 2 * RING_RADIUS,
    height: 2 * RING_RADIUS,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  arrow: { position: 'absolute' },
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
