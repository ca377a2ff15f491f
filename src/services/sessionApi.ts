import { userUpdated } from '../store/sessionSlice';
import type {
  PasswordChangeInput,
  PasswordResetInput,
  ResetCodeInput,
  ResetRequestInput,
  Session,
  SignInInput,
  SignUpInput,
  User,
  UserChanges,
} from '../types/api';
import { api } from './api';

/** The app signs out whether or not the server answers, so it waits only briefly. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, SignUpInput>({
      query: data => ({ method: 'post', url: '/auth/signup', data }),
    }),
    signIn: build.mutation<Session, SignInInput>({
      query: data => ({ method: 'post', url: '/auth/login', data }),
    }),
    signOut: build.mutation<void, void>({
      query: () => ({ method: 'post', url: '/auth/logout', timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
    getCurrentUser: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['User'],
    }),
    updateCurrentUser: build.mutation<User, UserChanges>({
      query: data => ({ method: 'patch', url: '/me', data }),
      invalidatesTags: ['User'],
      async onQueryStarted(_changes, { dispatch, queryFulfilled }) {
        // The caller of the mutation shows a failure.
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(userUpdated(response.data));
        }
      },
    }),
    changePassword: build.mutation<void, PasswordChangeInput>({
      query: data => ({ method: 'put', url: '/me/password', data }),
    }),
    requestPasswordReset: build.mutation<void, ResetRequestInput>({
      query: data => ({ method: 'post', url: '/auth/password-reset', data }),
    }),
    verifyPasswordResetCode: build.mutation<void, ResetCodeInput>({
      query: data => ({ method: 'post', url: '/auth/password-reset/verify', data }),
    }),
    confirmPasswordReset: build.mutation<void, PasswordResetInput>({
      query: data => ({ method: 'post', url: '/auth/password-reset/confirm', data }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useVerifyPasswordResetCodeMutation,
  useConfirmPasswordResetMutation,
} = sessionApi;
