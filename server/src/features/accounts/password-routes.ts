import { defineRoute } from '../../http/route.js';
import { changePassword } from './change-password.js';
import { requestPasswordReset, resetPassword, verifyResetCode } from './reset-password.js';
import {
  passwordChangeSchema,
  passwordResetSchema,
  resetCodeSchema,
  resetRequestSchema,
} from './schemas.js';

export const passwordRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/password-reset',
      operationId: 'requestPasswordReset',
      summary: 'Mail a reset code. The response is the same whether or not the account exists',
      access: 'public',
      body: resetRequestSchema,
      errorStatuses: [429],
    },
    (dependencies, { body, request }) => requestPasswordReset(dependencies, body.email, request.ip),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/password-reset/verify',
      operationId: 'verifyPasswordResetCode',
      summary: 'Check a reset code without using it. A wrong one counts toward the 5 attempts',
      access: 'public',
      body: resetCodeSchema,
    },
    (dependencies, { body }) => verifyResetCode(dependencies, body),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/password-reset/confirm',
      operationId: 'confirmPasswordReset',
      summary: 'Set a new password with a reset code, and revoke every session',
      access: 'public',
      body: passwordResetSchema,
    },
    (dependencies, { body, request }) => resetPassword(dependencies, body, request.ip),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/password',
      operationId: 'changePassword',
      summary: 'Change the password, and revoke the other sessions',
      access: 'member',
      body: passwordChangeSchema,
      errorStatuses: [403, 429],
    },
    (dependencies, { user, body }) => changePassword(dependencies, user, body),
  ),
];
