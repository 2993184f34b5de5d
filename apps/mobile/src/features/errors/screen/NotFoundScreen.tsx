import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ScreenFrame title={t('errorScreens.notFound.header')} onPressBack={useGoBack()} hasColumns>
      <EmptyState
        icon={Compass}
        weather="partlyCloudy"
        title={t('errorScreens.notFound.title')}
        message={t('errorScreens.notFound.message')}
      >
        <Button label={t('errorScreens.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenFrame>
  );
}
