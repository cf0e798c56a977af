import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/calendar/isoDate';
import {
  createRepeatRule,
  findNextRepeatDate,
  getStartDateOptions,
  INTERVAL_WEEKS_OPTIONS,
} from '@/domain/routines/repeatRule';
import { useToday } from '@/hooks/useToday';
import type { RepeatRule } from '@/types/routine';
import type { RoutineFormValues } from './routineFormValues';
import { WeekdayPicker } from './WeekdayPicker';

export function RepeatFields(): ReactNode {
  const today = useToday();
  const { values, setValues, setFieldValue } = useFormikContext<RoutineFormValues>();
  const nextDate = findNextRepeatDate(values, today);

  /** The changed rule starts from today, so that it adds no occurrence to past days. */
  function updateRule(changes: Partial<RepeatRule>): void {
    void setValues({ ...values, ...createRepeatRule({ ...values, ...changes }, today) });
  }

  return (
    <>
      <SectionHeading title="Repeat" />
      <WeekdayPicker value={values.repeatDays} onChange={(repeatDays) => updateRule({ repeatDays })} />
      {nextDate ? (
        <ChoiceField
          label="Every"
          options={INTERVAL_WEEKS_OPTIONS}
          value={values.intervalWeeks}
          getOptionLabel={(weekCount) => (weekCount === 1 ? 'Week' : `${weekCount} weeks`)}
          onChange={(intervalWeeks) => updateRule({ intervalWeeks })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          With no days, you start it whenever you like.
        </Text>
      )}
      {nextDate && values.intervalWeeks > 1 && (
        <ChoiceField
          label="Next on"
          options={getStartDateOptions(values, today)}
          value={nextDate}
          getOptionLabel={(date) => formatDate(date, 'd MMM')}
          onChange={(startDate) => void setFieldValue('startDate', startDate)}
        />
      )}
    </>
  );
}
