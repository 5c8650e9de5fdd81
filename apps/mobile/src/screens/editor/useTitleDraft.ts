import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Item } from '@foxleaf/core/items/item';

import { renameItem, validateName } from '../../actions/renameItem';
import { services } from '../../stores/services';

interface TitleDraft {
  readonly title: string;
  readonly error: string | null;
  setTitle(title: string): void;
  /** Also waits for a commit that is already running. Never rejects. */
  commitTitle(): Promise<void>;
}

/** Holds an edited title. It is also committed on unmount and on an app state change. */
export function useTitleDraft({ id, name }: Item): TitleDraft {
  const [typedTitle, setTypedTitle] = useState<string>();
  const uncommittedTitle = useRef<string>(undefined);
  const lastRename = useRef<Promise<void>>(undefined);

  const setTitle = (title: string): void => {
    uncommittedTitle.current = title;
    setTypedTitle(title);
  };

  const commitTitle = useCallback(async (): Promise<void> => {
    const title = uncommittedTitle.current;
    uncommittedTitle.current = undefined;
    if (title === undefined || !services().library.item(id)) return lastRename.current;
    lastRename.current = renameItem(id, title);
    await lastRename.current;
    setTypedTitle(uncommittedTitle.current);
  }, [id]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void commitTitle());
    return () => {
      subscription.remove();
      void commitTitle();
    };
  }, [commitTitle]);

  // An empty field is an intermediate state, so it is validated only on commit.
  const error = typedTitle ? validateName(id, typedTitle) : null;
  return { title: typedTitle ?? name, error, setTitle, commitTitle };
}
