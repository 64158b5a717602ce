import { FlatList } from 'react-native';

/** A list that keeps about three screens of rows mounted, in reading order, however long it grows. */
export function List(props) {
  return <FlatList windowSize={3} initialNumToRender={12} keyboardShouldPersistTaps="handled" {...props} />;
}
