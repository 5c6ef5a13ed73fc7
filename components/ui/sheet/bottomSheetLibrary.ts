// The only static import of these libraries. Metro moves whatever two lazy chunks share into the
// first load, and with Reanimated they are a quarter of the app's code.
export {
  default as BottomSheet,
  BottomSheetFlatList,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
export { GestureHandlerRootView } from 'react-native-gesture-handler';
