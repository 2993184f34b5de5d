import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '../../../components/ui/DividedList';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { factorIcons } from '../../../components/weather/factorIcons';
import { TripSceneCard } from './TripSceneCard';

const BENEFITS = [
  { key: 'tides', icon: factorIcons.tide },
  { key: 'forecast', icon: CloudSun },
] as const;

/** What trips offer, for someone who has none. `children` is the next step. */
export function TripsIntroduction({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <TripSceneCard label={t('trips.empty.title')}>
      <Text variant="cardTitle">{t('trips.empty.message')}</Text>
      <DividedList>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`trips.benefit.${key}.title`)}
            subtitle={t(`trips.benefit.${key}.message`)}
          />
        ))}
      </DividedList>
      {children}
    </TripSceneCard>
  );
}
