import type { AppParamList } from './navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
