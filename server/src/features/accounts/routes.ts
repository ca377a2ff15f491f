import { defineRoute } from '../../http/route.js';
import { addressInputSchema } from './address-schema.js';
import { getUser } from './get-user.js';
import { passwordRoutes } from './password-routes.js';
import {
  sessionSchema,
  signInSchema,
  signUpSchema,
  supportDetailsSchema,
  userChangesSchema,
  userSchema,
} from './schemas.js';
import { deleteSession } from './sessions.js';
import { setSavedAddress } from './set-saved-address.js';
import { signIn } from './sign-in.js';
import { signUp } from './sign-up.js';
import { updateUser } from './update-user.js';

export const accountRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/auth/signup',
      operationId: 'signUp',
      summary: 'Create an account and a session',
      access: 'public',
      body: signUpSchema,
      response: sessionSchema,
      errorStatuses: [403, 409, 429],
    },
    (dependencies, { body, request }) => signUp(dependencies, body, request.ip),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/login',
      operationId: 'signIn',
      summary: 'Create a session',
      access: 'public',
      body: signInSchema,
      response: sessionSchema,
      errorStatuses: [401, 429],
    },
    (dependencies, { body, request }) => signIn(dependencies, body, request.ip),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/auth/logout',
      operationId: 'signOut',
      summary: 'Revoke this session',
      access: 'member',
    },
    ({ db }, { user }) => deleteSession(db, user.tokenHash),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me',
      operationId: 'getCurrentUser',
      summary: 'Get the signed-in member',
      access: 'member',
      response: userSchema,
    },
    ({ db }, { user }) => getUser(db, user.id),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/me',
      operationId: 'updateCurrentUser',
      summary: 'Change the handle or the email preference',
      access: 'member',
      body: userChangesSchema,
      response: userSchema,
      errorStatuses: [409],
    },
    ({ db }, { user, body }) => updateUser(db, user.id, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/me/address',
      operationId: 'setSavedAddress',
      summary: 'Save the shipping address that is copied onto new orders',
      access: 'member',
      body: addressInputSchema,
      response: userSchema,
    },
    (dependencies, { user, body }) => setSavedAddress(dependencies, user.id, body),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/support',
      operationId: 'getSupportDetails',
      summary: 'Get the support address',
      access: 'public',
      response: supportDetailsSchema,
    },
    ({ config }) => ({ email: config.SUPPORT_EMAIL }),
  ),
  ...passwordRoutes,
];
