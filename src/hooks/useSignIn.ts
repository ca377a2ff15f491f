import { useEnvironment } from '../contexts/EnvironmentContext';
import { useSignInMutation } from '../services/sessionApi';
import { sessionStarted } from '../store/sessionSlice';
import type { SignInInput } from '../types/api';
import { useAppDispatch } from './useAppStore';

/** Returns the function that starts a session, or throws the server's refusal. */
export function useSignIn(): (credentials: Omit<SignInInput, 'device'>) => Promise<void> {
  const dispatch = useAppDispatch();
  const { getDeviceDetails } = useEnvironment().deviceServices;
  const [signIn] = useSignInMutation();
  return async credentials => {
    const session = await signIn({ ...credentials, device: getDeviceDetails() }).unwrap();
    dispatch(sessionStarted(session));
  };
}
