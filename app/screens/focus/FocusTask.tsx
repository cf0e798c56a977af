import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { formatCountdown } from '@/domain/checklists/focusTimer';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/layout';
import type { Task } from '@/types/checklist';
import { useCountdown } from './useCountdown';

const MIN_TALL_WINDOW_HEIGHT = 700;

interface FocusTaskProps {
  task: Task;
  nextTask: Task | undefined;
  onDone: () => void;
  onPostpone: () => void;
}

export function FocusTask({ task, nextTask, onDone, onPostpone }: FocusTaskProps): ReactNode {
  const isWindowTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const { remainingSeconds, isPaused, togglePause } = useCountdown(task.estMinutes);
  useAnnouncement(task.title);

  const countdown = formatCountdown(remainingSeconds);
  const runningCaption = remainingSeconds < 0 ? 'No rush' : `of ${task.estMinutes} min`;
  const caption = isPaused ? 'Paused' : runningCaption;

  return (
    <>
      <ScrollContent isAboveFooter>
        <View style={styles.content}>
          <ProgressRing
            fraction={Math.max(0, remainingSeconds) / (task.estMinutes * 60)}
            label={`${countdown}, ${caption}`}
            size={isWindowTall ? 240 : 150}
            strokeWidth={isWindowTall ? 14 : 10}
            trackColor="headerSurface"
          >
            <Text
              variant={isWindowTall ? 'display' : 'title'}
              color="onHeader"
              maxFontSizeMultiplier={1}
              style={styles.digits}
            >
              {countdown}
            </Text>
            <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={1.5}>
              {caption}
            </Text>
          </ProgressRing>
          <View style={styles.description}>
            <Text role="heading" variant={isWindowTall ? 'title' : 'subtitle'} color="onHeader" isCentered>
              {task.title}
            </Text>
            <Text color="onHeaderMuted" isCentered>
              {task.detail}
            </Text>
          </View>
        </View>
      </ScrollContent>
      <ActionBar isOnNavy>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1} isCentered>
          {nextTask ? `Next: ${nextTask.title}` : 'This is the last one'}
        </Text>
        <Button label="Done" icon="check-bold" variant="success" onPress={onDone} />
        <ButtonRow>
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? 'play' : 'pause'}
            variant="secondaryOnNavy"
            onPress={togglePause}
          />
          <Button
            label="Later"
            icon="skip-next"
            variant="secondaryOnNavy"
            isDisabled={!nextTask}
            onPress={onPostpone}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.md },
  digits: { fontVariant: ['tabular-nums'] },
  description: { minHeight: 90, alignSelf: 'stretch', gap: spacing.sm },
});
