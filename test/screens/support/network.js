import { AxiosError } from 'axios';
import { http } from '../../../app/src/api/http';
import { sendJson } from './realServer';

const CHARGES = /^\/(payments|orders|orders\/.+\/pay-on-delivery)$/;

const never = () => new Promise(() => {});

/**
 * Carries the app's requests to a real server. `charges` lists those that pay or order, each with
 * the `tap` that was under way and the server's `reply`. The next of them meets the `fault`:
 *
 *   request   `arrives`, `lost`, or `delayed` until `deliverDelayed()`
 *   reply     `lost`; `outage`, which also loses all that follows while `isDown`; or `hangs`
 *   url       optional: only a request to this address meets it
 */
export function connect(apiUrl) {
  const delayed = [];
  const network = {
    charges: [],
    fault: null,
    tap: null,
    isDown: false,
    isHanging: false,
    waiting: new Set(),
    deliverDelayed: () => Promise.all(delayed.splice(0).map(send => send())),
    /** A killed app hears no more replies. */
    hangUp() {
      network.waiting.clear();
      network.isHanging = false;
    },
  };

  async function carryCharge({ url, data }, send) {
    const charge = { url, body: JSON.parse(data), tap: network.tap };
    network.charges.push(charge);
    async function deliver() {
      const response = await send();
      charge.reply = response.data;
      return response;
    }
    const { fault } = network;
    if (!fault || (fault.url ?? url) !== url) {
      return deliver();
    }
    network.fault = null;
    if (fault.request === 'arrives') {
      await deliver();
    } else if (fault.request === 'delayed') {
      delayed.push(deliver);
    }
    network.isDown = fault.reply === 'outage';
    network.isHanging = fault.reply === 'hangs';
    return network.isHanging ? never() : null;
  }

  function carry(config) {
    const { method, url, data, headers } = config;
    const address = http.getUri({ ...config, baseURL: apiUrl });
    const send = () =>
      sendJson(method.toUpperCase(), address, data, {
        authorization: headers.Authorization,
      });
    return method === 'post' && CHARGES.test(url)
      ? carryCharge(config, send)
      : send();
  }

  http.defaults.adapter = async config => {
    network.waiting.add(config);
    const response = network.isDown ? null : await carry(config);
    if (!network.waiting.delete(config)) {
      return never();
    }
    if (!response || response.status >= 400) {
      throw new AxiosError(config.url, 'ERR_NETWORK', config, null, response);
    }
    return { ...response, config };
  };
  return network;
}
