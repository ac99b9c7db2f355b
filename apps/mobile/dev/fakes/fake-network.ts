import type { CoreDependencies } from '../../src/adapters/app-dependencies';
import type { ConnectionType, Network } from '../../src/adapters/device';
import { createEmitter } from './emitter';

export type Transport = Pick<CoreDependencies, 'fetch' | 'createSocket'>;

export interface FakeNetwork extends Network, Transport {
  /** `none` is airplane mode: every request fails. */
  setConnectionType: (type: ConnectionType) => void;
}

export function createFakeNetwork(transport: Transport): FakeNetwork {
  const changes = createEmitter<ConnectionType>();
  let connectionType: ConnectionType = 'wifi';

  function requireConnection(): void {
    if (connectionType === 'none') throw new TypeError('Network request failed');
  }

  return {
    getConnectionType: () => Promise.resolve(connectionType),
    subscribe: changes.subscribe,
    setConnectionType(type) {
      connectionType = type;
      changes.emit(type);
    },
    async fetch(url, init) {
      requireConnection();
      const response = await transport.fetch(url, init);
      requireConnection();
      return response;
    },
    createSocket(url, protocols) {
      requireConnection();
      return transport.createSocket(url, protocols);
    },
  };
}
