import type { ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { AiConsentSheet } from './AiConsentSheet';
import { SignInSheet } from './SignInSheet';

/** Renders the sheet for the prompt that a thunk is waiting on. */
export function ActivePrompt(): ReactNode {
  const activeKind = useAppSelector((state) => state.prompt.activeKind);
  switch (activeKind) {
    case 'aiConsent':
      return <AiConsentSheet />;
    case 'signIn':
      return <SignInSheet />;
    case null:
      return null;
  }
}
