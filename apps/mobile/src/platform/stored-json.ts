/** Reads stored JSON, or gives null if it is damaged or is not what `isExpected` looks for. */
export function parseStored<T>(text: string, isExpected: (value: Partial<T>) => boolean): T | null {
  try {
    const value = JSON.parse(text) as T;
    return isExpected(value) ? value : null;
  } catch {
    return null;
  }
}
