import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { AiConsentCard } from './AiConsentCard';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <ScreenIntro
        icon="shield-lock-outline"
        tone="accent"
        title="Your home is your business"
        message="Roomglint has no ads, and we never sell your data."
      />
      <AiConsentCard />

      <SectionHeading title="Where your data goes" />
      <ListCard>
        <ListRow
          title="This phone"
          caption="Your photos, checklists, routines, points, product checks and recipes are kept here, not with us."
          leading={<IconTile icon="cellphone" tone="success" />}
        />
        <ListRow
          title="Our server"
          caption="It keeps your e-mail, what’s needed to sign you in and short-lived request counts. It stores no photos or results."
          leading={<IconTile icon="server-outline" />}
        />
        <ListRow
          title="Google’s ML Kit"
          caption="It reads labels on this phone. It sends Google device and performance metrics, but not your photo or its text."
          leading={<IconTile icon="text-recognition" tone="warning" />}
        />
        {Platform.OS === 'ios' && (
          <ListRow
            title="Your iCloud backup"
            caption="If you back up this iPhone, that backup includes Roomglint’s records and photos."
            leading={<IconTile icon="cloud-outline" tone="accent" />}
          />
        )}
      </ListCard>
    </Screen>
  );
}
