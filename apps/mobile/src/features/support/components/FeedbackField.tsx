import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { spacing } from '../../../theme/tokens';
import { MAX_FEEDBACK_LENGTH, type findFeedbackProblem } from '../model/feedback';

interface FeedbackFieldProps {
  text: string;
  problem: ReturnType<typeof findFeedbackProblem>;
  isReadOnly: boolean;
  onChangeText: (text: string) => void;
}

/** Has no `maxLength`, which would silently cut off pasted text. */
export function FeedbackField({ text, problem, isReadOnly, onChangeText }: FeedbackFieldProps) {
  const { t } = useTranslation();
  const { isShort } = useScreenLayout();
  const isSignedIn = useIsSignedIn();
  const counts = { length: text.trim().length, max: MAX_FEEDBACK_LENGTH };
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('support.feedback.label')}
        error={problem ? t(`support.feedback.invalid.${problem}`, counts) : undefined}
        value={text}
        readOnly={isReadOnly}
        style={[styles.input, isShort && styles.shortInput]}
        onChangeText={onChangeText}
      />
      <View style={styles.notes}>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t(isSignedIn ? 'support.feedback.accountNote' : 'support.feedback.guestNote')}
        </Text>
        <Text
          aria-label={t('support.feedback.counterLabel', counts)}
          variant="label"
          color={problem === 'tooLong' ? 'error' : 'textSecondary'}
        >
          {t('support.feedback.counter', counts)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: { height: 180, textAlignVertical: 'top' },
  shortInput: { height: 110 },
  notes: { flexDirection: 'row', gap: spacing.md },
  note: { flex: 1 },
});
