import type { ComponentType } from 'react';

export interface Scanner {
  askPermission(): Promise<boolean>;
  /** Calls `onScan` many times a second while a QR code is in view. */
  Viewfinder: ComponentType<{ onScan: (text: string) => void }>;
}
