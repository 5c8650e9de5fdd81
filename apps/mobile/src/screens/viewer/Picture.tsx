import { type ReactElement, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { Zoomable } from './Zoomable';
import { services } from '../../stores/services';

/** Android decodes a large photo at twice the view's size: enough to zoom, yet bounded. */
const DECODED_SIZE = { resizeMethod: 'resize', resizeMultiplier: 2 } as const;

interface Props {
  readonly item: Item;
  /** The file is damaged, or of a format that this device cannot draw. */
  onError(): void;
}

export function Picture({ item, onError }: Props): ReactElement {
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const address = services().device.addressOf(item.storagePath).catch(onError);
    void address.then((found) => setUri(found?.uri));
    return () => void address.then((found) => found?.release());
  }, [item.storagePath, onError]);

  return (
    <Zoomable>
      {uri ? (
        <Image
          accessible
          aria-label={shownNameOf(item)}
          source={{ uri }}
          resizeMode="contain"
          {...DECODED_SIZE}
          onError={onError}
          style={styles.picture}
        />
      ) : null}
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
});
