export interface RouteInput {
  /** Replaces `:id` in the route's path. */
  id?: unknown;
  query?: object;
  json?: unknown;
  form?: object;
}

export interface EncodedRequest {
  method: string;
  path: string;
  contentType: string | null;
  body?: Buffer<ArrayBuffer>;
}

/** `route` is a method and a path, such as `GET /tags/:id`. */
export async function encodeRequest(
  route: string,
  input: RouteInput,
): Promise<EncodedRequest> {
  const [method, pathPattern] = route.split(' ');
  // The round trip replaces a lone surrogate, which a URL cannot encode.
  const id = encodeURIComponent(Buffer.from(toText(input.id)).toString());
  const query = new URLSearchParams(
    listFields(input.query).map(([name, value]) => [name, toText(value)]),
  );
  const path = `${pathPattern.replace(':id', id)}?${query}`;
  return { method, path, ...(await encodeBody(input)) };
}

export async function sendRequest(
  serverUrl: string,
  { method, path, contentType, body }: EncodedRequest,
  token?: string,
) {
  const headers = new Headers();
  if (token) headers.set('authorization', `Bearer ${token}`);
  if (contentType !== null) headers.set('content-type', contentType);
  const response = await fetch(serverUrl + path, { method, headers, body });
  return { status: response.status, text: await response.text() };
}

async function encodeBody({ json, form }: RouteInput) {
  if (json !== undefined) {
    const body = Buffer.from(JSON.stringify(json));
    return { contentType: 'application/json', body };
  }
  if (form === undefined) return { contentType: null };

  const formData = new FormData();
  for (const [name, value] of listFields(form)) {
    formData.append(name, value instanceof Blob ? value : toText(value));
  }
  const encodedForm = new Response(formData);
  return {
    contentType: encodedForm.headers.get('content-type'),
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/** An array repeats its field. */
function listFields(fields: object = {}): [string, unknown][] {
  return Object.entries(fields).flatMap(([name, value = []]) =>
    [value].flat().map((item): [string, unknown] => [name, item]),
  );
}

function toText(value: unknown): string {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
