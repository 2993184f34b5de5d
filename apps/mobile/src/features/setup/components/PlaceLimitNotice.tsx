import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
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
  const { isShort, hasLargeText } = useScreenLayout();
  const frameProps = { title: t('setup.limit.title'), subtitle: props.newPlaceName };

  if (props.isSignedIn) {
    return (
      <ScreenFrame {...frameProps} onPressBack={goBack}>
        <EmptyState
          icon={MapPinned}
          title={t('setup.limit.full.title', { max: PLACE_LIMITS.signedIn })}
          message={t('setup.limit.full.message')}
        >
          <Button
            label={t('selection.switcher.manage')}
            onPress={() => router.navigate('/places')}
          />
        </EmptyState>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame {...frameProps} onPressBack={goBack}>
      {!isShort && !hasLargeText && (
        <EmptyState
          icon={MapPinned}
          title={t('setup.limit.guest.title')}
          message={t('setup.limit.guest.message')}
        />
      )}
      <SignInCard />
      {props.replaceablePlace && (
        <ListGroup>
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
