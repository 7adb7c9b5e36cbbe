import { useState } from 'react';

/** A view's size once it is laid out, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) => setSize(layout.width > 0 ? layout : null);
  return [size, onLayout];
}
