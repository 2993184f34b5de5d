import { useTranslation } from 'react-i18next';

import { Columns } from '../../../components/ui/Columns';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';
import { ContactRow } from '../components/ContactRow';
import { FeedbackRow } from '../components/FeedbackRow';
import { QuestionGroup } from '../components/QuestionGroup';

export function SupportScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('/settings');
  return (
    <ScreenFrame hasColumns title={t('support.title')} onPressBack={goBack}>
      <Columns start={<QuestionGroup groupId="planning" />} end={<QuestionGroup groupId="app" />} />
      <ListGroup title={t('support.contact.title')}>
        <ContactRow />
        <FeedbackRow />
      </ListGroup>
    </ScreenFrame>
  );
}
