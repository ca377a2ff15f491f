import { getJson } from './users.js';

export function suspendMember(reviewer, member, reason = 'Counterfeit items') {
  return reviewer.client.post(`/staff/members/${member.id}/suspend`).send({ reason });
}

export function reinstateMember(reviewer, member, reason = 'Items were genuine') {
  return reviewer.client.post(`/staff/members/${member.id}/reinstate`).send({ reason });
}

/** Returns the first page of the audit log, newest first. */
export async function listStaffActions(reviewer) {
  return (await getJson(reviewer, '/staff/actions')).items;
}
