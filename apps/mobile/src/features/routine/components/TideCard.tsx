import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/PickerField';
import { Banner } from '../../../components/ui/Banner';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { factorIcons } from '../../../components/weather/factorIcons';
import type { TideSource } from '../../../domain/forecast/types';
import { TIDE_PREFERENCES } from '../../../domain/records/routine';
import { useRoutineField } from '../hooks/useRoutineField';

/** `sourceKind` is undefined until the forecast has loaded. */
export function TideCard({ sourceKind }: { sourceKind?: TideSource['kind'] }) {
  const { t } = useTranslation();
  const { value: tidePref, setValue } = useRoutineField('tidePref');
  const rowProps = { icon: factorIcons.tide, title: t('weather.factor.tide') };

  if (sourceKind === 'inland' || sourceKind === 'negligible') {
    return (
      <>
        <ListGroup>
          <ListRow {...rowProps} value={t('weather.tidePreference.any')} />
        </ListGroup>
        <Banner icon={Info} tone="neutral" message={t(`weather.tide.${sourceKind}`)} />
      </>
    );
  }

  const choices = TIDE_PREFERENCES.map((value) => ({
    value,
    label: t(`weather.tidePreference.${value}`),
  }));
  return (
    <ListGroup>
      <PickerField {...rowProps} choices={choices} value={tidePref} onChange={setValue} />
    </ListGroup>
  );
}
