import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import type { SendErrorKind } from '../hooks/useLinkRequest';

interface SendErrorBannerProps {
  errorKind: SendErrorKind;
  onPressRetry: () => void;
}

export function SendErrorBanner({ errorKind, onPressRetry }: SendErrorBannerProps) {
  const { t } = useTranslation();
  const canRetry = errorKind === 'failed' || errorKind === 'unavailable';
  return (
    <Banner
      icon={CircleAlert}
      message={t(`account.sendError.${errorKind}`)}
      action={canRetry ? { label: t('common.retry'), onPress: onPressRetry } : undefined}
    />
  );
}
