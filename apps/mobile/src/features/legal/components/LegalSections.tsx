import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { DividedList } from '../../../components/ui/DividedList';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import type { LegalSectionId } from '../model/legalPages';

export function LegalSections({ sectionIds }: { sectionIds: readonly LegalSectionId[] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <DividedList>
        {sectionIds.map((sectionId) => (
          <View key={sectionId} style={styles.section}>
            <Text role="heading" variant="cardTitle">
              {t(`legal.sections.${sectionId}.title`)}
            </Text>
            <Text selectable color="textSecondary">
              {t(`legal.sections.${sectionId}.body`)}
            </Text>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  section: { gap: spacing.xs, paddingVertical: spacing.lg },
});
