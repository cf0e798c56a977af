import type { ReactNode } from 'react';

export function ProductCheckForm(_props: { initialPhotoUri?: string }): ReactNode {
  return null;
}
