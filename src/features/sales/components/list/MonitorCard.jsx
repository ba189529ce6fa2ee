import { Pressable, View } from 'react-native';

import { UnsyncedMarker } from '../../../../components';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  Divider,
  Icon,
  Inline,
  PressableScale,
  SelectionMark,
  Text,
} from '../../../../design-system';
import { useIsReadOnly } from '../../../../sync';
import { formatDay } from '../../../../utils/format';
import { describeSale } from '../../formatSale';
import { useSaleActions } from '../../hooks/useSaleActions';
import { useSalesPermissions } from '../../hooks/useSalesPermissions';
import { listBadges } from '../../rules/attention';

export function MonitorCard({ sale, today, selection, onChangeFollowUp }) {
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const isEditable = useSalesPermissions().canEdit(sale);
  const { callContact, logActivity, openSale, snoozeFollowUp } = useSaleActions();
  const isSelected = selection.selectedIds.includes(sale.id);
  const toggleSelection = () => selection.toggle(sale.id);
  const nextStepDate = sale.followUpDate ?? sale.nextActivityAt;
  const actions = [
    sale.phoneNumber && { label: 'Call', icon: 'phone-outline', run: callContact },
    !isReadOnly && { label: 'Log', icon: 'note-edit-outline', run: logActivity },
    isEditable && { label: 'Snooze', icon: 'alarm-snooze', run: snoozeFollowUp },
    isEditable && { label: 'Date', icon: 'calendar-edit-outline', run: onChangeFollowUp },
  ].filter(Boolean);

  return (
    <Card selected={isSelected} style={styles.card}>
      <Pressable
        role="button"
        disabled={selection.isActive && !isEditable}
        onPress={selection.isActive ? toggleSelection : () => openSale(sale)}
        onLongPress={isEditable ? toggleSelection : undefined}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Inline>
          <View style={styles.names}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {sale.title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {describeSale(sale)}
            </Text>
          </View>
          <UnsyncedMarker id={sale.id} />
          {selection.isActive && isEditable ? (
            <SelectionMark role="checkbox" checked={isSelected} />
          ) : (
            <Avatar id={sale.ownerId} name={sale.ownerName} size={30} />
          )}
        </Inline>
        <Inline wrap gap="xs">
          {sale.monitorGroup === 'later' ? (
            <Badge icon="calendar-blank-outline" label={formatDay(nextStepDate)} />
          ) : null}
          {listBadges(sale, today).map((badge) => (
            <Badge key={badge.key} label={badge.label} tone={badge.tone} />
          ))}
        </Inline>
      </Pressable>
      {actions.length > 0 ? <Divider /> : null}
      <View style={styles.actions}>
        {actions.map(({ label, icon, run }) => (
          <PressableScale
            key={label}
            aria-label={`${label}: ${sale.title}`}
            disabled={selection.isActive}
            onPress={() => run(sale)}
            style={styles.action}
          >
            <Icon name={icon} size={18} color="primary" />
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </PressableScale>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { padding: 0 },
  summary: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  pressed: { opacity: 0.6 },
  names: { flex: 1 },
  actions: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  action: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
}));
