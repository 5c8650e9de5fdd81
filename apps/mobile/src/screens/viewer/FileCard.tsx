import { type ReactElement, type ReactNode, useReducer } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { type Item, shownNameOf } from '@foxleaf/core/items/item';
import { sizeLabel } from '@foxleaf/core/text/labels';

import { Picture } from './Picture';
import { openWith, shareItem } from '../../actions/handOff';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { KindTile } from '../../components/KindTile';
import { useIsShort } from '../../hooks/useIsShort';
import { useTheme } from '../../hooks/useTheme';
import { radius, space } from '../../theme/metrics';

interface Props {
  readonly item: Item;
  /** Why the file is not shown here. */
  readonly notice?: string;
  /** A further action, set above the hand-off buttons. */
  readonly children?: ReactNode;
}

export function FileCard({ item, notice, children }: Props): ReactElement {
  const { colors } = useTheme();
  const sideways = useIsShort();
  const [undrawable, giveUpOnPicture] = useReducer(() => true, false);
  const type = fileTypeOf(item);
  const showsPicture = type.emblem === 'picture' && !item.isTextual && !undrawable;
  const message = undrawable ? "Can't display this picture. Another app might open it." : notice;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, sideways && styles.sideways]}
    >
      {showsPicture ? (
        <View style={[styles.frame, { backgroundColor: colors.well }]}>
          <Picture item={item} onError={giveUpOnPicture} />
        </View>
      ) : (
        <KindTile type={type} size={104} />
      )}
      <View style={[styles.card, sideways && styles.half, { backgroundColor: colors.card }]}>
        <View style={styles.facts}>
          <AppText variant="title" centered selectable>
            {shownNameOf(item)}
          </AppText>
          <AppText tone="softInk" centered>
            {`${type.label} · ${sizeLabel(item.sizeBytes)}`}
          </AppText>
        </View>
        {message ? (
          <View style={[styles.notice, { backgroundColor: colors.textTint }]}>
            <Icon name="info" color={colors.textInk} size={18} />
            <AppText variant="excerpt" tone="textInk" style={styles.message}>
              {message}
            </AppText>
          </View>
        ) : null}
        {children}
        <View style={styles.actions}>
          <Button
            label="Open with…"
            icon="openWith"
            variant={children ? 'secondary' : 'primary'}
            onPress={() => openWith(item)}
            style={styles.action}
          />
          <Button
            label="Share"
            icon="share"
            variant="secondary"
            onPress={() => shareItem(item)}
            style={styles.action}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.md,
  },
  sideways: { flexDirection: 'row' },
  frame: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 200,
    borderRadius: radius.dialog,
    overflow: 'hidden',
  },
  card: { width: '100%', maxWidth: 420, gap: space.md, padding: 20, borderRadius: radius.dialog },
  half: { width: '50%' },
  facts: { gap: space.xs },
  notice: { flexDirection: 'row', gap: space.sm, padding: 12, borderRadius: radius.field },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
});
