import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord, TEST_USER } from './records';

export const FINN = buildRecord('contacts', {
  firstName: 'Finn',
  lastName: 'Berg',
  email: 'finn@molen.example',
});

/** Returns an archived mail from FINN to the test user, as a pull delivers it. */
export function buildMail(fields) {
  const { id } = buildRecord('correspondence');
  return {
    id,
    threadId: id,
    direction: 'in',
    channel: 'email',
    kind: 'personal',
    status: 'archived',
    source: 'file',
    subject: 'Plan',
    snippet: 'Shall we',
    from: FINN.email,
    fromName: 'Finn Berg',
    to: [TEST_USER.email],
    cc: [],
    replyTo: [],
    sentAt: '2026-03-03T14:30:00.000Z',
    userId: TEST_USER.id,
    contactId: FINN.id,
    contactIds: [FINN.id],
    organizationId: null,
    saleId: null,
    documentId: null,
    attachments: [],
    deliveryStatuses: [],
    ...fields,
  };
}

export function respondWithContent(network, mail, content) {
  const emptyContent = {
    subject: mail.subject,
    from: mail.fromName,
    text: '',
    quotedText: '',
    html: '',
  };
  network.respondTo('GET', `/correspondence/${mail.id}/content`, {
    body: { ...emptyContent, ...content },
  });
}

export async function pressButton(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
