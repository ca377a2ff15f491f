import { useKeyboardTop } from './useKeyboardTop';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardTop() !== null;
}
