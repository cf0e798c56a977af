import { useState, type ReactNode } from 'react';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import type { Backup } from '@/domain/backup/backupSchema';
import { useShowFailure } from '@/hooks/useShowFailure';
import { useAppDispatch } from '@/hooks/useStore';
import { useGetRecordSummaryQuery } from '@/store/backup/backupEndpoints';
import { pickBackup } from '@/store/backup/pickBackup';
import { shareBackup } from '@/store/backup/shareBackup';
import type { Result } from '@/types/result';
import { RecordSummaryCard } from './RecordSummaryCard';
import { RejectedFileSheet } from './RejectedFileSheet';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();
  const query = useGetRecordSummaryQuery();
  const [pickResult, setPickResult] = useState<Result<Backup> | null>(null);

  async function exportFile(): Promise<void> {
    const result = await dispatch(shareBackup());
    if (!result.ok) showFailure(result.failure);
  }

  async function chooseFile(): Promise<void> {
    const result = await dispatch(pickBackup());
    setPickResult(result.ok || result.failure.kind !== 'cancelled' ? result : null);
  }

  function closeSheet(): void {
    setPickResult(null);
  }

  const footer = (
    <ActionBar>
      <ButtonRow>
        <Button label="Restore" icon="backup-restore" variant="secondary" onPress={chooseFile} />
        <Button label="Back up" icon="export-variant" onPress={exportFile} />
      </ButtonRow>
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader title="Back up and restore" />} footer={footer}>
      <ScreenIntro
        icon="tray-arrow-down"
        tone="success"
        title="Keep a safe copy"
        message="Your records live only on this phone. Save them to a file that you can restore on another."
      />
      <SectionHeading title="On this phone" />
      {query.data ? <RecordSummaryCard summary={query.data} /> : <QueryPlaceholder query={query} />}

      <SectionHeading title="Good to know" />
      <ListCard>
        <ListRow
          title="Photos aren’t included"
          caption="Everything else is, including your plan, streak and settings."
          leading={<IconTile icon="image-off-outline" />}
        />
        <ListRow
          title="Keep the file private"
          caption="It has no password, so anyone who has it can read it."
          leading={<IconTile icon="lock-open-outline" tone="warning" />}
        />
      </ListCard>

      {pickResult?.ok === true && <RestoreSheet backup={pickResult.value} onClose={closeSheet} />}
      {pickResult?.ok === false && (
        <RejectedFileSheet failure={pickResult.failure} onChooseFile={chooseFile} onClose={closeSheet} />
      )}
    </Screen>
  );
}
