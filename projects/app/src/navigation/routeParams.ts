import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Flight: undefined;
  Loadsheet: undefined;
  Performance: undefined;
  Map: undefined;
  ACARS: undefined;
  GSX: undefined;
  Documents: undefined;
  Logbook: undefined;
  Settings: { needsUsername?: boolean } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Profiles: undefined;
  Profile: { id: string };
  Document: { id: string };
  Checklist: { id: string };
};

/** The props of a screen that shows one record. */
export interface RecordRoute {
  route: { params: { id: string } };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    interface RootParamList extends TabParams, StackParams {}
  }
}
