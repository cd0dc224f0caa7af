import type {ReactNode} from 'react';

export function RenderGuard({children}: {children: ReactNode}) {
  return children;
}
