// These mirror the server's rules, so that screens hide what the server would refuse.

export function canDeleteRecord(user, record) {
  return user.role === 'admin' || (record.ownerId ?? record.createdBy) === user.id;
}

export function canChangeOwner(user, record) {
  return user.role === 'admin' || user.role === 'manager' || record.ownerId === user.id;
}
