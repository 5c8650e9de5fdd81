import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useTheme } from '../../hooks/useTheme';
import { useSaveState } from '../../stores/draftStore';
import { services } from '../../stores/services';
import { toast } from '../../stores/toastStore';

async function retrySave(itemId: string): Promise<void> {
  const isSaved = await services().drafts.save(itemId);
  if (!isSaved) toast("Still can't save. Keep Foxleaf open, and free up some space.", 'error');
}

export function SaveChip({ itemId }: { readonly itemId: string }): ReactElement {
  const { reduceMotion } = useTheme();
  const state = useSaveState(itemId);

  if (state === 'error') {
    return (
      <Tappable aria-live="assertive" onPress={() => void retrySave(itemId)} style={styles.retry}>
        <Badge label="Save failed – retry" tone="danger" />
      </Tappable>
    );
  }
  if (state === 'dirty' || state === 'saving') return <Badge label="Saving…" />;

  const tick = (color: string): ReactElement => (
    <Animated.View style={state === 'saved' && !reduceMotion && motion.pop}>
      <Icon name="check" color={color} size={14} />
    </Animated.View>
  );
  return <Badge label="Saved" tone="success" leading={tick} />;
}

const motion = css.create({
  pop: {
    animationName: css.keyframes({
      '0%': { transform: [{ scale: 0.2 }] },
      '60%': { transform: [{ scale: 1.35 }] },
      '100%': { transform: [{ scale: 1 }] },
    }),
    animationDuration: 320,
  },
});

const styles = StyleSheet.create({
  retry: { justifyContent: 'center' },
});
