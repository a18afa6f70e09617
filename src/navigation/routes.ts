import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Chat: undefined;
  Inventory: {query: string; placeId: string | null} | undefined;
  Expiring: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ItemDetail: {itemId: string};
  /** Edits `itemId`, or else adds an item, starting from `name` and `placeId`. */
  ItemForm: {itemId?: string; name?: string; placeId?: string};
  UsedUp: undefined;
  ReportDraft: {sourceText: string; parsedJson: string};
};

export type StackProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
