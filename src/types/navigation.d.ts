import type { RootStackParamList } from '../navigation/types';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation` by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
