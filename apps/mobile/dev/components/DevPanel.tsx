import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/ui/Button';
import { Icon } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import { useTheme } from '../../src/theme/ThemeProvider';
import { PreviewDialog } from './PreviewDialog';
import { ScenarioChoices } from './ScenarioChoices';
import { TestLoginButton } from './TestLoginButton';

/** A tab at the screen's edge that opens the development controls. */
export function DevPanel() {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="dev-panel-tab"
        aria-label="Development tools"
        style={[styles.tab, { backgroundColor: colors.inverseSurface }]}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={FlaskConical} color="inverseText" size={12} />
      </Touchable>
      {isOpen && (
        <PreviewDialog title="Development tools" onClose={() => setIsOpen(false)}>
          <ScenarioChoices />
          <TestLoginButton onPress={() => setIsOpen(false)} />
          <Button label="Close" variant="text" onPress={() => setIsOpen(false)} />
        </PreviewDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    pointerEvents: 'auto',
  },
});
