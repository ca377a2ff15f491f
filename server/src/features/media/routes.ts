import { promisify } from 'node:util';
import multer from 'multer';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { storePhoto } from './store-photo.js';

const parsePhotos = promisify(multer({ limits: { fileSize: 20_000_000 } }).array('photos', 8));

export const mediaRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/media',
      operationId: 'uploadPhotos',
      summary: 'Upload up to 8 photos',
      access: 'member',
      unparsedBody: {
        contentType: 'multipart/form-data',
        schema: z.object({ photos: z.array(z.string().meta({ format: 'binary' })) }),
      },
      response: z.object({ urls: z.array(z.string()) }).meta({ id: 'UploadedPhotos' }),
      errorStatuses: [400, 413, 415, 429],
    },
    async (dependencies, { user, request, response }) => {
      await parsePhotos(request, response);
      const files = Array.isArray(request.files) ? request.files : [];
      return {
        urls: await Promise.all(files.map(file => storePhoto(dependencies, user.id, file.buffer))),
      };
    },
  ),
];
