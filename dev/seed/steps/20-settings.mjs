export async function seed(context) {
  context.labels = await context.createRecords('labels', [
    { name: 'Customer', color: 'success' },
    { name: 'Prospect', color: 'primary' },
    { name: 'Partner', color: 'warning' },
    { name: 'Supplier', color: 'neutral' },
    { name: 'Decision maker', color: 'info' },
    { name: 'Key account', color: 'danger' },
    { name: 'Newsletter', color: 'neutral' },
  ]);
  context.activityTypes = await context.createRecords('activity-types', [
    { name: 'Site visit', icon: 'map-marker-outline' },
    { name: 'Demo', icon: 'presentation' },
  ]);
}
