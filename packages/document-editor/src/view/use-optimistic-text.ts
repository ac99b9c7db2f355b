import { useState } from 'react';

/**
 * The host echoes each change asynchronously, and an input that waited for it would lose its caret position. This
 * returns the typed text until `hostText` has caught up.
 */
export function useOptimisticText(hostText: string): [string, (text: string) => void] {
  const [typedText, setTypedText] = useState<string | null>(null);
  if (typedText === hostText) setTypedText(null);
  return [typedText ?? hostText, setTypedText];
}
