import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ui/ListGroup';
import { PillButton } from '../../../components/ui/PillButton';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface RejectedChangesProps {
  messages: string[];
  onPressRetry: () => void;
  onPressDiscard: () => void;
}

export function RejectedChanges({ messages, onPressRetry, onPressDiscard }: RejectedChangesProps) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('account.rejected.group')}>
      <View style={styles.content}>
        {messages.map((message) => (
          <Text key={message}>{message}</Text>
        ))}
        <View style={styles.actions}>
          <PillButton label={t('common.retry')} onPress={onPressRetry} />
          <PillButton
            label={t('account.rejected.discard')}
            variant="surface"
            onPress={onPressDiscard}
          />
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
