import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { uploadPhotos } from './upload-photos.js';

export const mediaRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      operationId: 'uploadPhotos',
      summary: 'Upload up to 8 JPEG, PNG, WebP or HEIC photos of at most 20 MB and 60 megapixels',
      access: 'member',
      unparsedBody: {
        contentType: 'multipart/form-data',
        schema: z.object({ photos: z.array(z.string().meta({ format: 'binary' })) }),
      },
      response: z.object({ urls: z.array(z.string()) }).meta({ id: 'UploadedPhotos' }),
      errorStatuses: [400, 403, 413, 415, 429],
    },
    async (dependencies, { user, request, response }) => ({
      urls: await uploadPhotos(dependencies, { user, request, response }),
    }),
  ),
];
