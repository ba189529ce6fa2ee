import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { createThemedStyles, Divider, Icon, PressableScale, Text } from '../../design-system';

/** Hides rarely used fields. It opens by itself when one of `fieldNames` has an error. */
export function MoreDetails({
  title = 'More details',
  fieldNames = [],
  initiallyOpen = false,
  children,
}) {
  const styles = useStyles();
  const { errors } = useFormState();
  const [isOpen, setIsOpen] = useState(initiallyOpen);

  if (!isOpen && fieldNames.some((name) => errors[name])) {
    setIsOpen(true);
  }

  return (
    <>
      <PressableScale
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="bodyStrong" color="primary">
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="primary" />
        <Divider style={styles.divider} />
      </PressableScale>
      {isOpen ? children : null}
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  divider: { flex: 1, marginLeft: spacing.xs },
}));
