/** Colleagues change a contact and her employment, and end at the values that the seed gave them. */
export async function seed(context) {
  const { sanne, daan, manager } = context.clients;
  const contact = await sanne.getRecord('contacts', context.findContact('Mira Okafor').id);
  const { id } = context.employments.find(
    ({ contactId, isPrimary }) => contactId === contact.id && isPrimary,
  );
  const employment = await sanne.getRecord('employments', id);
  const { mobilePhone, labels } = contact;

  const changedContact = await daan.updateRecord('contacts', contact, {
    mobilePhone: '+31 6 5550 0107',
    labels: [context.findLabel('Prospect').id],
  });
  const changedEmployment = await daan.updateRecord('employments', employment, {
    roleTitle: 'Operations manager',
  });
  await manager.updateRecord('employments', changedEmployment, { roleTitle: employment.roleTitle });
  await sanne.updateRecord('contacts', changedContact, { mobilePhone, labels });
}
