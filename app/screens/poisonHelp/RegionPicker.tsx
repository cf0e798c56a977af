import { useState, type ReactNode } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useServices } from '@/context/ServicesContext';
import { POISON_REGIONS, type PoisonRegion } from '@/domain/safety/poisonLines';
import { useAppDispatch } from '@/hooks/useStore';
import { updateSettings } from '@/store/settings';

/** Names the region whose numbers are shown, and lets the user choose another. */
export function RegionPicker({ region }: { region: PoisonRegion }): ReactNode {
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRegion(code: string): void {
    // Selecting the device's region removes the override, so that the screen follows the device again.
    const poisonHelpRegion = code === locale.getRegionCode() ? null : code;
    void dispatch(updateSettings({ poisonHelpRegion }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={`${region.name} · Change`}
        accessibilityLabel={`${region.name}. Change country`}
        icon="map-marker-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Where are you?" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup label="Country">
            {POISON_REGIONS.map(({ code, name }) => (
              <Chip
                key={code}
                role="radio"
                label={name}
                isSelected={code === region.code}
                onPress={() => selectRegion(code)}
              />
            ))}
          </ChipGroup>
        </BottomSheet>
      )}
    </>
  );
}
