import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Dependencies } from '../../dependencies.js';
import type { SessionUser } from '../../http/authentication.js';
import { ApiError, InvalidInputError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { HOUR_MS } from '../../utils/time.js';
import { assertNotSuspended } from '../accounts/restrictions.js';
import { MAX_PHOTO_COUNT } from './photo-urls.js';
import { storePhotoFiles } from './store-photo.js';

const MAX_PHOTO_MEGABYTES = 20;
const MULTIPART_LIMITS = {
  files: MAX_PHOTO_COUNT,
  fileSize: MAX_PHOTO_MEGABYTES * 1_000_000,
  // Text fields are ignored, but Multer holds them in memory.
  fields: 10,
  fieldSize: 1_000,
};
const MALFORMED_UPLOAD_MESSAGE = `Send 1 to ${MAX_PHOTO_COUNT} complete files in the multipart field "photos".`;

interface Upload {
  user: SessionUser;
  request: Request;
  response: Response;
}

/** Returns the URLs in the order of the request's files. */
export async function uploadPhotos(dependencies: Dependencies, upload: Upload): Promise<string[]> {
  const { user } = upload;
  assertNotSuspended(user);
  await consumeRateLimit(dependencies.db, {
    actionName: 'upload',
    maxCount: dependencies.config.UPLOADS_PER_HOUR,
    windowMs: HOUR_MS,
    subjectKey: user.id,
  });

  // Files wait for conversion on disk, so memory does not grow with the number of requests.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'spotlot-upload-'));
  try {
    const filePaths = await receiveFiles(upload, temporaryDirectory);
    return await storePhotoFiles(dependencies, user.id, filePaths);
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

async function receiveFiles({ request, response }: Upload, directory: string): Promise<string[]> {
  // Multer would wait forever on a request that was aborted before it started listening.
  if (!request.destroyed) {
    const parseMultipart = multer({ dest: directory, limits: MULTIPART_LIMITS }).array('photos');
    await promisify(parseMultipart)(request, response).catch(throwMultipartError);
  }
  if (!Array.isArray(request.files) || request.files.length === 0) {
    throw new InvalidInputError({ photos: MALFORMED_UPLOAD_MESSAGE });
  }
  return request.files.map(file => file.path);
}

function throwMultipartError(error: NodeJS.ErrnoException): never {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(
      413,
      'photo_too_large',
      `This photo is larger than ${MAX_PHOTO_MEGABYTES} MB.`,
    );
  }
  if (error.code === 'LIMIT_FILE_COUNT') {
    throw new ApiError(
      413,
      'too_many_photos',
      `Upload at most ${MAX_PHOTO_COUNT} photos at a time.`,
    );
  }
  // A failed system call, such as a write to a full disk, is the server's fault.
  throw error.syscall ? error : new InvalidInputError({ photos: MALFORMED_UPLOAD_MESSAGE });
}
