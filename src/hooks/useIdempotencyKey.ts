import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

interface IdempotencyKeySource {
  /** Returns the same key for as long as `requestParameters` stay the same. */
  getKey: (requestParameters: unknown) => string;
  /** Call it once the outcome is known, so that an identical request counts as a new one. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeySource {
  const keysByRequestRef = useRef(new Map<string, string>());
  return {
    getKey(requestParameters) {
      const request = JSON.stringify(requestParameters);
      const key = keysByRequestRef.current.get(request) ?? nanoid();
      keysByRequestRef.current.set(request, key);
      return key;
    },
    resetKey: () => keysByRequestRef.current.clear(),
  };
}
