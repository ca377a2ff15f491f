import { selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from './useAppStore';

/** True without a connection, and after a read that got no response. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
