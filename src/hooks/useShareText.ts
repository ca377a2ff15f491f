import { Share } from 'react-native';
import { useSnackbar } from '../contexts/SnackbarContext';

/** Returns the function that opens the system's share sheet. */
export function useShareText(): (message: string) => void {
  const showSnackbar = useSnackbar();
  return message => {
    Share.share({ message }).catch(() =>
      showSnackbar("Sharing isn't available on this device.", 'error'),
    );
  };
}
