import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Chip } from '../../../components/ui/Chip';
import type { OutingDetails } from '../../../domain/plan/outingDetails';
import { useFormatter } from '../../../i18n/useFormatter';
import { formatCaution } from '../model/planText';

/** An outing's cautions, and the factors that could not be checked. */
export function OutingChips({ details }: { details: OutingDetails }) {
  const format = useFormatter();
  const { t } = format;
  return (
    <>
      {details.cautions.map((caution) => (
        <Chip
          key={caution.kind}
          icon={TriangleAlert}
          tone="warning"
          label={formatCaution(caution, format)}
        />
      ))}
      {details.uncheckedFactors.map((factor) => (
        <Chip
          key={factor}
          icon={CircleQuestionMark}
          tone="neutral"
          label={t('home.plan.unchecked', { factor: t(`weather.factor.${factor}`) })}
        />
      ))}
    </>
  );
}
