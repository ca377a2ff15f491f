export const QUOTA_ERROR_CODES = [402, 403];
export const TICKET_USED_ERROR_CODE = 422;

const DESCRIPTIONS_BY_CODE: Record<number, string> = {
  400: 'the API key does not exist',
  401: 'the API key is stopped',
  402: 'the request quota is exhausted; requests resume at midnight UTC',
  403: 'the bit quota is exhausted; requests resume at midnight UTC',
  404: 'the API key is not valid for this method',
  405: 'the API key is not valid for release 4 of the API',
  420: 'the ticket does not exist',
  421: 'the ticket belongs to another API key',
  422: 'the ticket has already been used',
  423: 'the API key has too many singleton tickets',
  424: 'the API key requires RANDOM_ORG_LICENSE_DATA',
  425: 'the API key does not allow RANDOM_ORG_LICENSE_DATA',
};

/** The service refused the request, so the request generated nothing. */
export class RandomOrgRefusalError extends Error {
  constructor(
    method: string,
    readonly code: number,
    fallbackDescription: string,
  ) {
    const description = DESCRIPTIONS_BY_CODE[code] ?? fallbackDescription;
    super(`RANDOM.ORG refused ${method} with error ${code}: ${description}`);
  }
}
