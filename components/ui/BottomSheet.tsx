import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Overlay } from '@/context/OverlayContext';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Open while mounted. For text input, use `FormSheet`. */
export function BottomSheet(props: SheetPanelProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}
