import { getControl, getField } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';
import { fillSignUpForm } from '../support/signUp';

const RESET_CODE_MESSAGE = 'That code is not correct or has expired. Check it, or send a new one.';

export const screens: ScreenDefinition[] = [
  {
    name: 'sign-in',
    route: 'SignIn',
    user: null,
    states: {
      'wrong-password': {
        responses: {
          'POST /auth/login': {
            httpStatus: 401,
            code: 'invalid_credentials',
            message: 'The email or password is not correct.',
          },
        },
        async prepare(page) {
          await getField(page, 'Email').fill('sam@example.com');
          await getField(page, 'Password').fill('wrong-password');
          await getControl(page, 'Sign in').click();
        },
      },
    },
  },
  {
    name: 'sign-up',
    route: 'SignUp',
    user: null,
    prepare: page => fillSignUpForm(page),
    states: {
      empty: { prepare: undefined },
      'field-errors': { prepare: page => getControl(page, 'Create account').click() },
      'not-eligible': {
        responses: {
          'POST /auth/signup': {
            httpStatus: 403,
            code: 'not_eligible',
            message: 'Must be 18+ and live in Canada or the US.',
          },
        },
        async prepare(page) {
          await fillSignUpForm(page, { country: 'Other' });
          await getControl(page, 'Create account').click();
        },
      },
    },
  },
  { name: 'forgot-password', route: 'ForgotPassword', user: null, params: { email: '' } },
  {
    name: 'reset-code',
    route: 'ResetCode',
    user: null,
    params: { email: 'sam@example.com' },
    prepare: page => getField(page, '6-digit code').fill('481'),
    states: {
      'wrong-code': {
        responses: {
          'POST /auth/password-reset/verify': {
            httpStatus: 400,
            code: 'invalid_reset_code',
            message: RESET_CODE_MESSAGE,
            fieldErrors: { code: RESET_CODE_MESSAGE },
          },
        },
        prepare: page => getField(page, '6-digit code').fill('481 902'),
      },
    },
  },
  {
    name: 'new-password',
    route: 'NewPassword',
    user: null,
    params: { email: 'sam@example.com', code: '481902' },
  },
];
