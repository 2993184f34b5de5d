import { hasWindow } from '../../../domain/plan/computePlan';
import type { PlanDetails } from '../../../domain/plan/outingDetails';
import type { Plan } from '../../../domain/plan/types';
import { ReminderBell } from '../../reminders/components/ReminderBell';
import { ReminderStatus } from '../../reminders/components/ReminderStatus';
import { SharePlanButton } from '../../sharing/components/SharePlanButton';
import type { HomeInput } from '../model/types';
import { AlternativeList } from './AlternativeList';
import { NoWindowCard } from './NoWindowCard';
import { WindowCard } from './WindowCard';

interface PlanCardProps {
  input: HomeInput;
  plan: Plan;
  details: PlanDetails;
  onPressRoutine: () => void;
}

/** The selected date's plan, with the actions that a saved place offers. */
export function PlanCard({ input, plan, details, onPressRoutine }: PlanCardProps) {
  const { place, routine, date } = input;
  const reminderBell = <ReminderBell place={place} date={date} />;
  const reminderStatus = <ReminderStatus place={place} date={date} />;

  if (!hasWindow(plan)) {
    return (
      <NoWindowCard input={input} plan={plan} actions={reminderBell}>
        {reminderStatus}
        {plan.status === 'none' && (
          <AlternativeList input={input} onPressRoutine={onPressRoutine} />
        )}
      </NoWindowCard>
    );
  }
  return (
    <WindowCard
      input={input}
      plan={plan}
      details={details}
      actions={
        <>
          {reminderBell}
          <SharePlanButton place={place} routine={routine} date={date} />
        </>
      }
    >
      {reminderStatus}
    </WindowCard>
  );
}
