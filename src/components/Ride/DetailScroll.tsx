import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The only part of a step that scrolls. It takes keyboard focus, because it may hold no control. */
export function DetailScroll(scrollViewProps: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      persistentScrollbar
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      {...scrollViewProps}
    />
  );
}
