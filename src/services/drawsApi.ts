import type { Certificate } from '../types/api';
import { api } from './api';

const drawsApi = api.injectEndpoints({
  endpoints: build => ({
    getCertificate: build.query<Certificate, string>({
      query: listingId => ({ url: `/listings/${listingId}/certificate`, isPersisted: true }),
    }),
  }),
});

export const { useGetCertificateQuery } = drawsApi;
