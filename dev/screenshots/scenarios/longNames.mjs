import { createLinkedRecords } from '../../../e2e/support/createLinkedRecords.mjs';
import { createTestWorkspace } from '../../../e2e/support/createTestWorkspace.mjs';
import { openLink } from '../../../e2e/support/device.js';
import { getInstant } from '../../seed/dates.mjs';
import { expect, startApp, test as seededTest } from '../fixtures.mjs';

const NAMES = {
  firstName: 'Maximiliane-Theodora',
  lastName: 'van Heemskerck-Düsterwald tot Barneveld',
  organizationName: 'Koninklijke Noord-Nederlandse Scheepsbouwmaatschappij Holding',
  title: 'Renewal of the framework agreement for the northern tug fleet',
};

// A workspace of its own keeps these records out of the other scenarios.
const test = seededTest.extend({
  workspace: async ({ settings }, use) => use(await createTestWorkspace(settings)),
});
test.use({ role: 'admin' });

const selectTab = (page, name) => page.getByRole('tab', { name }).last().click();
const press = (page, name) => page.getByRole('button', { name }).last().click();

async function openApp(page, api) {
  const records = await createLinkedRecords(api, NAMES);
  await page.clock.setSystemTime(getInstant(0, '09:20'));
  await startApp(page);
  await expect(page.getByText(NAMES.title).first()).toBeAttached();
  return records;
}

test('tabs', async ({ page, api, capture }) => {
  await openApp(page, api);
  await page.getByText('Proposals to follow up').scrollIntoViewIfNeeded();
  await capture('home');
  for (const tabName of ['Relations', 'Organizations', 'Planner', 'Sales', 'Pipeline', 'Monitor']) {
    await selectTab(page, tabName);
    if (tabName === 'Pipeline') {
      await press(page, 'Show Proposal');
    }
    await capture(tabName.toLowerCase());
  }
});

test('records', async ({ page, api, capture }) => {
  const { contact, organization, activity, sale, document, query, campaign } = await openApp(
    page,
    api,
  );
  const idsByEntity = {
    organizations: organization.id,
    activities: activity.id,
    sales: sale.id,
    documents: document.id,
    queries: query.id,
    campaigns: campaign.id,
    contacts: contact.id,
  };
  for (const [entity, id] of Object.entries(idsByEntity)) {
    await openLink(page, `entente://${entity}/${id}`);
    await capture(`detail-${entity}`);
  }
  await press(page, 'More actions');
  await capture('contact-menu');
  await press(page, 'Show network');
  await press(page, /^Koninklijke.*Holding$/);
  await capture('network');
  await openLink(page, `entente://sales/${sale.id}`);
  await press(page, /^Edit$/);
  await capture('sale-editor');
});
