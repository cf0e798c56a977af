import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { PoisonServices } from '@/domain/safety/poisonLines';
import { CallButton } from './CallButton';

export function PoisonServicesSection({
  title,
  lines,
  advice,
}: PoisonServices & { title: string }): ReactNode {
  return (
    <>
      <SectionHeading title={title} />
      {lines.map(({ name, phoneNumber, detail }) => (
        <CallButton key={phoneNumber} tone="primary" title={name} phoneNumber={phoneNumber} detail={detail} />
      ))}
      {advice && lines.length === 0 ? (
        <Card>
          <Text variant="rowTitle">{advice}</Text>
        </Card>
      ) : null}
      {advice && lines.length > 0 ? <Text variant="caption">{advice}</Text> : null}
    </>
  );
}
