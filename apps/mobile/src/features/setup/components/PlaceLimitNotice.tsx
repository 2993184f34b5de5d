import { useRouter } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { PLACE_LIMITS, type Place } from '../../../domain/records/place';
import { useGoBack } from '../../../hooks/useGoBack';
import { SignInCard } from '../../account/components/SignInCard';

interface PlaceLimitNoticeProps {
  isSignedIn: boolean;
  /** The place that a link offers. */
  newPlaceName?: string;
  replaceablePlace?: Place;
  onPressReplace: () => void;
}

export function PlaceLimitNotice(props: PlaceLimitNoticeProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <ScreenFrame title={t('setup.limit.title')} subtitle={props.newPlaceName} onPressBack={goBack}>
      {props.isSignedIn ? (
        <EmptyState
          icon={MapPinned}
          title={t('setup.limit.full.title', { max: PLACE_LIMITS.signedIn })}
          message={t('setup.limit.full.message')}
        >
          <Button label={t('selection.switcher.manage')} onPress={() => router.push('/places')} />
        </EmptyState>
      ) : (
        <SignInCard />
      )}
      {props.replaceablePlace && (
        <ListGroup title={t('setup.limit.guestGroup')}>
          <ListRow
            icon={ArrowLeftRight}
            title={t('setup.limit.replace', { name: props.replaceablePlace.name })}
            subtitle={t('setup.limit.replaceHint')}
            onPress={props.onPressReplace}
          />
        </ListGroup>
      )}
    </ScreenFrame>
  );
}
