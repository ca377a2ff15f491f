import document from '../../openapi.json' with { type: 'json' };

const ENCODED_LONE_SURROGATE = '%ED%A0%80';

export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    parameters: [],
    ...operation,
    method,
    path,
  })),
);

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** `path`, `query` and `header` hold the parameters of each OpenAPI location. */
export function sendRequest(
  client,
  operation,
  { path, query = {}, header = {}, body, rawBody, contentType, photo },
) {
  const urlPath = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeValue(path[name]));
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${encodeValue(value)}`),
  );
  const request = client[operation.method](`${urlPath}?${queryPairs.join('&')}`).set(header);
  if (photo && !rawBody) {
    return request.attach('photos', photo, 'photo.png');
  }
  return request.type(contentType ?? 'application/json').send(rawBody ?? JSON.stringify(body));
}

function encodeValue(value) {
  return String(value).split('\ud800').map(encodeURIComponent).join(ENCODED_LONE_SURROGATE);
}
