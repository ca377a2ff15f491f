import type { ResponseOf } from '../types/api';
import { api, PAGING_OPTIONS } from './api';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<ResponseOf<'listNotifications'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({
        url: '/notifications',
        params: { page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Notification'],
    }),
    markNotificationRead: build.mutation<void, string>({
      query: notificationId => ({ method: 'post', url: `/notifications/${notificationId}/read` }),
      invalidatesTags: ['Notification'],
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ method: 'post', url: '/notifications/read' }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
