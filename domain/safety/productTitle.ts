import type { ProductCheck } from '@/types/safety';

export function getProductTitle({ productName }: Partial<Pick<ProductCheck, 'productName'>>): string {
  return productName ?? 'Unnamed product';
}
