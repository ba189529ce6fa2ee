import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildActivity, getInstant, setCurrentTime } from '../../testing/activities';
import { buildMail } from '../../testing/mail';
import { buildRecord, TEST_COLLEAGUE } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';

const contact = buildRecord('contacts', {
  firstName: 'Bo',
  lastName: 'Smit',
  phone: '+31 (0)20 123',
});
const employer = buildRecord('organizations', { name: 'Kade' });
const formerEmployer = buildRecord('organizations', { name: 'Molen' });
const relations = {
  contacts: [contact],
  organizations: [employer, formerEmployer],
  employments: [
    buildRecord('employments', {
      contactId: contact.id,
      organizationId: employer.id,
      roleTitle: 'Buyer',
      startDate: '2023-01-01',
    }),
    buildRecord('employments', {
      contactId: contact.id,
      organizationId: formerEmployer.id,
      roleTitle: 'Planner',
      startDate: '2015-01-01',
      endDate: '2018-06-30',
    }),
  ],
};

async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

function expectActivities(network, expected) {
  return waitFor(() => expect(network.listRecords('activities')).toMatchObject(expected));
}

function openDetail(activity, { otherActivities = [], ...options } = {}) {
  return renderApp({
    records: { ...relations, activities: [...otherActivities, activity] },
    route: ['ActivityDetail', { id: activity.id }],
    ...options,
  });
}

beforeEach(() => setCurrentTime('2027-03-08T09:05'));
afterEach(() => jest.useRealTimers());

describe('editor', () => {
  const openEditor = (initialValues, records = relations) =>
    renderApp({ records, route: ['ActivityEditor', { initialValues }] });

  async function saveWithSubject(subject) {
    await fireEvent.changeText(await screen.findByLabelText('Subject'), subject);
    await press('Save');
  }

  test('requires a subject', async () => {
    await openEditor({});

    await saveWithSubject('  ');

    expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
  });

  test('names an activity without a subject after its type and contact', async () => {
    const { network } = await openEditor({ type: 'meeting', contactId: contact.id });
    await screen.findByPlaceholderText('Meeting with Bo Smit');

    await press('Save');

    await expectActivities(network, [{ subject: 'Meeting with Bo Smit' }]);
  });

  test('requires a subject for a task with a contact', async () => {
    await openEditor({ type: 'task', contactId: contact.id });

    await saveWithSubject('');

    expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
  });

  test('links a new activity with a contact to their current employer', async () => {
    const { network } = await openEditor({ contactId: contact.id });

    await saveWithSubject('Prices');

    await expectActivities(network, [{ contactId: contact.id, organizationId: employer.id }]);
  });

  test('stores a custom type beside a built-in one', async () => {
    const demo = buildRecord('activity-types', { name: 'Demo', icon: 'presentation' });
    const { network } = await openEditor({}, { 'activity-types': [demo] });

    await press('Demo', 'radio');
    await saveWithSubject('Sensors');

    await expectActivities(network, [{ type: 'meeting', customTypeId: demo.id, durationMin: 60 }]);
  });

  test('offers a next step after logging an activity', async () => {
    await openEditor({ contactId: contact.id, done: true });

    await saveWithSubject('Met at the fair');

    expect(await screen.findByText('Nothing else is planned with Bo Smit.')).toBeOnTheScreen();
  });

  test('adds an attendee', async () => {
    const { network } = await openEditor({});

    await press('More details');
    await press('Add attendee');
    await fireEvent.press(await screen.findByText('Bo Smit'));
    await saveWithSubject('Kick-off');

    await expectActivities(network, [{ attendeeIds: [contact.id] }]);
  });

  test('sends only the changed field of an existing activity', async () => {
    const activity = buildActivity();
    const { network } = await renderApp({
      records: { activities: [activity] },
      route: ['ActivityEditor', { id: activity.id }],
    });

    await saveWithSubject('Renewal');

    await expectActivities(network, [{ subject: 'Renewal' }]);
    const [{ body }] = network.listRequests('PATCH', `/activities/${activity.id}`);
    expect(Object.keys(body).sort()).toEqual(['subject', 'updatedAt']);
  });
});

describe('marking done', () => {
  test('can be undone', async () => {
    const { network } = await openDetail(buildActivity());

    await press('Mark done');
    await expectActivities(network, [{ done: true, doneAt: expect.any(String) }]);
    await press('Undo');

    await expectActivities(network, [{ done: false, doneAt: null }]);
  });

  test('offers a next step when nothing else is planned with the contact', async () => {
    const { network } = await openDetail(buildActivity({ contactId: contact.id }));

    await press('Mark done');
    await press('Tomorrow', 'radio');
    await press('Plan next step');

    await expectActivities(network, [
      { done: true },
      { subject: 'Follow up with Bo Smit', contactId: contact.id, startAt: getInstant(1, '09:00') },
    ]);
  });

  test('offers no next step when one is planned', async () => {
    await openDetail(buildActivity({ contactId: contact.id }), {
      otherActivities: [buildActivity({ contactId: contact.id, startAt: getInstant(5) })],
    });

    await press('Mark done');

    expect(await screen.findByText('Marked as done')).toBeOnTheScreen();
    expect(screen.queryByText('What’s the next step?')).toBeNull();
  });
});

