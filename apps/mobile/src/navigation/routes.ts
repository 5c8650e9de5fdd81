import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface ItemParams {
  /** Absent while the Editor is preloaded, to keep its page warm. */
  readonly itemId?: string;
  /** What was searched for. */
  readonly query?: string;
  /** A PDF's page index, from 0. */
  readonly page?: number;
  /** The note was made just now. */
  readonly fresh?: boolean;
}

export type StackRoutes = {
  Home: undefined;
  Editor: ItemParams;
  Viewer: ItemParams;
  Import: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
  Licences: undefined;
};

export type TabRoutes = {
  Library: undefined;
  Search: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;
