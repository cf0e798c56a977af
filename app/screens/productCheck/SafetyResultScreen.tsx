import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShowToast } from '@/context/ToastContext';
import { useDeleteProductCheck } from '@/hooks/useDeleteProductCheck';
import { isSaved } from '@/store/isSaved';
import {
  useIsProductCheckSavedQuery,
  useSaveProductCheckMutation,
} from '@/store/productChecks/productCheckEndpoints';
import type { StackScreenProps } from '@/types/navigation';
import { HouseholdNotes } from './HouseholdNotes';
import { LabelTextRow } from './LabelTextRow';
import { ProductConflicts } from './ProductConflicts';
import { RatingCards } from './RatingCards';
import { ReportSections } from './ReportSections';
import { SafetyDisclaimer } from './SafetyDisclaimer';

export function SafetyResultScreen({ navigation, route }: StackScreenProps<'SafetyResult'>): ReactNode {
  const { check } = route.params;
  const showToast = useShowToast();
  const { currentData: isInHistory, isLoading } = useIsProductCheckSavedQuery(check.id);
  const [saveProductCheck] = useSaveProductCheckMutation();
  const deleteProductCheck = useDeleteProductCheck();

  async function saveToHistory(): Promise<void> {
    if (await isSaved(saveProductCheck(check))) showToast({ message: 'Saved to history' });
  }

  async function deleteAndGoBack(): Promise<void> {
    if ((await deleteProductCheck(check)) && navigation.isFocused()) navigation.goBack();
  }

  const deleteButton = isInHistory && (
    <IconButton
      icon="trash-can-outline"
      label="Delete from history"
      color="danger"
      onPress={() => void deleteAndGoBack()}
    />
  );
  const footer = (
    <ActionBar>
      <SafetyDisclaimer>
        {!isInHistory && !isLoading && <Button label="Save to history" onPress={saveToHistory} />}
      </SafetyDisclaimer>
    </ActionBar>
  );

  return (
    <Screen
      header={<StackHeader title={check.productName ?? 'Safety result'} actions={deleteButton} />}
      footer={footer}
    >
      <RatingCards petRating={check.petRating} childRating={check.childRating} />
      <HouseholdNotes check={check} />
      <ProductConflicts check={check} />
      <ReportSections report={check} />
      <ListCard>
        <LabelTextRow labelText={check.labelText} />
      </ListCard>
    </Screen>
  );
}
