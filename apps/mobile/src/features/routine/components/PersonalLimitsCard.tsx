import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { DividedList } from '../../../components/ui/DividedList';
import { ExpandableRow } from '../../../components/ui/ExpandableRow';
import { ListGroup } from '../../../components/ui/ListGroup';
import { factorIcons } from '../../../components/weather/factorIcons';
import { UNSET_PERSONAL_LIMITS, type RoutineSettings } from '../../../domain/records/routine';
import { NumberRow } from './NumberRow';
import { TimeLimitRow } from './TimeLimitRow';
import { WindDirectionRow } from './WindDirectionRow';

const LIMIT_NAMES = Object.keys(UNSET_PERSONAL_LIMITS) as (keyof typeof UNSET_PERSONAL_LIMITS)[];

export function PersonalLimitsCard() {
  const { t } = useTranslation();
  const { errors } = useFormState<RoutineSettings>();
  const limits = useWatch<RoutineSettings, typeof LIMIT_NAMES>({ name: LIMIT_NAMES });
  const count = limits.filter((limit) => limit !== null).length;
  return (
    <ListGroup>
      <ExpandableRow
        icon={SlidersHorizontal}
        title={t('routine.limits.title')}
        value={count > 0 ? t('routine.limits.count', { count }) : t('routine.limits.optional')}
        isInitiallyExpanded={count > 0}
        hasError={LIMIT_NAMES.some((name) => name in errors)}
      >
        <Divider bold />
        <DividedList>
          <TimeLimitRow name="earliestLeaveTime" />
          <TimeLimitRow name="latestHomeTime" />
          <NumberRow name="maxUvIndex" icon={factorIcons.uv} />
          <NumberRow name="maxGustKmh" icon={factorIcons.gust} />
          <NumberRow name="maxWaveM" icon={factorIcons.wave} />
          <WindDirectionRow />
        </DividedList>
      </ExpandableRow>
    </ListGroup>
  );
}
