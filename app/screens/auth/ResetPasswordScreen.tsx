import type { ReactNode } from 'react';

export function ResetPasswordScreen(): ReactNode {
  return null;
}
