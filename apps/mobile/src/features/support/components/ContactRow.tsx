import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '../../../components/ui/ListRow';
import { showToast } from '../../../components/ui/toastStore';
import { useAdapters } from '../../../services/ServicesProvider';

/** Names the operator, and starts an e-mail to the contact address. */
export function ContactRow() {
  const { t } = useTranslation();
  const { operatorName, contactEmail, version } = useAdapters().appInfo;

  function composeEmail() {
    const subject = encodeURIComponent(t('settings.version', { version }));
    Linking.openURL(`mailto:${contactEmail}?subject=${subject}`).catch(() =>
      showToast({ message: t('support.contact.noMailApp', { email: contactEmail }) }),
    );
  }

  return (
    <ListRow
      role="link"
      icon={Mail}
      title={operatorName}
      subtitle={contactEmail}
      onPress={composeEmail}
    />
  );
}
