import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileType } from '@foxleaf/core/items/fileTypes';

import { Icon } from './Icon';
import { useTheme } from '../hooks/useTheme';

interface KindTileProps {
  readonly type: Pick<FileType, 'emblem' | 'tint'>;
  readonly size?: number;
}

export function KindTile({ type: { emblem, tint }, size = 40 }: KindTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tint}Tint`] }]}>
      <Icon
        name={emblem === 'code' ? 'sourceFile' : emblem}
        color={colors[`${tint}Ink`]}
        size={size / 2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
