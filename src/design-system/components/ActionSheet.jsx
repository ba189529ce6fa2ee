import { StyleSheet } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** One row of an ActionSheet. */
export function ActionRow({ label, description, icon, tone, destructive = false, ...rowProps }) {
  return (
    <ListRow
      title={label}
      subtitle={description}
      subtitleLines={2}
      icon={icon}
      tone={tone ?? (destructive ? 'danger' : 'primary')}
      titleColor={destructive ? 'danger' : 'textPrimary'}
      style={styles.row}
      {...rowProps}
    />
  );
}

/**
 * A menu that closes when one of `actions` is chosen; falsy entries are skipped. ActionRow
 * children are listed before them and close the sheet themselves.
 */
export function ActionSheet({ actions = [], onClose, children, ...sheetProps }) {
  return (
    <Sheet padded={false} onClose={onClose} {...sheetProps}>
      {children}
      {actions.filter(Boolean).map(({ onPress, ...action }) => (
        <ActionRow
          key={action.label}
          {...action}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 2 },
});
