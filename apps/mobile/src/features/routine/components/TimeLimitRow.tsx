import { View } from 'react-native';

import { PickerField } from '../../../components/PickerField';
import { factorIcons } from '../../../components/weather/factorIcons';
import { useFormatter } from '../../../i18n/useFormatter';
import { useRoutineField } from '../hooks/useRoutineField';
import { listTimeChoices, type TimeFieldName } from '../model/timeChoices';
import { RoutineFieldError } from './RoutineFieldError';

const FACTOR_BY_FIELD = {
  earliestLeaveTime: 'earliestLeave',
  latestHomeTime: 'latestHome',
} as const;
const ANY_TIME = 'any';

export function TimeLimitRow({ name }: { name: TimeFieldName }) {
  const { t, formatLocalTime } = useFormatter();
  const { value = null, errorCode, setValue, validate } = useRoutineField(name);
  const factor = FACTOR_BY_FIELD[name];
  const choices = [
    { value: ANY_TIME, label: t('routine.limits.anyTime') },
    ...listTimeChoices(name, value).map((time) => ({ value: time, label: formatLocalTime(time) })),
  ];
  return (
    <View>
      <PickerField
        icon={factorIcons[factor]}
        title={t(`weather.factor.${factor}`)}
        choices={choices}
        value={value ?? ANY_TIME}
        onChange={(choice) => {
          setValue(choice === ANY_TIME ? null : choice);
          validate();
        }}
      />
      <RoutineFieldError names={[name]} message={errorCode && t('routine.error.homeBeforeLeave')} />
    </View>
  );
}
