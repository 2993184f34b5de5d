import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useSessionStore } from '../../../services/session/sessionStore';
import { SignInCard } from '../../account/components/SignInCard';
import { useSyncSummary } from '../../account/hooks/useSyncSummary';

/** The invitation to sign in, or the row that opens the account. */
export function AccountEntry() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useSessionStore((state) => state.user);
  const sync = useSyncSummary();
  if (!user) return <SignInCard />;
  return (
    <ListGroup title={t('account.title')}>
      <ListRow
        icon={sync.icon}
        tone={sync.tone}
        title={user.email}
        subtitle={sync.title}
        onPress={() => router.navigate('/account')}
      />
    </ListGroup>
  );
}
