import type { Session, SignInInput, SignUpInput, User } from '../types/api';
import { api } from './api';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, SignUpInput>({
      query: data => ({ method: 'post', url: '/auth/signup', data }),
    }),
    signIn: build.mutation<Session, SignInInput>({
      query: data => ({ method: 'post', url: '/auth/login', data }),
    }),
    signOut: build.mutation<void, void>({
      query: () => ({ method: 'post', url: '/auth/logout' }),
    }),
    getCurrentUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
    }),
  }),
});

export const { useSignUpMutation, useSignInMutation, useSignOutMutation, useGetCurrentUserQuery } =
  sessionApi;
