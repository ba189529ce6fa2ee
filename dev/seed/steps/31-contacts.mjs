import {
  FEATURED_CONTACTS,
  FIRST_NAMES,
  LAST_NAMES,
  OTHER_ROLES,
  SENIOR_ROLES,
} from '../data/people.mjs';
import { getDate } from '../dates.mjs';
import { createPhoneNumber, createSlug, getDomain } from '../text.mjs';

const CONTACT_COUNT = 250;

function generateJobs(context, random, employer, roleTitle) {
  let startOffset = -random.getInteger(380, 2500);
  const jobs = [[employer.name, roleTitle, startOffset]];
  const otherOrganizations = context.organizations.filter(({ id }) => id !== employer.id);
  const pastJobCount = random.pickItem([0, 0, 1, 1, 2]);
  for (let index = 0; index < pastJobCount; index += 1) {
    const endOffset = startOffset - random.getInteger(1, 45);
    startOffset = endOffset - random.getInteger(500, 2000);
    const organization = random.pickItem(otherOrganizations);
    jobs.push([organization.name, random.pickItem(OTHER_ROLES), startOffset, endOffset]);
  }
  return jobs;
}

/** Gives every organization one senior contact, then spreads the remaining people at random. */
function generatePeople(context, random) {
  const { organizations } = context;
  return Array.from({ length: CONTACT_COUNT - FEATURED_CONTACTS.length }, (_, index) => {
    const isSenior = index < organizations.length;
    const employer = isSenior ? organizations[index] : random.pickItem(organizations);
    const roleTitle = isSenior ? 'Managing director' : random.pickItem(OTHER_ROLES);
    return {
      // The two lists differ in length, so no pair repeats within CONTACT_COUNT.
      firstName: FIRST_NAMES[(index * 7) % FIRST_NAMES.length],
      lastName: LAST_NAMES[index % LAST_NAMES.length],
      optOut: random.getBoolean(0.04),
      hasNoEmail: random.getBoolean(0.04),
      jobs: generateJobs(context, random, employer, roleTitle),
    };
  });
}

function buildContact(context, random, person) {
  const { firstName, lastName, notes = '', optOut = false, hasNoEmail } = person;
  const [[employerName, roleTitle]] = person.jobs;
  const { address, postcode, city, country, labels, ownerId } =
    context.findOrganization(employerName);
  const mailbox = `${createSlug(firstName)}.${createSlug(lastName)}`;
  const labelIds = [labels[0]];
  if (SENIOR_ROLES.includes(roleTitle)) {
    labelIds.push(context.findLabel('Decision maker').id);
  } else if (random.getBoolean(0.5)) {
    labelIds.push(context.findLabel('Newsletter').id);
  }

  return {
    firstName,
    lastName,
    email: hasNoEmail ? '' : `${mailbox}@${getDomain(employerName)}`,
    phone: createPhoneNumber(city, random),
    mobilePhone: country === 'NL' ? `+31 6 5550 ${random.getInteger(1000, 9999)}` : '',
    address,
    postcode,
    city,
    country,
    labels: labelIds,
    notes,
    optOut,
    ownerId,
  };
}

function buildEmployments(context, contact, jobs) {
  return jobs.map(([organizationName, roleTitle, startOffset, endOffset], index) => ({
    contactId: contact.id,
    organizationId: context.findOrganization(organizationName).id,
    roleTitle,
    startDate: getDate(startOffset),
    endDate: endOffset === undefined ? null : getDate(endOffset),
    isPrimary: index === 0,
  }));
}

export async function seed(context, random) {
  const people = [...FEATURED_CONTACTS, ...generatePeople(context, random)];
  context.contacts = await context.createRecords(
    'contacts',
    people.map((person) => buildContact(context, random, person)),
  );

  context.employments = [];
  for (const [index, contact] of context.contacts.entries()) {
    const client = context.getClient(contact.ownerId);
    for (const fields of buildEmployments(context, contact, people[index].jobs)) {
      context.employments.push(await client.createRecord('employments', fields));
    }
  }
}
