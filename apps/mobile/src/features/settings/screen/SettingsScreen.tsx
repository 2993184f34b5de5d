import { useRouter } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../../components/ui/Columns';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/ServicesProvider';
import { LEGAL_PAGE_IDS, LEGAL_PAGES } from '../../legal/model/legalPages';
import { NotificationsRow } from '../../reminders/components/NotificationsRow';
import { FeedbackRow } from '../../support/components/FeedbackRow';
import { replayWelcome } from '../../welcome/model/replayStore';
import { AccountEntry } from '../components/AccountEntry';
import { LanguageRow } from '../components/LanguageRow';
import { ThemeRow } from '../components/ThemeRow';
import { UnitsRow } from '../components/UnitsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { appInfo } = useAdapters();
  return (
    <ScreenFrame isTab hasColumns title={t('common.tabs.settings')}>
      <Columns
        start={
          <>
            <AccountEntry />
            <ListGroup title={t('settings.preferences')}>
              <LanguageRow />
              <ThemeRow />
              <UnitsRow />
              <NotificationsRow />
            </ListGroup>
            <ListGroup title={t('selection.switcher.title')}>
              <ListRow
                icon={MapPin}
                title={t('selection.switcher.manage')}
                onPress={() => router.navigate('/places')}
              />
              <ListRow
                icon={CalendarRange}
                title={t('selection.switcher.week')}
                onPress={() => router.navigate('/week')}
              />
            </ListGroup>
          </>
        }
        end={
          <>
            <ListGroup title={t('settings.about')}>
              <ListRow
                icon={CirclePlay}
                title={t('settings.replayWelcome')}
                onPress={replayWelcome}
              />
              <ListRow
                icon={LifeBuoy}
                title={t('support.title')}
                onPress={() => router.navigate('/support')}
              />
              <FeedbackRow />
            </ListGroup>
            <ListGroup title={t('settings.legal')}>
              {LEGAL_PAGE_IDS.map((pageId) => (
                <ListRow
                  key={pageId}
                  icon={LEGAL_PAGES[pageId].icon}
                  title={t(`legal.${pageId}.title`)}
                  onPress={() => router.navigate(`/legal/${pageId}`)}
                />
              ))}
            </ListGroup>
          </>
        }
      />
      <Text selectable variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: appInfo.version })}
      </Text>
    </ScreenFrame>
  );
}
