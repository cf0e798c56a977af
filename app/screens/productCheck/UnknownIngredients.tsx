import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/domain/text';

export function UnknownIngredients({ names }: { names: string[] }): ReactNode {
  if (names.length === 0) return null;
  return (
    <>
      <SectionHeading title="Unrecognised ingredients" />
      <Card>
        <Text variant="rowTitle">{joinCaption(...names)}</Text>
        <Text variant="caption" color="textMuted">
          These aren’t in our table. If a word was misread, correct it and check again.
        </Text>
      </Card>
    </>
  );
}
