export async function seed(context) {
  await context.createRecords('labels', [{ name: 'Key account', color: 'danger' }]);
  // The other labels come with a new workspace.
  context.labels = await context.clients.admin.listRecords('labels');
  context.activityTypes = await context.createRecords('activity-types', [
    { name: 'Site visit', icon: 'map-marker-outline' },
    { name: 'Demo', icon: 'presentation' },
  ]);
}
