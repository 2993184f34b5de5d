import { Stack } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Columns } from '../../../components/ui/Columns';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { factorIcons } from '../../../components/weather/factorIcons';
import { spacing } from '../../../theme/tokens';
import type { RoutineFormState } from '../hooks/useRoutineForm';
import { NumberRow } from './NumberRow';
import { PersonalLimitsCard } from './PersonalLimitsCard';
import { PresetPicker } from './PresetPicker';
import { RangeField } from './RangeField';
import { ScrollIntoViewContext } from './RoutineFieldError';
import { TideCard } from './TideCard';
import { TideWindowNote } from './TideWindowNote';
import { WeekPreview } from './WeekPreview';

interface RoutineFormProps {
  state: RoutineFormState;
  subtitle?: string;
  /** Banners above the form. */
  notices?: ReactNode;
  /** Opens the travel time, for a routine that someone else wrote. */
  isTravelExpanded?: boolean;
  saveButton: { label: string; isLoading?: boolean; disabled?: boolean };
  onPressSave: () => void;
  onPressBack: () => void;
}

/** The height of the controls above an error, which scroll into view with it. */
const ERROR_SCROLL_MARGIN = 140;
/** From iOS 26 a swipe anywhere goes back, which would compete with the sliders. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/** The "Your kind of beach day" screen, for a new place or a saved one. */
export function RoutineForm(props: RoutineFormProps) {
  const { state } = props;
  const { t } = useTranslation();
  const { isWide, isShort } = useScreenLayout();
  const isTablet = isWide && !isShort;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollIntoView(view: View) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      const top = Math.max(0, y - ERROR_SCROLL_MARGIN);
      scrollRef.current?.scrollTo({ y: top, animated: !isMotionReduced });
    });
  }

  function pressSave() {
    Keyboard.dismiss();
    props.onPressSave();
  }

  const footer = (
    <View style={isWide ? styles.wideFooter : styles.stack}>
      <View style={isWide && styles.footerColumn}>
        <WeekPreview state={state} />
      </View>
      <View style={isWide && styles.footerColumn}>
        <Button {...props.saveButton} onPress={pressSave} />
      </View>
    </View>
  );

  return (
    <FormProvider {...state.form}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ScreenFrame
        hasColumns
        title={t('routine.title')}
        subtitle={props.subtitle}
        scrollRef={scrollRef}
        footer={footer}
        onPressBack={props.onPressBack}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          <View ref={contentRef} collapsable={false} style={styles.stack}>
            {props.notices}
            <PresetPicker hasTide={state.hasTide} />
            <Columns
              start={
                <>
                  <TideCard sourceKind={state.forecast.data?.tideSource.kind} />
                  <Card style={styles.ranges}>
                    <RangeField factor="temperature" />
                    <RangeField factor="wind" />
                  </Card>
                </>
              }
              end={
                <>
                  <ListGroup>
                    <NumberRow
                      name="maxRainPct"
                      icon={factorIcons.rain}
                      isInitiallyExpanded={isTablet}
                    />
                    <NumberRow
                      name="travelMin"
                      icon={Car}
                      isInitiallyExpanded={isTablet || props.isTravelExpanded}
                    />
                    <NumberRow name="stayMin" icon={Hourglass} isInitiallyExpanded={isTablet} />
                  </ListGroup>
                  {state.hasTide && <TideWindowNote />}
                  <PersonalLimitsCard />
                </>
              }
            />
          </View>
        </ScrollIntoViewContext>
      </ScreenFrame>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  ranges: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  wideFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  footerColumn: { flex: 1 },
});
