import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { describeFailure } from '@/domain/describeFailure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { finishDeletion } from '@/store/account/deleteAccount';
import { signOut } from '@/store/session/sessionLifecycle';
import { useRunDeletion } from './useRunDeletion';

const contentByStatus = {
  running: { illustration: 'bottle', title: 'Deleting your account', message: 'This only takes a moment.' },
  started: {
    illustration: 'spill',
    title: 'We couldn’t finish deleting',
    message: 'Your account, and some of your data on this phone, are still there. Try again to finish.',
  },
  dataErased: {
    illustration: 'spill',
    title: 'Your account isn’t deleted yet',
    message: 'Your data is gone from this phone, but we couldn’t finish on our server.',
  },
} as const;

const doneTile = <IconTile icon="check" tone="success" />;
const pendingTile = <IconTile icon="clock-outline" tone="warning" />;

/** Replaces the app from the moment that erasing starts until the server has deleted the account. */
export function DeletionProgressScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const runDeletion = useRunDeletion();
  const stage = useAppSelector((state) => state.session.current?.deletionStage ?? 'dataErased');
  const { isRunning, failure } = useAppSelector((state) => state.deletion);
  const content = contentByStatus[isRunning ? 'running' : stage];
  const isDataErased = stage === 'dataErased';
  useAnnouncement(content.title);

  const footer = (
    <ActionBar>
      <Button
        label={isRunning ? 'Deleting' : 'Try again'}
        isBusy={isRunning}
        onPress={() => runDeletion(finishDeletion())}
      />
      <Button label="Sign out" variant="text" isDisabled={isRunning} onPress={() => dispatch(signOut())} />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <EmptyState {...content} />
      <ListCard>
        <ListRow
          title="On this phone"
          caption={isDataErased ? 'Erased' : 'Not erased yet'}
          leading={isDataErased ? doneTile : pendingTile}
        />
        <ListRow
          title="On our server"
          caption={isDataErased && failure ? describeFailure(failure).title : 'Not deleted yet'}
          leading={pendingTile}
        />
      </ListCard>
    </Screen>
  );
}
