import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/ServicesProvider';
import { useRecordStore } from '../../../services/storage/recordStore';
import { spacing } from '../../../theme/tokens';
import { BUILT_IN_CREDITS, listCachedAttributions } from '../model/credits';

function CreditRow({ url, ...texts }: { title: string; subtitle: string; url: string }) {
  return (
    <ListRow
      {...texts}
      role="link"
      trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
      onPress={() => void Linking.openURL(url)}
    />
  );
}

export function CreditGroups() {
  const { t } = useTranslation();
  const { fileCache } = useAdapters();
  const places = useRecordStore((state) => state.places);
  const attributions = useMemo(
    () => listCachedAttributions(fileCache, places),
    [fileCache, places],
  );
  return (
    <>
      <ListGroup title={t('legal.credits.forecasts')}>
        {attributions.map(({ text, url }) => (
          <CreditRow key={text} title={text} subtitle={new URL(url).hostname} url={url} />
        ))}
        {attributions.length === 0 && (
          <Text color="textSecondary" style={styles.emptyText}>
            {t('legal.credits.noForecasts')}
          </Text>
        )}
      </ListGroup>
      <ListGroup title={t('legal.credits.builtIn')}>
        {BUILT_IN_CREDITS.map(({ usage, name, license, url }) => (
          <CreditRow
            key={usage}
            title={name}
            subtitle={`${t(`legal.credits.usage.${usage}`)} · ${license}`}
            url={url}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingVertical: spacing.md },
});
