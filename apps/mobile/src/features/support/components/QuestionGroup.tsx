import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExpandableRow } from '../../../components/ui/ExpandableRow';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { QUESTIONS } from '../model/questions';

export function QuestionGroup({ groupId }: { groupId: keyof typeof QUESTIONS }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t(`support.${groupId}`)}>
      {QUESTIONS[groupId].map(({ id, icon }) => (
        <ExpandableRow key={id} icon={icon} title={t(`support.${id}.question`)}>
          <Text color="textSecondary" style={styles.answer}>
            {t(`support.${id}.answer`)}
          </Text>
        </ExpandableRow>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.lg },
});
