import axios, { type AxiosAdapter } from 'axios';

interface ContractTarget {
  url: string;
  adapter: AxiosAdapter;
  createOrganisation(): Promise<{ managerEmail: string; driverEmail: string }>;
  getSignInCode(email: string): Promise<string | undefined>;
}

/** Has the shape of `TestServerClient`, so that the server's fixtures accept it. */
export function createContractClient(target: ContractTarget) {
  function createRequestMethods(token?: string) {
    const instance = axios.create({
      baseURL: target.url,
      adapter: target.adapter,
      headers: { Authorization: token && `Bearer ${token}` },
      validateStatus: null,
    });
    const createMethod =
      (method: string) => async (url: string, body?: unknown) => {
        const { status, data } = await instance.request({
          method,
          url,
          data: body,
        });
        if (status === 200) return data;
        if (status === 204) return null;
        const error = new Error(`${method} ${url} returned ${status}`);
        throw Object.assign(error, { status, body: data });
      };
    return {
      get: createMethod('GET'),
      post: createMethod('POST'),
      patch: createMethod('PATCH'),
      put: createMethod('PUT'),
      delete: createMethod('DELETE'),
      downloadFile: (url: string) =>
        instance.get(url, { responseType: 'arraybuffer' }),
    };
  }

  const signedOut = createRequestMethods();

  async function signIn(email: string) {
    await signedOut.post('/auth/code', { email });
    const code = await target.getSignInCode(email);
    const session = await signedOut.post('/auth/verify', { email, code });
    return { ...session, code, ...createRequestMethods(session.token) };
  }

  return { createOrganisation: target.createOrganisation, signedOut, signIn };
}
