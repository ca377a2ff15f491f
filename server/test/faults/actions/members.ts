import { randomUUID } from 'node:crypto';
import { buildSignUpInput, PASSWORD, photo } from '../../support/inputs.js';
import type { Context, Member } from '../context.js';
import { sendRequest } from '../requests.js';

/** The member has an empty wallet, a payout method and one uploaded photo, and gets no mail. */
export async function createMember(context: Context, country: Member['country']): Promise<Member> {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const { user, token } = await signUp(context, credentials, country);
  const member = { ...user, token };

  const form = new FormData();
  form.append('photos', new Blob([photo]), 'photo.jpg');
  const upload = await sendRequest(context, { route: 'POST /media', member, body: form });
  member.photoUrls = upload.body.urls;

  await sendRequest(context, { route: 'PUT /wallet/payout-method', member, body: credentials });
  await sendRequest(context, { route: 'PATCH /me', member, body: { isEmailEnabled: false } });
  context.membersById.set(member.id, member);
  return member;
}

async function signUp(context: Context, credentials: object, country: Member['country']) {
  const body = buildSignUpInput({ ...credentials, country });
  const response = await sendRequest(context, { route: 'POST /auth/signup', body });
  if (response.status === 200) {
    return response.body;
  }
  // An earlier attempt created the account and lost its response.
  return (await sendRequest(context, { route: 'POST /auth/login', body: credentials })).body;
}
