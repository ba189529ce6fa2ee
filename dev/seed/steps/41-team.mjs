import { getInstant } from '../dates.mjs';
import { createLogoFile } from '../files.mjs';

/** Adds the logo, an open invitation, and work that colleagues assign to Sanne. */
export async function seed(context) {
  const { admin, daan, manager, sanne } = context.clients;
  const ownerId = sanne.user.id;

  const logoForm = new FormData();
  logoForm.append('file', createLogoFile());
  await admin.put('/workspace-logo', logoForm);
  await admin.post('/invitations', {
    email: 'lars@kompas.example',
    name: 'Lars Hoekstra',
    role: 'sales',
  });

  const daansContacts = context.contacts.filter((contact) => contact.ownerId === daan.user.id);
  const ids = daansContacts.slice(-3).map((contact) => contact.id);
  const { changes } = await daan.post('/contacts/bulk-update', { ids, ownerId });
  for (const { record } of changes) {
    Object.assign(context.contacts.find((contact) => contact.id === record.id) ?? {}, record);
  }
  const { items: earlierNotifications } = await sanne.get('/notifications');
  await sanne.post('/notifications/mark-read', { ids: earlierNotifications.map(({ id }) => id) });

  await daan.createRecord('activities', {
    type: 'call',
    subject: 'Introduce yourself as the new account manager',
    startAt: getInstant(3, '11:00'),
    contactId: ids[0],
    ownerId,
  });
  await manager.createRecord('activities', {
    type: 'task',
    subject: 'Prepare the quarterly review',
    startAt: getInstant(2, '15:00'),
    organizationId: context.findOrganization('Halden Marine').id,
    ownerId,
  });
}
