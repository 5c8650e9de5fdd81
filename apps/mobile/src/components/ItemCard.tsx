import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileTypeOf } from '@foxleaf/core/items/fileTypes';
import { type Item, shownNameOf } from '@foxleaf/core/items/item';
import { modifiedLabel } from '@foxleaf/core/text/dates';
import { countLabel, sizeLabel } from '@foxleaf/core/text/labels';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Holdable } from './Holdable';
import { Icon } from './Icon';
import { KindTile } from './KindTile';
import { showItemMenu } from '../actions/itemActions';
import { useTheme } from '../hooks/useTheme';
import { openItem } from '../navigation/navigate';
import { useSaveState } from '../stores/draftStore';
import { useItemSummary } from '../stores/indexStore';
import { usePlaceStore } from '../stores/placeStore';
import { useSystemStore } from '../stores/systemStore';
import { radius, space } from '../theme/metrics';

interface ItemCardProps {
  readonly item: Item;
  /** In place of the plain name: strings and nested `Text`. */
  readonly title?: ReactNode;
  /** In place of a note's excerpt: strings and nested `Text`. Null leaves it out. */
  readonly body?: ReactNode;
  /** The body as a screen reader should say it. */
  readonly spokenBody?: string;
  /** In place of `Markdown · 238 words`. */
  readonly meta?: string;
  /** In place of today's time or another day's date. */
  readonly time?: string;
  onPress?(): void;
}

function metaOf(item: Item, words: number | undefined): string {
  const { label, filter } = fileTypeOf(item);
  const facts = [
    label,
    words === undefined ? sizeLabel(item.sizeBytes) : countLabel(words, 'word'),
  ];
  if (filter === 'pdfs' && item.lastPosition > 0) facts.push(`page ${item.lastPosition + 1}`);
  return facts.join(' · ');
}

export function ItemCard({ item, ...given }: ItemCardProps): ReactElement {
  const { colors } = useTheme();
  const summary = useItemSummary(item.id);
  const unsaved = useSaveState(item.id) === 'error';
  const open = usePlaceStore(({ openItemId }) => openItemId === item.id);
  const today = useSystemStore((system) => system.today);

  const type = fileTypeOf(item);
  const name = shownNameOf(item);
  const {
    title = name,
    body = summary?.excerpt,
    spokenBody = typeof body === 'string' ? body : undefined,
    meta = metaOf(item, item.kind === 'imported' ? undefined : summary?.words),
    time = modifiedLabel(item.updatedAt, today),
    onPress = () => openItem(item),
  } = given;

  return (
    <Holdable
      label={[name, item.pinned && 'pinned', unsaved && 'unsaved', meta, time]
        .filter(Boolean)
        .join(', ')}
      hint={spokenBody}
      onPress={onPress}
      onHold={() => showItemMenu(item)}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: open ? colors.button : colors.card },
      ]}
    >
      <KindTile type={type} />
      <View style={styles.words}>
        <View style={styles.head}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.stretched}>
            {title}
          </AppText>
          <View style={[styles.line, styles.time]}>
            {item.pinned && <Icon name="pin" size={13} />}
            <AppText variant="meta" tone="softInk" maxFontSizeMultiplier={1.3}>
              {time}
            </AppText>
          </View>
        </View>
        {body ? (
          <AppText variant="excerpt" tone="softInk" numberOfLines={given.body ? undefined : 2}>
            {body}
          </AppText>
        ) : null}
        <View style={[styles.line, styles.foot]}>
          <AppText variant="meta" tone="softInk" style={styles.stretched}>
            {meta}
          </AppText>
          {unsaved && <Badge label="Unsaved" tone="danger" />}
        </View>
      </View>
    </Holdable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, padding: 12, borderWidth: 2, borderRadius: radius.card },
  words: { flex: 1, gap: 2, marginTop: -2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  time: { marginTop: 3 },
  foot: { marginTop: 1 },
  stretched: { flex: 1, marginRight: space.xs },
});
