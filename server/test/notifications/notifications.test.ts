import { describe, expect, it } from 'vitest';
import { insertNotifications } from '../support/notifications.js';
import { createUser, getJson } from '../support/users.js';

async function createNotifiedUser(notificationCount: number) {
  const user = await createUser();
  await insertNotifications(user, notificationCount);
  return user;
}

async function listFieldValues(user, fieldName: string) {
  const { items } = await getJson(user, '/notifications');
  return items.map(notification => notification[fieldName]);
}

describe('the list', () => {
  it('starts with the newest notification', async () => {
    const user = await createNotifiedUser(2);

    expect(await listFieldValues(user, 'body')).toEqual(['Notification 2', 'Notification 1']);
  });

  it('continues on page 2 after 20 notifications', async () => {
    const user = await createNotifiedUser(21);

    expect(await getJson(user, '/notifications?page=2')).toMatchObject({
      items: [{ body: 'Notification 1' }],
      nextPage: null,
    });
  });

  it("leaves out other members' notifications", async () => {
    await createNotifiedUser(1);

    expect(await listFieldValues(await createUser(), 'body')).toEqual([]);
  });
});

describe('marking one as read', () => {
  it('leaves the others unread', async () => {
    const user = await createNotifiedUser(2);
    const [newestId] = await listFieldValues(user, 'id');

    await user.client.post(`/notifications/${newestId}/read`).expect(204);

    expect(await listFieldValues(user, 'read')).toEqual([true, false]);
  });

  it("answers 404 for another member's notification", async () => {
    const [notificationId] = await listFieldValues(await createNotifiedUser(1), 'id');
    const otherUser = await createUser();

    await otherUser.client.post(`/notifications/${notificationId}/read`).expect(404);
  });
});

describe('marking all as read', () => {
  it('reaches beyond the first page', async () => {
    const user = await createNotifiedUser(21);

    await user.client.post('/notifications/read').expect(204);

    expect((await getJson(user, '/me/activity')).unreadNotificationCount).toBe(0);
  });

  it("leaves other members' notifications unread", async () => {
    const user = await createNotifiedUser(1);
    const otherUser = await createNotifiedUser(1);

    await user.client.post('/notifications/read').expect(204);

    expect(await listFieldValues(otherUser, 'read')).toEqual([false]);
  });
});
