import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { IconCircle } from '../../../components/ui/IconCircle';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Text } from '../../../components/ui/Text';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAdapters } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme/tokens';
import { NotFoundScreen } from '../../errors/screen/NotFoundScreen';
import { ContactRow } from '../../support/components/ContactRow';
import { CreditGroups } from '../components/CreditGroups';
import { LegalSections } from '../components/LegalSections';
import { LEGAL_PAGE_IDS, LEGAL_PAGES } from '../model/legalPages';

export function LegalScreen() {
  const { t } = useTranslation();
  const { operatorName } = useAdapters().appInfo;
  const goBack = useGoBack('/settings');
  const params = useLocalSearchParams<{ page: string }>();
  const pageId = LEGAL_PAGE_IDS.find((id) => id === params.page);
  if (!pageId) return <NotFoundScreen />;

  const { icon, sectionIds, hasContact } = LEGAL_PAGES[pageId];
  return (
    <ScreenFrame title={t(`legal.${pageId}.title`)} onPressBack={goBack}>
      <Card variant="gradient" style={styles.summary}>
        <IconCircle icon={icon} tone={pageId === 'safety' ? 'warning' : 'positive'} size={44} />
        <Text variant="cardTitle">{t(`legal.${pageId}.summary`, { operator: operatorName })}</Text>
      </Card>
      {pageId === 'credits' ? <CreditGroups /> : <LegalSections sectionIds={sectionIds} />}
      {hasContact && (
        <ListGroup title={t('support.contact.title')}>
          <ContactRow />
        </ListGroup>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.xl },
});
