import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { useWelcomeLayout } from '../hooks/useWelcomeLayout';
import type { PanelId } from '../model/panels';
import { LeaveTimeIllustration } from './illustrations/LeaveTimeIllustration';
import { ReminderIllustration } from './illustrations/ReminderIllustration';
import { RoutineIllustration } from './illustrations/RoutineIllustration';
import { TimelineIllustration } from './illustrations/TimelineIllustration';

const ILLUSTRATIONS = {
  leaveTime: LeaveTimeIllustration,
  routine: RoutineIllustration,
  timeline: TimelineIllustration,
  reminder: ReminderIllustration,
};

export function WelcomePanel({ panelId, isActive }: { panelId: PanelId; isActive: boolean }) {
  const { t } = useTranslation();
  const [textHeight, setTextHeight] = useState(0);
  const { isLandscape, illustration, column, topBarBottom, controlsHeight } =
    useWelcomeLayout(textHeight);
  const Illustration = ILLUSTRATIONS[panelId];
  const title = t(`welcome.${panelId}.title`);

  // The screen reader's focus stays on the Next button while the panel changes.
  useAnnouncement(isActive ? title : undefined);

  return (
    <View aria-hidden={!isActive} style={styles.panel}>
      <Illustration layout={illustration} isActive={isActive} />
      <ScrollView
        style={[
          styles.scrollView,
          column,
          { top: isLandscape ? topBarBottom : illustration.height, bottom: controlsHeight },
        ]}
        contentContainerStyle={styles.content}
      >
        <View
          style={styles.texts}
          onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
        >
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {t(`welcome.${panelId}.message`)}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  scrollView: { position: 'absolute' },
  content: { flexGrow: 1, justifyContent: 'center' },
  texts: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { fontSize: 30, lineHeight: 36 },
  message: { fontSize: 16, lineHeight: 23 },
});
