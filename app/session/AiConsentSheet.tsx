import type { ReactNode } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useAppDispatch } from '@/hooks/useStore';
import { acceptPrompt, dismissPrompt } from '@/store/prompt';

export function AiConsentSheet(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <BottomSheet
      title="Before we use AI"
      onClose={() => dispatch(dismissPrompt())}
      footer={
        <>
          <Button label="Allow and continue" onPress={() => dispatch(acceptPrompt())} />
          <Button label="Not now" variant="text" onPress={() => dispatch(dismissPrompt())} />
        </>
      }
    >
      <ListCard>
        <ListRow
          title="What’s sent"
          caption="Only what you submit: a room photo with its name and your time, a label’s text, or your recipe choices."
          leading={<IconTile icon="tray-arrow-up" />}
        />
        <ListRow
          title="Who processes it"
          caption="Our server passes it to a third-party AI provider, without your e-mail or account details."
          leading={<IconTile icon="creation" tone="accent" />}
        />
        <ListRow
          title="What’s kept"
          caption="Photos and results stay on this phone. We store none of it. The provider may hold it briefly under its own terms."
          leading={<IconTile icon="shield-check-outline" tone="success" />}
        />
      </ListCard>
    </BottomSheet>
  );
}
