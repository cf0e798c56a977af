import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { AI_SCENARIOS } from '@/server/dev/fakeModel/scenarios';
import { testLogin } from '@/server/dev/testLogin';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { DevServices } from '@/dev/createDevServices';
import { DATABASE_MODES, PERMISSION_MODES, SAMPLE_LABELS } from '@/dev/devControls';
import { ControlChoice } from './ControlChoice';
import { RecordedList } from './RecordedList';
import { SampleDataButton } from './SampleDataButton';

export interface DevMenuProps {
  services: DevServices;
  onClose: () => void;
}

export function DevMenu({ services, onClose }: DevMenuProps): ReactNode {
  const styles = useStyles();
  const { controls } = services;
  const [modelStatus, setModelStatus] = useState('Checking the dev server…');

  useEffect(() => {
    services.isModelFake().then(
      (isFake) => setModelStatus(isFake ? 'AI answers are canned' : 'AI answers come from a real model'),
      () => setModelStatus('The dev server is unreachable'),
    );
  }, [services]);

  return (
    <ScrollView style={styles.menu} contentContainerStyle={styles.content}>
      <Text role="heading" variant="title">
        Dev menu
      </Text>
      <Button label="Close dev menu" variant="secondary" onPress={onClose} />
      <Banner
        tone="accent"
        icon="information-outline"
        title={modelStatus}
        message={`Test login: ${testLogin.email} / ${testLogin.password}`}
      />
      <SampleDataButton services={services} />
      <ControlChoice title="AI scenario" controls={controls} name="aiScenario" options={AI_SCENARIOS} />
      <ControlChoice title="Camera" controls={controls} name="camera" options={PERMISSION_MODES} />
      <ControlChoice
        title="Notifications"
        controls={controls}
        name="notifications"
        options={PERMISSION_MODES}
      />
      <ControlChoice title="Label text" controls={controls} name="label" options={SAMPLE_LABELS} />
      <ControlChoice title="Database" controls={controls} name="database" options={DATABASE_MODES} />
      <RecordedList title="Reminders" entries={controls.scheduledReminders} />
      <RecordedList title="Shared text" entries={controls.sharedTexts} />
      <RecordedList title="System calls" entries={controls.systemCalls} />
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: { backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: 64,
  },
}));
