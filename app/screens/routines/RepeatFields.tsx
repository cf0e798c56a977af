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
  replaceRepeatDays,
} from '@/domain/routines/repeatRule';
import { useToday } from '@/hooks/useToday';
import type { Weekday } from '@/types/calendar';
import type { RoutineFormValues } from './routineFormValues';
import { WeekdayPicker } from './WeekdayPicker';

export function RepeatFields(): ReactNode {
  const today = useToday();
  const { values, setValues, setFieldValue } = useFormikContext<RoutineFormValues>();
  const nextDate = findNextRepeatDate(values, today);

  // A changed rule starts from today, so that it adds no occurrence to past days.
  function setRepeatDays(repeatDays: Weekday[]): void {
    void setValues({ ...values, ...replaceRepeatDays(values, repeatDays, today) });
  }

  function setIntervalWeeks(intervalWeeks: number): void {
    if (intervalWeeks === values.intervalWeeks) return;
    void setValues({ ...values, ...createRepeatRule({ ...values, intervalWeeks }, today) });
  }

  return (
    <>
      <SectionHeading title="Repeat" />
      <WeekdayPicker value={values.repeatDays} onChange={setRepeatDays} />
      {nextDate ? (
        <ChoiceField
          label="Every"
          options={INTERVAL_WEEKS_OPTIONS}
          value={values.intervalWeeks}
          getOptionLabel={(weekCount) => (weekCount === 1 ? 'Week' : `${weekCount} weeks`)}
          onChange={setIntervalWeeks}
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
