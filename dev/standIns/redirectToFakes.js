import { AxiosError } from 'axios';

/**
 * Sends each request of the axios instance `http` to the provider fakes at `providersUrl`, and fails
 * it while the `network` stand-in is disconnected. `onRequest` receives the original URL.
 */
export const redirectToFakes = (http, { providersUrl, network, onRequest }) => {
  http.interceptors.request.use(async (config) => {
    const url = http.getUri(config);
    onRequest?.(url);
    if (!(await network.isConnected())) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return {
      ...config,
      baseURL: undefined,
      params: undefined,
      url: url.replace(/^https?:\//, providersUrl),
    };
  });
  return http;
};
