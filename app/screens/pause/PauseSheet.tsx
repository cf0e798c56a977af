import type { ReactNode } from 'react';
import { FormSheet } from '@/components/forms/FormSheet';
import { DateField } from '@/components/plan/DateField';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Text } from '@/components/ui/Text';
import { describeDay } from '@/domain/calendar/describeDate';
import { addDaysToDate } from '@/domain/calendar/isoDate';
import { useToday } from '@/hooks/useToday';
import { isSaved } from '@/store/isSaved';
import { useEndPauseMutation, useStartPauseMutation } from '@/store/pauses/pauseEndpoints';
import type { Pause } from '@/types/pause';

const DEFAULT_DAY_COUNT = 3;

interface PauseSheetProps {
  /** With it, the sheet changes or ends this pause. */
  currentPause?: Pause;
  onClose: () => void;
}

export function PauseSheet({ currentPause, onClose }: PauseSheetProps): ReactNode {
  const today = useToday();
  const [startPause] = useStartPauseMutation();
  const [endPause] = useEndPauseMutation();

  async function endPauseAndClose(): Promise<void> {
    if (await isSaved(endPause())) onClose();
  }

  return (
    <FormSheet
      title={currentPause ? 'Your pause' : 'Take a pause'}
      submitLabel={currentPause ? 'Save pause' : 'Start pause'}
      initialValues={{
        startDate: today,
        endDate: currentPause?.endDate ?? addDaysToDate(today, DEFAULT_DAY_COUNT - 1),
      }}
      onSubmit={(pause) => isSaved(startPause(pause))}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <Text color="textMuted">
            Unwell or away? Reminders and repeating routines stop, and your streak waits for you.
          </Text>
          {!currentPause && (
            <ChoiceField
              label="First day"
              options={[today, addDaysToDate(today, -1)]}
              value={values.startDate}
              getOptionLabel={(date) => describeDay(date, today)}
              onChange={(date) => void setFieldValue('startDate', date)}
            />
          )}
          <DateField
            name="endDate"
            label="Last day"
            rangeStartDate={currentPause?.startDate ?? values.startDate}
          />
          {currentPause && <Button label="End pause now" variant="secondary" onPress={endPauseAndClose} />}
        </>
      )}
    </FormSheet>
  );
}
