import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { getPoisonRegion } from '@/domain/safety/poisonLines';
import { useAppSelector } from '@/hooks/useStore';
import { CallButton } from './CallButton';
import { FirstAidSection } from './FirstAidSection';
import { PoisonServicesSection } from './PoisonServicesSection';
import { RegionPicker } from './RegionPicker';

/** Uses neither the network nor the database, so that it renders at once and cannot fail to load. */
export function PoisonHelpScreen(): ReactNode {
  const { locale } = useServices();
  const selectedRegionCode = useAppSelector((state) => state.settings.poisonHelpRegion);
  const region = getPoisonRegion(selectedRegionCode ?? locale.getRegionCode());

  return (
    <Screen header={<StackHeader title="Poison help" />}>
      <RegionPicker region={region} />
      {region.emergencyLine && (
        <CallButton
          tone="danger"
          title="Ambulance"
          phoneNumber={region.emergencyLine.phoneNumber}
          detail="If someone has collapsed, is having a seizure or is struggling to breathe"
        />
      )}
      <Banner
        tone="warning"
        icon="alert"
        title="Never make a person or pet vomit"
        message="Call now. Don’t wait for symptoms."
      />
      <PoisonServicesSection title="For a child or adult" {...region.human} />
      <PoisonServicesSection title="For a pet" {...region.animal} />
      <FirstAidSection />
    </Screen>
  );
}
