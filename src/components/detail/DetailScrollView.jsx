import { useContext, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { createThemedStyles, useBottomInset, useTheme } from '../../design-system';
import { PagedList } from '../list/PagedList';
import { DetailContext } from './DetailContext';

/** A ScrollView that starts below the detail header and collapses it. */
function HeaderScrollView({ ref, contentContainerStyle, onContentSizeChange, ...props }) {
  const { spacing } = useTheme();
  const { scrollOffset, headerHeight, collapseDistance, viewportHeight } =
    useContext(DetailContext);
  const scrollViewRef = useAnimatedRef();
  const [hasRestoredOffset, setHasRestoredOffset] = useState(false);
  useImperativeHandle(ref, () => scrollViewRef.current, [scrollViewRef]);
  useScrollOffset(hasRestoredOffset ? scrollViewRef : null, scrollOffset);

  // A newly opened tab scrolls to where the header already is, so that the header does not jump.
  function restoreOffset(width, height) {
    onContentSizeChange?.(width, height);
    if (!hasRestoredOffset) {
      setHasRestoredOffset(true);
      scrollViewRef.current?.scrollTo({ y: scrollOffset.get(), animated: false });
    }
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onContentSizeChange={restoreOffset}
      contentContainerStyle={[
        contentContainerStyle,
        { paddingTop: headerHeight + spacing.md, minHeight: viewportHeight + collapseDistance },
      ]}
    />
  );
}

/** The root of a detail tab with a few sections. */
export function DetailScrollView({ contentContainerStyle, ...props }) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <HeaderScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The root of a detail tab with any number of rows. It takes the props of PagedList. */
export function DetailList(props) {
  return <PagedList renderScrollComponent={HeaderScrollView} {...props} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