describe('detail', () => {
  test('reschedules without dragging and keeps the time of day', async () => {
    const { network } = await openDetail(buildActivity());

    await press('Reschedule');
    await press(/A week later/);

    await expectActivities(network, [{ startAt: getInstant(7) }]);
  });

  test("hides Delete on a colleague's activity", async () => {
    await openDetail(buildActivity({ ownerId: TEST_COLLEAGUE.id }));

    await press('More actions');

    expect(await screen.findByText('Plan a follow-up')).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
  });

  test('says that a deleted activity is gone', async () => {
    await renderApp({ route: ['ActivityDetail', { id: 'deleted' }] });

    expect(await screen.findByText('This activity is no longer here')).toBeOnTheScreen();
  });

  test('briefs on the career, last conversations and open tasks while offline', async () => {
    const links = { contactId: contact.id };
    await openDetail(buildActivity(links), {
      isOnline: false,
      otherActivities: [
        buildActivity({ ...links, startAt: getInstant(-9), done: true, notes: 'Wants a discount' }),
        buildActivity({ ...links, type: 'task', subject: 'Send prices', startAt: getInstant(2) }),
      ],
    });

    expect(await screen.findByText('Buyer · Kade')).toBeOnTheScreen();
    expect(await screen.findByText('Was Planner at Molen, 2015–2018')).toBeOnTheScreen();
    expect(await screen.findByText('Wants a discount')).toBeOnTheScreen();
    expect(await screen.findByText('Send prices')).toBeOnTheScreen();
  });
});

describe('on a contact', () => {
  const openContact = (options) =>
    renderApp({ records: relations, route: ['ContactDetail', { id: contact.id }], ...options });

  test('the timeline includes what the contact attended', async () => {
    await openContact({
      records: {
        ...relations,
        activities: [buildActivity({ attendeeIds: [contact.id], startAt: getInstant(3) })],
      },
    });

    await press('Timeline', 'tab');

    expect(await screen.findByText('Contract review')).toBeOnTheScreen();
  });

  const buildContactMail = (fields) => buildMail({ contactIds: [contact.id], ...fields });

  test('the timeline has mail between the activities, by time', async () => {
    const buildDoneActivity = (subject, dayOffset) =>
      buildActivity({ subject, contactId: contact.id, done: true, startAt: getInstant(dayOffset) });
    await openContact({
      records: {
        ...relations,
        activities: [buildDoneActivity('Step 1', -3), buildDoneActivity('Step 3', -1)],
        correspondence: [buildContactMail({ subject: 'Step 2', sentAt: getInstant(-2) })],
      },
    });

    await press('Timeline', 'tab');

    const actual = (await screen.findAllByText(/^Step/)).map((title) => title.props.children);
    expect(actual).toEqual(['Step 3', 'Step 2', 'Step 1']);
  });

  test('the timeline leaves out automatic replies', async () => {
    const correspondence = [
      buildContactMail({ subject: 'Delivery dates' }),
      buildContactMail({ subject: 'Out of office', kind: 'automatic' }),
    ];
    await openContact({ records: { ...relations, correspondence } });

    await press('Timeline', 'tab');

    expect(await screen.findByText('Delivery dates')).toBeOnTheScreen();
    expect(screen.queryByText('Out of office')).toBeNull();
  });

  test('Call dials the number without its trunk prefix', async () => {
    const { platform } = await openContact();

    await press('Call');

    expect(platform.openUrl).toHaveBeenCalledWith('tel:+3120123');
    expect(await screen.findByText('Log this call?')).toBeOnTheScreen();
  });

  test('a call is logged with its notes', async () => {
    const { network } = await openContact();

    await press('Call');
    const sheet = within(await screen.findByLabelText('Log this call?'));
    await fireEvent.changeText(sheet.getByLabelText('Notes'), 'Agreed on May');
    await press('Log call');

    await expectActivities(network, [
      { type: 'call', done: true, notes: 'Agreed on May', organizationId: employer.id },
    ]);
  });

  test('notes that were dismissed come back with Undo', async () => {
    await openContact();
    await press('Call');
    await fireEvent.changeText(await screen.findByLabelText('Notes'), 'Agreed on May');
    await press('Don’t log');

    await press('Undo');

    expect(await screen.findByDisplayValue('Agreed on May')).toBeOnTheScreen();
  });

  test('a call that does not start is not offered for logging', async () => {
    await openContact({
      prepare: ({ platform }) => platform.openUrl.mockRejectedValue(new Error('no handler')),
    });

    await press('Call');

    expect(await screen.findByText(/didn’t start/)).toBeOnTheScreen();
    expect(screen.queryByText('Log this call?')).toBeNull();
  });
});
