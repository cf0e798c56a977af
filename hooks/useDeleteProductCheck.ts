import { useShowToast } from '@/context/ToastContext';
import { isSaved } from '@/store/isSaved';
import {
  useDeleteProductCheckMutation,
  useSaveProductCheckMutation,
} from '@/store/productChecks/productCheckEndpoints';
import type { ProductCheck } from '@/types/safety';

/** Returns a function that deletes a saved check with Undo, and resolves to whether it was deleted. */
export function useDeleteProductCheck(): (check: ProductCheck) => Promise<boolean> {
  const showToast = useShowToast();
  const [deleteProductCheck] = useDeleteProductCheckMutation();
  const [saveProductCheck] = useSaveProductCheckMutation();

  return async (check) => {
    if (!(await isSaved(deleteProductCheck(check.id)))) return false;
    showToast({
      message: 'Deleted from history',
      action: { label: 'Undo', onPress: () => void saveProductCheck(check) },
    });
    return true;
  };
}
