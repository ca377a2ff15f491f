import { expect } from 'vitest';
import { buildSignUpInput, PASSWORD } from './inputs.js';
import { createClient, mailer } from './test-server.js';

export function signIn(email: string, password = PASSWORD, device = undefined) {
  return createClient().post('/auth/login').send({ email, password, device });
}

export async function failSignIns(email: string, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await signIn(email, 'wrong-password').expect(401);
  }
}

export function requestPasswordReset(email: string) {
  return createClient().post('/auth/password-reset').send({ email });
}

/** Requests a reset and returns the code from the mail. */
export async function receiveResetCode(user) {
  const messageIndex = mailer.sentMessages.length;
  await requestPasswordReset(user.email).expect(204);
  await expect.poll(() => mailer.sentMessages[messageIndex]).toBeDefined();
  return /\d{6}/.exec(mailer.sentMessages[messageIndex].text)[0];
}

export function startSelfExclusion(user, durationDays: number) {
  return user.client.post('/me/self-exclusion').send({ durationDays });
}

export function deleteAccount(user) {
  return user.client.delete('/me');
}

export function signUp(overrides = {}) {
  return createClient().post('/auth/signup').send(buildSignUpInput(overrides));
}
