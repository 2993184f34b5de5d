import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { ChipRow } from './ChipRow';

interface MessageCardProps {
  chips: ReactNode;
  title: string;
  paragraphs: string[];
  /** Round buttons beside the chips. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A title of more characters would fill the card at the largest size. */
const MAX_LARGE_TITLE_LENGTH = 20;

/** The main card when there is no leave time to show. */
export function MessageCard({ chips, title, paragraphs, actions, children }: MessageCardProps) {
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.chips}>
          <ChipRow>{chips}</ChipRow>
        </View>
        {actions}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </Text>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} color="textSecondary">
            {paragraph}
          </Text>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { flex: 1 },
  texts: { gap: 6 },
});
