export interface Photo {
  uri: string;
  /** What goes into a `FormData`. */
  upload: Blob;
  /** Removes it from the device. */
  discard(): void;
}

export type Lens = 'front' | 'back';

export type Shot = Photo | 'denied' | 'cancelled' | 'tooLarge';
