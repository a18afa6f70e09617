import 'react-native-swipe-list-view';

// Its types date from when every React component took children.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: import('react').ReactNode;
  }
}
