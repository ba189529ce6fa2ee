import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../ThemeProvider';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['92%'];

export const InsideSheetContext = createContext(false);

/**
 * A bottom sheet whose children are mounted only while `visible`. They render under the sheet
 * provider, so navigation is the only context of the opening screen that they see.
 *
 * @param {object} props
 * @param {() => void} props.onClose Called when the user dismisses the sheet.
 * @param {boolean} [props.tall] Fills the screen and fixes the title and `footer`.
 * @param {boolean} [props.scrollable] Pass false to a tall sheet whose child is its own list.
 * @param {boolean} [props.padded] Pass false for rows that run from edge to edge.
 */
export function Sheet({ visible, ...props }) {
  return visible ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  footer,
  tall = false,
  scrollable = true,
  padded = true,
  children,
}) {
  const { motion, spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const paddingBottom = insets.bottom + (tall && !scrollable && !footer ? 0 : spacing.lg);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  // A modal that unmounts before its opening animation has started stays on screen, unless it was
  // dismissed first. A layout effect's cleanup runs before the modal's own.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    return () => modal.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // After unmounting, the modal still animates out and reports a dismissal; modalRef is null then.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
    onAccessibilityEscape: () => modalRef.current?.dismiss(),
  };
  const header = title ? <SheetHeader title={title} subtitle={subtitle} /> : null;
  const body = <View style={padded && styles.paddedBody}>{children}</View>;
  const actions = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={tall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!tall}
      animationConfigs={{ duration: motion.durations.normal }}
      keyboardBehavior={tall ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContexts navigation={navigation}>
        {tall ? (
          <View {...dialogProps} style={[styles.fill, { paddingBottom }]}>
            {header}
            {scrollable ? (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {body}
              </BottomSheetScrollView>
            ) : (
              children
            )}
            {actions}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View {...dialogProps} style={{ paddingBottom }}>
              {header}
              {body}
              {actions}
            </View>
          </BottomSheetScrollView>
        )}
      </SheetContexts>
    </BottomSheetModal>
  );
}

/** Passes on the opening screen's navigation; the container's, which is the default, has no push. */
function SheetContexts({ navigation, children }) {
  return (
    <NavigationContext value={navigation}>
      <InsideSheetContext value>{children}</InsideSheetContext>
    </NavigationContext>
  );
}

function SheetHeader({ title, subtitle }) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}

function SheetBackdrop({ style, ...props }) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  handleBar: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  paddedBody: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
