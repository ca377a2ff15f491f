import type {
  AddressInput,
  DisputeDecision,
  DisputeInput,
  DisputeReview,
  Order,
  OrderAddressInput,
  OrderCounts,
  QueryOf,
  RatingInput,
  ResponseOf,
  ShipmentInput,
  User,
} from '../types/api';
import { api, PAGING_OPTIONS } from './api';

type WithOrderId<Input> = Input & { orderId: string };

const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<ResponseOf<'listOrders'>, QueryOf<'listOrders'>, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ queryArg, pageParam }) => ({
        url: '/orders',
        params: { ...queryArg, page: pageParam },
        isPersisted: true,
      }),
      providesTags: ['Order'],
    }),
    getOrderCounts: build.query<OrderCounts, void>({
      query: () => ({ url: '/me/order-counts' }),
      providesTags: ['Order'],
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({ url: `/orders/${orderId}`, isPersisted: true }),
      providesTags: ['Order'],
    }),
    setSavedAddress: build.mutation<User, AddressInput>({
      query: data => ({ method: 'put', url: '/me/address', data }),
      invalidatesTags: ['User'],
    }),
    setOrderAddress: build.mutation<Order, WithOrderId<OrderAddressInput>>({
      query: ({ orderId, ...data }) => ({ method: 'put', url: `/orders/${orderId}/address`, data }),
      invalidatesTags: ['Order'],
    }),
    shipOrder: build.mutation<Order, WithOrderId<ShipmentInput>>({
      query: ({ orderId, ...data }) => ({ method: 'post', url: `/orders/${orderId}/ship`, data }),
      invalidatesTags: ['Order'],
    }),
    deliverOrder: build.mutation<Order, string>({
      query: orderId => ({ method: 'post', url: `/orders/${orderId}/deliver` }),
      invalidatesTags: ['Order'],
    }),
    rateSeller: build.mutation<Order, WithOrderId<RatingInput>>({
      query: ({ orderId, ...data }) => ({ method: 'post', url: `/orders/${orderId}/rating`, data }),
      invalidatesTags: ['Order', 'Listing'],
    }),
    openDispute: build.mutation<Order, WithOrderId<DisputeInput>>({
      query: ({ orderId, ...data }) => ({
        method: 'post',
        url: `/orders/${orderId}/dispute`,
        data,
      }),
      invalidatesTags: ['Order'],
    }),
    listDisputedOrders: build.infiniteQuery<ResponseOf<'listDisputedOrders'>, void, number>({
      infiniteQueryOptions: PAGING_OPTIONS,
      query: ({ pageParam }) => ({ url: '/staff/disputes', params: { page: pageParam } }),
      providesTags: ['Order'],
    }),
    getDisputeReview: build.query<DisputeReview, string>({
      query: orderId => ({ url: `/staff/disputes/${orderId}` }),
      providesTags: ['Order'],
    }),
    decideDispute: build.mutation<
      Order,
      WithOrderId<DisputeDecision> & { action: 'dismiss' | 'refund' }
    >({
      query: ({ orderId, action, ...data }) => ({
        method: 'post',
        url: `/staff/disputes/${orderId}/${action}`,
        data,
      }),
      invalidatesTags: ['Order', 'Review'],
    }),
  }),
});

export const {
  useListOrdersInfiniteQuery,
  useGetOrderCountsQuery,
  useGetOrderQuery,
  useSetSavedAddressMutation,
  useSetOrderAddressMutation,
  useShipOrderMutation,
  useDeliverOrderMutation,
  useRateSellerMutation,
  useOpenDisputeMutation,
  useListDisputedOrdersInfiniteQuery,
  useGetDisputeReviewQuery,
  useDecideDisputeMutation,
} = ordersApi;
