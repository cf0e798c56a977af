import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { getProductTitle } from '@/domain/safety/productCheck';
import type { ProductCheck } from '@/types/safety';
import { RatingSummary } from './RatingSummary';

interface ProductCheckRowProps {
  check: ProductCheck;
  caption?: string;
  control?: ReactNode;
}

/** Summarizes a product check, and opens its result. */
export function ProductCheckRow({ check, caption, control }: ProductCheckRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getProductTitle(check)}
      caption={caption}
      leading={<IconTile icon="spray-bottle" />}
      control={control}
      onPress={() => navigation.navigate('SafetyResult', { check })}
    >
      <RatingSummary petRating={check.petRating} childRating={check.childRating} />
    </ListRow>
  );
}
