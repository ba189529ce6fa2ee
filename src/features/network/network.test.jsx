import { screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { pressButton } from '../../testing/interactions';
import { buildConnection, buildJob, buildPerson } from '../../testing/network';
import { recordQueryPlans } from '../../testing/recordQueryPlans';
import { buildRecord, TEST_COLLEAGUE, TEST_USER } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { getToday } from '../../utils/format';
import { findIntroductions } from './introductions/findIntroductions';
import { createNode } from './nodeTypes';

const kade = buildRecord('organizations', { name: 'Kade' });
const molen = buildRecord('organizations', { name: 'Molen' });
const ana = buildPerson('Ana', 'Berg');
const bo = buildPerson('Bo', 'Smit');
const cas = buildPerson('Cas', 'Kok');
const relations = { organizations: [kade, molen], contacts: [ana, bo, cas] };
const formerColleagueJobs = [
  buildJob(ana, kade, '2018-06-01', '2025-02-28'),
  buildJob(bo, kade, '2020-01-01'),
];
const buildAcquaintance = (contact, user) =>
  buildRecord('acquaintances', { contactId: contact.id, userId: user.id, since: null });
const getDaysAgo = (dayCount) => subDays(new Date(), dayCount).toISOString();

describe('connections', () => {
  const records = { ...relations, connections: [buildConnection(kade, 'supplier', molen)] };

  test.each([
    ['Kade is a supplier of Molen', kade],
    ['Molen is a customer of Kade', molen],
  ])('reads "%s" from that end', async (expected, { id }) => {
    await renderApp({ records, route: ['OrganizationDetail', { id, tab: 'connections' }] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('refuses a connection that exists from the other end', async () => {
    const subject = { type: 'org', id: molen.id };
    await renderApp({ records, route: ['ConnectionEditor', { subject }] });
    await pressButton(/^Organization/);
    await pressButton(/Kade/);
    await pressButton(/^Kind of connection/);
    await userEvent.press(await screen.findByRole('radio', { name: /^Customer of/ }));

    await pressButton('Save');

    expect(await screen.findByText(/already connected in this way/)).toBeOnTheScreen();
  });
});

describe('network monitor', () => {
  const route = ['Network', { type: 'contact', id: ana.id }];
  const records = { ...relations, employments: formerColleagueJobs };

  test('explains a former colleague on the second level, offline', async () => {
    await renderApp({ records, route, isOnline: false });

    await pressButton('Bo Smit');

    expect(screen.getByText('Worked with Ana Berg at Kade, 2020–2025')).toBeOnTheScreen();
  });

  test('leaves out past employments on request', async () => {
    await renderApp({ records, route });

    await pressButton('Current only');

    expect(await screen.findByText('Nothing of this kind')).toBeOnTheScreen();
  });

  test('does not describe a future employment as current', async () => {
    const employments = [buildJob(ana, kade, '2999-01-01')];
    await renderApp({ records: { ...relations, employments }, route });

    await pressButton('Kade');

    expect(screen.getByText(/^Ana Berg starts at Kade.* on .*2999/)).toBeOnTheScreen();
  });

  test('leaves a future employment out of the current links', async () => {
    const employments = [buildJob(ana, kade, '2999-01-01')];
    await renderApp({ records: { ...relations, employments }, route });

    await pressButton('Current only');

    expect(await screen.findByText('Nothing of this kind')).toBeOnTheScreen();
  });

  test('collapses a large staff into a group that opens the list', async () => {
    const staff = Array.from({ length: 126 }, (_, index) => buildPerson('Kim', `${100 + index}`));
    const employments = staff.map((contact) => buildJob(contact, kade));
    await renderApp({
      records: { organizations: [kade], contacts: staff, employments },
      route: ['Network', { type: 'org', id: kade.id }],
    });

    await pressButton('120 more around Kade');

    expect(await screen.findByRole('button', { name: 'Centre on Kim 100' })).toBeOnTheScreen();
  });
});

describe('introductions', () => {
  async function findSentences(target, records, options) {
    const { getAccount } = await renderApp({ records: { ...relations, ...records }, ...options });
    const paths = await findIntroductions(getAccount().database, {
      target,
      userId: TEST_USER.id,
      today: getToday(),
      inTouchSince: getDaysAgo(90),
    });
    return paths.map(({ steps }) => steps.map(({ sentence }) => sentence));
  }

  test('explains each step from a colleague to an organization', async () => {
    const actual = await findSentences(createNode('org', molen), {
      employments: [...formerColleagueJobs, buildJob(ana, molen, '2025-03-01')],
      connections: [buildConnection(bo, 'mentor', cas)],
      acquaintances: [buildAcquaintance(cas, TEST_COLLEAGUE)],
    });

    expect(actual).toEqual([
      [
        'Daan Mulder knows Cas Kok',
        'Cas Kok is mentored by Bo Smit',
        'Bo Smit worked with Ana Berg at Kade, 2020–2025',
        'Ana Berg works at Molen',
      ],
    ]);
  });

  test('puts the shorter path first', async () => {
    const actual = await findSentences(createNode('contact', ana), {
      connections: [buildConnection(bo, 'friend', ana)],
      acquaintances: [buildAcquaintance(bo, TEST_USER), buildAcquaintance(ana, TEST_COLLEAGUE)],
    });

    expect(actual).toEqual([
      ['Daan Mulder knows Ana Berg'],
      ['You know Bo Smit', 'Bo Smit is a friend of Ana Berg'],
    ]);
  });

  test('starts only from people with whom the team is still in touch', async () => {
    const startAt = getDaysAgo(3);
    const actual = await findSentences(createNode('contact', ana), {
      contacts: [
        ana,
        { ...bo, lastActivityAt: startAt },
        { ...cas, lastActivityAt: getDaysAgo(100) },
      ],
      connections: [buildConnection(bo, 'friend', ana), buildConnection(cas, 'friend', ana)],
      activities: [
        buildRecord('activities', { type: 'call', contactId: bo.id, done: true, startAt }),
      ],
    });

    expect(actual).toEqual([
      ['You were in touch with Bo Smit 3 days ago', 'Bo Smit is a friend of Ana Berg'],
    ]);
  });

  test('never goes through a competitor', async () => {
    const actual = await findSentences(createNode('org', molen), {
      employments: [buildJob(bo, kade)],
      connections: [buildConnection(kade, 'competitor', molen)],
      acquaintances: [buildAcquaintance(bo, TEST_USER)],
    });

    expect(actual).toEqual([]);
  });

  test('reads the large tables only through indexes', async () => {
    let listPlanSteps;
    await findSentences(
      createNode('contact', ana),
      { employments: formerColleagueJobs },
      { prepare: ({ platform }) => (listPlanSteps = recordQueryPlans(platform)) },
    );

    const steps = await listPlanSteps(/WITH (origin|search)|employerId/);

    expect(steps).toContainEqual(expect.stringContaining('employments_organization'));
    const scanPattern = /^SCAN (contact|organization|employment|connection|activit|acquaintance)/;
    expect(steps.filter((step) => scanPattern.test(step))).toEqual([]);
  });

  test('adds shared acquaintances to the brief of a meeting', async () => {
    const fields = {
      type: 'meeting',
      subject: 'Intake',
      contactId: ana.id,
      startAt: getDaysAgo(-1),
    };
    const meeting = buildRecord('activities', fields);
    await renderApp({
      records: {
        ...relations,
        activities: [meeting],
        connections: [buildConnection(bo, 'friend', ana)],
        acquaintances: [buildAcquaintance(bo, TEST_USER)],
      },
      route: ['ActivityDetail', { id: meeting.id }],
    });

    expect(
      await screen.findByText('Bo Smit is a friend of Ana Berg. You know Bo Smit.'),
    ).toBeOnTheScreen();
  });
});
