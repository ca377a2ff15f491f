import { receiveResetCode } from '../support/accounts.js';
import {
  buildAddress,
  buildListingInput,
  buildSignUpInput,
  PASSWORD,
  photo,
} from '../support/inputs.js';
import {
  createDraftListing,
  createDrawnListing,
  createFailingDraw,
  createLiveListing,
  createPendingListing,
  uploadPhoto,
} from '../support/listings.js';
import {
  createAddressedOrder,
  createDeliveredOrder,
  createDisputedOrder,
  createOrder,
  createShippedOrder,
} from '../support/orders.js';
import { createPaidSeller } from '../support/payments.js';
import { createReviewer, createUser } from '../support/users.js';
import {
  createFirstPayout,
  createListingWithHold,
  createNotification,
  createTopupWithBuyer,
  createSignedWebhook,
  createSuspendedMember,
} from './request-resources.js';

const REASON = { reason: 'Checked by staff.' };

const defineMemberRequest = body => async () => ({ user: await createUser(), body });

/** Addresses a new resource as its `buyer` or `seller`, or as a reviewer when `role` is omitted. */
const defineResourceRequest =
  (createResource, { role, body } = {}) =>
  async () => {
    const resource = await createResource();
    const user = role ? resource[role] : await createReviewer();
    return { user, path: { id: resource.id, number: 1 }, body };
  };

async function createResetCodeRequest() {
  const user = await createUser();
  return {
    body: { email: user.email, code: await receiveResetCode(user), password: 'new-password' },
  };
}

async function createDecisionRequest() {
  const { id, revision } = await createPendingListing();
  return { user: await createReviewer(), path: { id }, body: { revision, ...REASON } };
}

/** For each operation with a required input, a function that prepares a request that succeeds. */
export const VALID_REQUEST_FACTORIES = {
  signUp: async () => ({ body: buildSignUpInput() }),
  signIn: async () => ({ body: { email: (await createUser()).email, password: PASSWORD } }),
  requestPasswordReset: async () => ({ body: { email: (await createUser()).email } }),
  verifyPasswordResetCode: createResetCodeRequest,
  confirmPasswordReset: createResetCodeRequest,
  updateCurrentUser: defineMemberRequest({ isEmailEnabled: false }),
  changePassword: defineMemberRequest({ password: PASSWORD, newPassword: 'new-password' }),
  setSavedAddress: defineMemberRequest(buildAddress()),
  setTopupLimit: defineMemberRequest({ limitCents: 10_000 }),
  startSelfExclusion: defineMemberRequest({ durationDays: 7 }),

  uploadPhotos: async () => ({ user: await createUser(), photo }),
  estimateEarnings: async () => ({
    user: await createUser(),
    query: { totalPriceCents: 5_000, spotCount: 10 },
  }),
  async createDraft() {
    const user = await createUser();
    return {
      user,
      body: buildListingInput({ category: 'tickets', photoUrls: [await uploadPhoto(user)] }),
    };
  },
  updateDraft: defineResourceRequest(createDraftListing, {
    role: 'seller',
    body: { category: 'tickets' },
  }),
  deleteDraft: defineResourceRequest(createDraftListing, { role: 'seller' }),
  submitListing: defineResourceRequest(createDraftListing, { role: 'seller' }),
  withdrawListing: defineResourceRequest(createPendingListing, { role: 'seller' }),
  cancelListing: defineResourceRequest(createLiveListing, { body: REASON }),
  getListingReview: defineResourceRequest(createPendingListing),
  approveListing: createDecisionRequest,
  rejectListing: createDecisionRequest,
  setListingFeatured: defineResourceRequest(createLiveListing, { body: { featured: true } }),

  browseListings: defineResourceRequest(createLiveListing),
  getListing: defineResourceRequest(createLiveListing),
  getWatchStatus: defineResourceRequest(createLiveListing),
  watchListing: defineResourceRequest(createLiveListing),
  unwatchListing: defineResourceRequest(createLiveListing),
  getSellerProfile: defineResourceRequest(createPaidSeller),
  listSellerListings: defineResourceRequest(createPaidSeller),
  listSellerRatings: defineResourceRequest(createPaidSeller),

  getSpotGrid: defineResourceRequest(createListingWithHold),
  holdSpots: defineResourceRequest(createLiveListing, { body: { spotNumbers: [1] } }),
  releaseHold: defineResourceRequest(createListingWithHold, { role: 'buyer' }),
  releaseAllHolds: defineResourceRequest(createListingWithHold, { role: 'buyer' }),
  purchaseSpots: defineResourceRequest(createListingWithHold, {
    role: 'buyer',
    body: { spotNumbers: [1] },
  }),
  buyItNow: defineResourceRequest(createListingWithHold, { role: 'buyer' }),
  getCertificate: defineResourceRequest(createDrawnListing),
  markResultSeen: defineResourceRequest(createDrawnListing, { role: 'buyer' }),
  markNotificationRead: defineResourceRequest(createNotification, { role: 'buyer' }),

  getOrder: defineResourceRequest(createOrder, { role: 'buyer' }),
  setOrderAddress: defineResourceRequest(createOrder, { role: 'buyer', body: buildAddress() }),
  shipOrder: defineResourceRequest(createAddressedOrder, {
    role: 'seller',
    body: { carrier: 'ups', trackingNo: '1Z999AA10123456784' },
  }),
  deliverOrder: defineResourceRequest(createShippedOrder, { role: 'buyer' }),
  rateSeller: defineResourceRequest(createDeliveredOrder, { role: 'buyer', body: { stars: 5 } }),
  openDispute: defineResourceRequest(createShippedOrder, {
    role: 'buyer',
    body: { category: 'not_received', description: 'Tracking has not moved.' },
  }),

  createTopup: defineMemberRequest({ amount: 1_000, method: 'card' }),
  getTopup: defineResourceRequest(createTopupWithBuyer, { role: 'buyer' }),
  cancelTopup: defineResourceRequest(createTopupWithBuyer, { role: 'buyer' }),
  returnFromPayment: defineResourceRequest(createTopupWithBuyer, { role: 'buyer' }),
  returnFromCancelledPayment: defineResourceRequest(createTopupWithBuyer, { role: 'buyer' }),
  receivePayPalWebhook: createSignedWebhook,
  setPayoutMethod: defineMemberRequest({ email: 'payee@example.com', password: PASSWORD }),
  withdrawEarnings: async () => ({
    user: await createPaidSeller(),
    body: { amount: 1_000 },
  }),

  releasePayout: defineResourceRequest(createFirstPayout),
  rejectPayout: defineResourceRequest(createFirstPayout, { body: REASON }),
  getDisputeReview: defineResourceRequest(createDisputedOrder),
  dismissDispute: defineResourceRequest(createDisputedOrder, {
    body: { ...REASON, orderStatus: 'shipped' },
  }),
  refundDispute: defineResourceRequest(createDisputedOrder, {
    body: { ...REASON, orderStatus: 'shipped' },
  }),
  retryDraw: defineResourceRequest(createFailingDraw),
  lookUpMember: async () => ({
    user: await createReviewer(),
    body: { handleOrEmail: (await createUser()).handle },
  }),
  getMember: defineResourceRequest(createUser),
  listMemberListings: defineResourceRequest(createUser),
  listMemberOrders: defineResourceRequest(createUser),
  listMemberTransactions: defineResourceRequest(createUser),
  suspendMember: defineResourceRequest(createUser, { body: REASON }),
  reinstateMember: defineResourceRequest(createSuspendedMember, { body: REASON }),
};
