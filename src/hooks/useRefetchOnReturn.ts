import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Refetches when the member navigates back to a screen that stayed mounted. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const wasFocusedRef = useRef(true);

  useEffect(() => {
    if (isFocused && !wasFocusedRef.current) {
      refetch();
    }
    wasFocusedRef.current = isFocused;
  }, [isFocused, refetch]);
}
