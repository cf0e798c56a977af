import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function RecordedList({ title, entries }: { title: string; entries: string[] }): ReactNode {
  return (
    <>
      <SectionHeading title={title} caption="Recorded in the browser preview" />
      <View role="group" aria-label={title}>
        <Card>
          <Text selectable>{entries.join('\n\n') || 'None'}</Text>
        </Card>
      </View>
    </>
  );
}
