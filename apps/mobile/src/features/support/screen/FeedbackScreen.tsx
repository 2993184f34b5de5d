import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Heart from 'lucide-react-native/icons/heart';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Text } from '../../../components/ui/Text';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { useGoBack } from '../../../hooks/useGoBack';
import { useAdapters } from '../../../services/ServicesProvider';
import { FeedbackField } from '../components/FeedbackField';
import { useFeedback } from '../hooks/useFeedback';

/** Leaving asks nothing, because the draft is stored as it is typed. */
export function FeedbackScreen() {
  const { t } = useTranslation();
  const { contactEmail } = useAdapters().appInfo;
  const { isShort } = useScreenLayout();
  const goBack = useGoBack('/settings');
  const feedback = useFeedback();
  const title = t('support.feedback.title');

  if (feedback.isSent) {
    return (
      <ScreenFrame title={title} onPressBack={goBack}>
        <EmptyState
          icon={Heart}
          title={t('support.feedback.sent.title')}
          message={t('support.feedback.sent.message', { email: contactEmail })}
        >
          <Button label={t('common.done')} onPress={goBack} />
        </EmptyState>
      </ScreenFrame>
    );
  }

  const footer = (
    <>
      {feedback.sendError && (
        <Banner
          icon={CircleAlert}
          message={t(`support.feedback.sendError.${feedback.sendError}`)}
        />
      )}
      <Button
        icon={Send}
        label={t(feedback.sendError ? 'common.retry' : 'support.feedback.send')}
        isLoading={feedback.isSending}
        onPress={feedback.submitFeedback}
      />
    </>
  );
  return (
    <ScreenFrame title={title} footer={footer} onPressBack={goBack}>
      {!isShort && (
        <Card variant="gradient">
          <Text role="heading" variant="cardTitle">
            {t('support.feedback.heading')}
          </Text>
          <Text color="textSecondary">{t('support.feedback.message')}</Text>
        </Card>
      )}

      <FeedbackField
        text={feedback.text}
        problem={feedback.problem}
        isReadOnly={feedback.isSending}
        onChangeText={feedback.changeText}
      />
    </ScreenFrame>
  );
}
