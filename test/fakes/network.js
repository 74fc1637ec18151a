import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

export function errorAnswer(status, code) {
  return new AxiosError(code, '', undefined, undefined, {
    status,
    data: { code, message: code },
  });
}

/** The phone's link to the server, which a test can cut or make unreliable. */
export function fakeNetwork(deliver = axios.getAdapter('fetch')) {
  const listeners = new Set();
  const network = {
    online: true,
    /** Every request made, as `GET /path`. */
    requests: [],
    /** Given a request, may answer `dropRequest`, `loseReply`, `timeOut`, `serverError` or `hang`. */
    fault: () => undefined,

    async setOnline(online) {
      network.online = online;
      await act(async () => listeners.forEach(listener => listener(online)));
    },

    watch(listener) {
      listeners.add(listener);
      listener(network.online);
      return () => listeners.delete(listener);
    },

    async http(config) {
      const request = `${config.method.toUpperCase()} ${config.url}`;
      network.requests.push(request);
      const fault = network.online ? network.fault(request) : 'dropRequest';
      if (!fault) {
        return deliver(config);
      }
      if (fault === 'hang') {
        return new Promise(() => {});
      }
      if (fault === 'serverError') {
        throw errorAnswer(500, 'unexpected');
      }
      if (fault === 'loseReply') {
        await deliver(config).catch(() => {});
      }
      throw new AxiosError(
        fault,
        fault === 'timeOut' ? 'ETIMEDOUT' : 'ERR_NETWORK',
      );
    },
  };
  return network;
}
