import { getControl, getField } from '../support/app';
import type { ScreenDefinition } from '../support/screenStates';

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
];
