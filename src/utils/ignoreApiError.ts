import { toApiError } from '../services/apiError';

/**
 * Awaits `request`, and treats a refusal with `errorCode` as success. A retry gets such a refusal
 * when the earlier attempt succeeded but its response was lost.
 */
export async function ignoreApiError(errorCode: string, request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (toApiError(error).code !== errorCode) {
      throw error;
    }
  }
}
