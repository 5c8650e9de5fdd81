import { type ReactElement, useEffect, useState } from 'react';
import { Image, type ImageSize, StyleSheet, View } from 'react-native';

import { type Item, shownNameOf } from '@foxleaf/core/items/item';

import { Zoomable } from './Zoomable';
import { services } from '../../stores/services';
import { palettes } from '../../theme/colors';

/** Android decodes a large photo at twice the view's size: enough to zoom, yet bounded. */
const DECODED_SIZE = { resizeMethod: 'resize', resizeMultiplier: 2 } as const;

interface Props {
  readonly item: Item;
  /** The file is damaged, or of a format that this device cannot draw. */
  onError(): void;
}

function fitted({ width, height }: ImageSize, room: ImageSize): ImageSize {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

export function Picture({ item, onError }: Props): ReactElement {
  const [picture, setPicture] = useState<ImageSize & { uri: string }>();
  const [room, setRoom] = useState<ImageSize>();

  useEffect(() => {
    const address = services().device.addressOf(item.storagePath);
    address
      .then(({ uri }) =>
        Image.getSize(uri, (width, height) => setPicture({ uri, width, height }), onError),
      )
      .catch(onError);
    return () => void address.then(({ release }) => release(), onError);
  }, [item.storagePath, onError]);

  return (
    <Zoomable>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {picture && room && (
          <Image
            accessible
            role="img"
            aria-label={shownNameOf(item)}
            source={{ uri: picture.uri }}
            resizeMode="contain"
            {...DECODED_SIZE}
            onError={onError}
            style={[styles.paper, fitted(picture, room)]}
          />
        )}
      </View>
    </Zoomable>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // A plot is often black lines on nothing, which the dark theme would hide.
  paper: { position: 'absolute', backgroundColor: palettes.light.card },
});
