import { useRouter } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui/ListRow';

export function FeedbackRow() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      icon={MessageSquare}
      title={t('support.feedback.title')}
      onPress={() => router.navigate('/feedback')}
    />
  );
}
