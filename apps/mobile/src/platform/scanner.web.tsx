import type { Scanner } from './scanner.types';

// expo-camera's web scanner loads its code from another host. A browser pastes the link instead.
export const scanner: Scanner | null = null;
