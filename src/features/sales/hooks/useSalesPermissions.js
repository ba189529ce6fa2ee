import { useCurrentUser, useIsReadOnly } from '../../../sync';

/** Mirrors the server's rules, so that screens hide what the server would refuse. */
export function useSalesPermissions() {
  const user = useCurrentUser();
  const role = useIsReadOnly() ? null : user.role;
  const isAdmin = role === 'admin';
  const canManage = isAdmin || role === 'manager';
  const canCreate = canManage || role === 'sales';

  return {
    isAdmin,
    canManage,
    canCreate,
    canEdit: (sale) => canManage || (canCreate && sale.ownerId === user.id),
    canDelete: (sale) => isAdmin || (canCreate && sale.ownerId === user.id),
  };
}
