import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Library: undefined;
  /** Shows the open file, which the store holds. */
  Player: undefined;
  BookmarkDetail: { bookmarkId: string };
  Transfer: undefined;
  Settings: undefined;
  TranscriptionLanguage: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  RouteName
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- useNavigation reads its routes here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges with the library's interface.
    interface RootParamList extends RouteParameters {}
  }
}
