import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';
import type { SafetyReport } from '@/types/safety';
import { UnknownIngredients } from './UnknownIngredients';
import { WarningRow } from './WarningRow';

function Section({ title, children }: { title: string; children: ReactElement[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}

function AdviceRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.advice}>
      <Icon name={icon} color="primary" />
      <Text>{text}</Text>
    </View>
  );
}

export function ReportSections({ report }: { report: SafetyReport }): ReactNode {
  // Both lists are sorted worst first. The reason for an Avoid rating must precede lesser warnings.
  const areFindingsFirst = report.findings[0]?.rating === 'avoid' && report.flagged[0]?.rating !== 'avoid';
  const findingsSection = (
    <Section title="What the label tells us">
      {report.findings.map((finding, index) => (
        <WarningRow key={index} {...finding} />
      ))}
    </Section>
  );

  return (
    <>
      {areFindingsFirst && findingsSection}
      <Section title="Flagged ingredients">
        {report.flagged.map(({ ingredient, reason, rating }, index) => (
          <WarningRow key={index} title={ingredient} reason={reason} rating={rating} />
        ))}
      </Section>
      {!areFindingsFirst && findingsSection}
      <UnknownIngredients names={report.unknownIngredients} />
      <Section title="What to look for">
        {report.lookFor.map((text, index) => (
          <AdviceRow key={index} icon="eye-outline" text={text} />
        ))}
      </Section>
      <Section title="Handling tips">
        {report.tips.map((text, index) => (
          <AdviceRow key={index} icon="lightbulb-on-outline" text={text} />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  advice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
