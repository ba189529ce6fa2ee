import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/interactions';
import { recordQueryPlans } from '../../../testing/recordQueryPlans';
import { buildRecord, TEST_COLLEAGUE, TEST_WORKSPACE } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';

const kade = buildRecord('organizations', { name: 'Kade' });
const molen = buildRecord('organizations', { name: 'Molen', ownerId: TEST_COLLEAGUE.id });

function buildFeed(organization, fields) {
  const url = `https://${organization.name.toLowerCase()}.example`;
  return buildRecord('feeds', {
    organizationId: organization.id,
    url,
    network: 'website',
    title: '',
    status: 'active',
    ownerId: undefined,
    createdBy: organization.ownerId,
    ...fields,
  });
}

function buildPost(feed, title) {
  return buildRecord('posts', {
    feedId: feed.id,
    title,
    text: '',
    url: `${feed.url}/1`,
    publishedAt: '2026-01-05T09:00:00Z',
  });
}

const kadeFeed = buildFeed(kade);
const molenFeed = buildFeed(molen, {
  status: 'dead',
  statusMessage: 'The site has removed this feed.',
  failingSince: '2026-01-06T09:00:00Z',
});
const meeting = buildRecord('activities', {
  type: 'meeting',
  subject: 'Review',
  organizationId: kade.id,
  startAt: '2099-01-01T09:00:00Z',
});
const records = {
  workspaces: [{ ...TEST_WORKSPACE, feedsEnabled: true }],
  organizations: [kade, molen],
  activities: [meeting],
  feeds: [kadeFeed, molenFeed],
  posts: [buildPost(kadeFeed, 'New quay'), buildPost(molenFeed, 'New mill')],
};

test('the stream starts with the posts of my relations', async () => {
  await renderApp({ records, route: ['Social'] });
  await screen.findByText('New quay');
  expect(screen.queryByText('New mill')).toBeNull();

  await pressButton('Everyone’s');
  expect(await screen.findByText('New mill')).toBeOnTheScreen();
});

test.each([
  ['Log', 'Post: New quay'],
  ['Follow up', 'Follow up: New quay'],
])('"%s" opens an activity about the post', async (buttonName, expected) => {
  await renderApp({ records, route: ['Social'] });
  await pressButton(buttonName);
  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(expected);
});

test('the meeting brief has the latest posts, offline', async () => {
  await renderApp({ records, route: ['ActivityDetail', { id: meeting.id }], isOnline: false });
  expect(await screen.findByText('New quay')).toBeOnTheScreen();
});

test('a dead feed shows its status on the record', async () => {
  await renderApp({ records, route: ['OrganizationDetail', { id: molen.id }] });
  expect(
    await screen.findByRole('button', { name: /The site has removed this feed.*Stopped/ }),
  ).toBeOnTheScreen();
});

test('a colleague’s feed cannot be unfollowed', async () => {
  await renderApp({ records, route: ['Feeds'] });
  await pressButton(/Molen/);
  await screen.findByText('Check now');
  expect(screen.queryByText('Unfollow')).toBeNull();
});

test('a network without feeds is refused', async () => {
  await renderApp({ records, route: ['FeedEditor', { entity: 'organizations', id: kade.id }] });
  await fireEvent.changeText(await screen.findByLabelText('Address'), 'x.com/kade');
  await pressButton('Follow');
  expect(await screen.findByText('X doesn’t publish a feed.')).toBeOnTheScreen();
});

test('only an admin gets the switch', async () => {
  await renderApp({ route: ['Feeds'], role: 'manager' });
  await screen.findByText(/An administrator can switch them on/);
  expect(screen.queryByRole('switch')).toBeNull();
});

test('no query scans contacts or organizations, or posts without an index', async () => {
  let listPlanSteps;
  const { navigate } = await renderApp({
    records,
    route: ['Social'],
    prepare: ({ platform }) => (listPlanSteps = recordQueryPlans(platform)),
  });
  await screen.findByText('New quay');
  await navigate('OrganizationDetail', { id: molen.id });
  await screen.findByText('New mill');

  const steps = await listPlanSteps(/posts AS|job_suggestions AS|acquaintances AS/);
  expect(steps).not.toHaveLength(0);
  expect(steps.filter((step) => /^SCAN \w+$/.test(step))).toEqual([]);
});
