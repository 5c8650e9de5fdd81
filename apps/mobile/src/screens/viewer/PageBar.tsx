import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { askText } from '../../stores/dialogStore';
import { radius, space } from '../../theme/metrics';

interface Props {
  /** From 0. */
  readonly page: number;
  /** 0 until the document has loaded. */
  readonly pageCount: number;
  /** Stands beside the page, which then gets the full height. */
  readonly upright: boolean;
  onTurn(index: number): void;
}

export function PageBar({ page, pageCount, upright, onTurn }: Props): ReactElement {
  const { colors } = useTheme();

  async function askForPage(): Promise<void> {
    const answer = await askText({
      title: 'Go to page',
      label: 'Page number',
      placeholder: `1 to ${pageCount}`,
      verb: 'Go',
      keyboard: 'number-pad',
      problem(text) {
        const number = Number(text);
        const exists = Number.isInteger(number) && number >= 1 && number <= pageCount;
        return exists ? null : `Enter a page from 1 to ${pageCount}.`;
      },
    });
    if (answer !== null) onTurn(Number(answer) - 1);
  }

  return (
    <View style={[styles.bar, upright && styles.upright]}>
      <IconButton
        icon="back"
        label="Previous page"
        tone="accent"
        disabled={pageCount === 0 || page === 0}
        onPress={() => onTurn(page - 1)}
      />
      <Tappable
        accessibilityHint="Go to a page"
        disabled={pageCount === 0}
        onPress={() => void askForPage()}
        style={[styles.indicator, { backgroundColor: colors.card }]}
      >
        <AppText variant="cardTitle" centered aria-live="polite">
          {pageCount === 0 ? '– / –' : `${page + 1} / ${pageCount}`}
        </AppText>
      </Tappable>
      <IconButton
        icon="forward"
        label="Next page"
        tone="accent"
        disabled={page >= pageCount - 1}
        onPress={() => onTurn(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.sm,
  },
  upright: { flexDirection: 'column' },
  indicator: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 112,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
});
