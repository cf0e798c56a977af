import type { ReactNode } from 'react';
import { Overlay } from '@/context/OverlayContext';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Open while mounted. For text input, use `FormSheet`. */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
