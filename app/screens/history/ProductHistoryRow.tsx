import type { ReactNode } from 'react';
import { ProductCheckRow } from '@/components/safety/ProductCheckRow';
import { getProductTitle } from '@/domain/safety/productCheck';
import { useDeleteProductCheck } from '@/hooks/useDeleteProductCheck';
import type { ProductCheck } from '@/types/safety';
import { DeleteButton } from './DeleteButton';

interface ProductHistoryRowProps {
  check: ProductCheck;
  dateCaption?: string;
  isEditing: boolean;
}

export function ProductHistoryRow({ check, dateCaption, isEditing }: ProductHistoryRowProps): ReactNode {
  const deleteProductCheck = useDeleteProductCheck();
  const deleteButton = (
    <DeleteButton itemName={getProductTitle(check)} onPress={() => void deleteProductCheck(check)} />
  );
  return <ProductCheckRow check={check} caption={dateCaption} control={isEditing && deleteButton} />;
}
