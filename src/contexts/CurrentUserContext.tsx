import { createContext, useContext, useEffect, type JSX, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useGetCurrentUserQuery } from '../services/sessionApi';
import { selectUser, userUpdated } from '../store/sessionSlice';
import type { User } from '../types/api';

// A context changes for the navigator and its screens in one render, so on sign-out no members'
// screen renders without a user.
export const CurrentUserContext = createContext<User | null>(null);

/** Provides the stored user, and keeps it up to date from the server. */
export const CurrentUserProvider = ({ children }: { children: ReactNode }): JSX.Element => {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { currentData: fetchedUser } = useGetCurrentUserQuery(undefined, { skip: !user });

  useEffect(() => {
    if (fetchedUser) {
      dispatch(userUpdated(fetchedUser));
    }
  }, [dispatch, fetchedUser]);

  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
};

export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) {
    throw new Error('useCurrentUser was called without a session');
  }
  return user;
}
