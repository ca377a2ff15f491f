import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { getCertificate } from './get-certificate.js';
import { certificateSchema } from './schemas.js';

export const drawRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/listings/:id/certificate',
      operationId: 'getCertificate',
      summary: 'Get the signed result and entries of a drawn listing',
      access: 'member',
      params: idParamsSchema,
      response: certificateSchema,
    },
    (dependencies, { user, params }) => getCertificate(dependencies, user, params.id),
  ),
];
