import { createContext, useCallback, useRef, type JSX, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

const FIELD_MARGIN = 8;

/** A field calls it with its view on focus, and with null on blur. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

export interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused field visible, with its label and error, when the keyboard shrinks the view.
 * By itself iOS does not scroll to a multiline input, and Android scrolls to the input alone.
 */
export const FormScrollView = ({ ref, children, ...props }: FormScrollViewProps): JSX.Element => {
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollToField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      if (!field || !contentRef.current || viewportRef.current.height === 0) {
        return;
      }
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = top + height + FIELD_MARGIN - viewport.height;
        const maxOffset = top - FIELD_MARGIN;
        const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
        if (offset !== viewport.top) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      });
    },
    [scrollViewRef],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToField(focusedFieldRef.current);
      }}
    >
      <FieldFocusContext value={scrollToField}>{children}</FieldFocusContext>
    </ScrollView>
  );
};
