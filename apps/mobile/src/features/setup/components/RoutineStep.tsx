import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/Banner';
import { useGoBack } from '../../../hooks/useGoBack';
import { RoutineForm } from '../../routine/components/RoutineForm';
import { useRoutineStep, type RoutineStepOptions } from '../hooks/useRoutineStep';
import { LinkWarning } from './LinkWarning';
import { PointProblemBanner } from './PointProblemBanner';

export function RoutineStep(props: RoutineStepOptions) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formState, subtitle, pendingPoint, save } = useRoutineStep(props);
  const isLinkedRoutine = props.request.hasRoutineValues && !props.draftId;
  return (
    <RoutineForm
      state={formState}
      subtitle={subtitle}
      notices={
        <>
          <LinkWarning request={props.request} />
          {isLinkedRoutine && (
            <Banner icon={Link2} tone="positive" message={t('setup.link.checkTravel')} />
          )}
          {pendingPoint && <PointProblemBanner point={pendingPoint} />}
        </>
      }
      isTravelExpanded={isLinkedRoutine}
      saveButton={{
        label: t('setup.save'),
        isLoading: pendingPoint?.problem === null,
        disabled: !!pendingPoint?.problem,
      }}
      onPressSave={save}
      onPressBack={goBack}
    />
  );
}
