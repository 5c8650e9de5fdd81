import { useEffect, useState } from 'react';

import { reasonFor } from '@foxleaf/core/refusal';

import type { DeviceParts } from '../device/parts';
import { connect } from '../stores/connect';

const UNREADABLE =
  'Nothing has been deleted. Check that this device has some free space, then try again.';

type Connection =
  | { readonly status: 'opening' | 'open' }
  | { readonly status: 'failed'; readonly reason: string; retry(): void };

export function useConnection(device: DeviceParts): Connection {
  const [connection, setConnection] = useState<Connection>({ status: 'opening' });
  const [tries, setTries] = useState(1);

  useEffect(() => {
    const opening = connect(device);
    opening.then(
      () => setConnection({ status: 'open' }),
      (error: unknown) =>
        setConnection({
          status: 'failed',
          reason: reasonFor(error, UNREADABLE),
          retry: () => setTries(tries + 1),
        }),
    );
    return () =>
      void opening.then(
        (disconnect) => disconnect(),
        () => undefined,
      );
  }, [device, tries]);

  return connection;
}
