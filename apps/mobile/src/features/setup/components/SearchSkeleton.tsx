import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ui/ListGroup';
import { Skeleton } from '../../../components/ui/Skeleton';
import { radius, spacing } from '../../../theme/tokens';

const TITLE_WIDTHS = ['64%', '48%', '72%', '56%', '68%', '44%'] as const;

export function SearchSkeleton() {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('common.loading')}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={38} height={38} borderRadius={radius.pill} />
          <View style={styles.texts}>
            <Skeleton width={width} height={14} />
            <Skeleton width="36%" height={11} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
