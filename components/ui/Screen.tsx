import type { ReactNode } from 'react';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

interface ScreenProps extends ScreenFrameProps {
  /** A `Hero`, which scrolls with the content. */
  hero?: ReactNode;
}

/** A screen whose content scrolls and stays clear of the keyboard. */
export function Screen({ hero, children, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame variant={hero ? 'hero' : 'plain'} {...frameProps}>
      <ScrollContent hero={hero} isAboveFooter={!!frameProps.footer}>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}
