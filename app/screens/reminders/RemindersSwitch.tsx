import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/theme/colors';

const TITLE = 'Routine reminders';
const CAPTION = 'Around the time you set, unless you’ve already finished';

interface RemindersSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one touch target and one screen-reader element, because the native switch alone is too small. */
export function RemindersSwitch({ value, onChange }: RemindersSwitchProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View aria-hidden>
        <ListRow
          title={TITLE}
          caption={CAPTION}
          leading={<IconTile icon="bell-outline" tone="warning" />}
          control={
            <Switch
              value={value}
              onValueChange={onChange}
              thumbColor={colors.onHeader}
              trackColor={{ false: colors.controlBorder, true: colors.progress }}
            />
          }
        />
      </View>
      <Touchable
        role="switch"
        aria-label={TITLE}
        aria-checked={value}
        accessibilityHint={CAPTION}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
