import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '../../../services/storage/settingsStore';
import { useReplayStore } from '../model/replayStore';
import { WelcomeScreen } from '../screen/WelcomeScreen';

/** The story covers the navigator instead of being a route, so a link opened first is kept. */
export function WelcomeGate({ children }: { children: ReactNode }) {
  const isSeen = useSettingsStore((state) => state.welcomeSeen);
  const isReplaying = useReplayStore((state) => state.isReplaying);
  const isVisible = !isSeen || isReplaying;
  return (
    <View style={styles.fill}>
      <View aria-hidden={isVisible} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isVisible && <WelcomeScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
