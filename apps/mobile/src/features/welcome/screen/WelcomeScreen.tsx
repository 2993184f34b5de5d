import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { Button } from '../../../components/ui/Button';
import { PillButton } from '../../../components/ui/PillButton';
import { useAdapters } from '../../../services/ServicesProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { durationMs, size, spacing } from '../../../theme/tokens';
import { PageDots } from '../components/PageDots';
import { WelcomePanel } from '../components/WelcomePanel';
import { useWelcome } from '../hooks/useWelcome';
import { useWelcomeLayout } from '../hooks/useWelcomeLayout';
import { PANEL_IDS } from '../model/panels';

const EXIT_ANIMATION = FadeOut.duration(durationMs.long);

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Pager } = useAdapters();
  const { isLandscape, column, topBarBottom, bottomPadding } = useWelcomeLayout();
  const welcome = useWelcome();
  const pillVariant = isLandscape ? 'tonal' : 'glass';
  const finishLabel = t(welcome.leadsToSetup ? 'selection.empty.choose' : 'welcome.continue');

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <Pager pageIndex={welcome.panelIndex} onChangePage={welcome.selectPanel}>
        {PANEL_IDS.map((panelId, index) => (
          <WelcomePanel key={panelId} panelId={panelId} isActive={index === welcome.panelIndex} />
        ))}
      </Pager>
      <View style={[styles.topBar, column, { top: topBarBottom - size.touchTarget }]}>
        {welcome.canSignIn && (
          <PillButton
            label={t('welcome.signIn')}
            variant={pillVariant}
            style={styles.pill}
            onPress={welcome.openSignIn}
          />
        )}
        {!welcome.isLastPanel && (
          <PillButton
            label={t('welcome.skip')}
            variant={pillVariant}
            style={[styles.pill, styles.skip]}
            onPress={welcome.finishWelcome}
          />
        )}
      </View>
      <View style={[styles.controls, column, { bottom: bottomPadding }]}>
        <PageDots pageIndex={welcome.panelIndex} pageCount={PANEL_IDS.length} />
        <Button
          label={welcome.isLastPanel ? finishLabel : t('welcome.next')}
          onPress={welcome.advancePanel}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  pill: { flexShrink: 1 },
  skip: { marginLeft: 'auto' },
  controls: { position: 'absolute', gap: spacing.lg, pointerEvents: 'box-none' },
});
