import type { ReactNode } from 'react';
import { AdviceRow } from '@/components/ui/AdviceRow';
import { ListSection } from '@/components/ui/ListSection';
import type { SafetyReport } from '@/types/safety';
import { UnknownIngredients } from './UnknownIngredients';
import { WarningRow } from './WarningRow';

export function ReportSections({ report }: { report: SafetyReport }): ReactNode {
  // Both lists are sorted worst first. The reason for an Avoid rating must precede lesser warnings.
  const areFindingsFirst = report.findings[0]?.rating === 'avoid' && report.flagged[0]?.rating !== 'avoid';
  const findingsSection = (
    <ListSection title="What the label tells us">
      {report.findings.map((finding, index) => (
        <WarningRow key={index} {...finding} />
      ))}
    </ListSection>
  );

  return (
    <>
      {areFindingsFirst && findingsSection}
      <ListSection title="Flagged ingredients">
        {report.flagged.map(({ ingredient, reason, rating }, index) => (
          <WarningRow key={index} title={ingredient} reason={reason} rating={rating} />
        ))}
      </ListSection>
      {!areFindingsFirst && findingsSection}
      <UnknownIngredients names={report.unknownIngredients} />
      <ListSection title="What to look for">
        {report.lookFor.map((text, index) => (
          <AdviceRow key={index} icon="eye-outline" text={text} />
        ))}
      </ListSection>
      <ListSection title="Handling tips">
        {report.tips.map((text, index) => (
          <AdviceRow key={index} icon="lightbulb-on-outline" text={text} />
        ))}
      </ListSection>
    </>
  );
}
