import { getContactName } from '../../components';
import { getEmploymentStatus } from './period';

const CALL_DURATION_MIN = 15;

function buildEmailFields(contact, { moveEmailToOther, newEmail }) {
  const movesEmail = moveEmailToOther && contact.email !== '' && contact.email !== newEmail;
  return {
    ...(movesEmail && {
      email: '',
      otherEmails: [...new Set([...contact.otherEmails, contact.email])],
    }),
    ...(newEmail && { email: newEmail }),
  };
}

/**
 * Turns the values of the Changed jobs form into the request for the server, and the effects that
 * show its result on this device until it has been sent.
 *
 * @returns {{title: string, path: string, body: object, effects: object[]}} For `runAction`.
 */
export function buildJobChange({ contact, employments, values, suggestionId, createUuid }) {
  const name = getContactName(contact);
  const endedEmployment = employments.find(({ id }) => id === values.endedEmploymentId);
  const body = {
    moveEmailToOther: values.moveEmailToOther,
    ...(values.newEmail && { newEmail: values.newEmail }),
  };
  const effects = [
    {
      entity: 'contacts',
      id: contact.id,
      type: 'update',
      fields: buildEmailFields(contact, values),
    },
  ];

  function addEffect(entity, type, { id, ...fields }) {
    effects.push({ entity, id, type, fields });
  }

  if (endedEmployment) {
    body.endedEmployment = { id: endedEmployment.id, endDate: values.endDate };
    addEffect('employments', 'update', {
      ...body.endedEmployment,
      ...(values.organizationId && { isPrimary: false }),
    });
  }

  if (values.organizationId) {
    const { organizationId, roleTitle, startDate } = values;
    body.newEmployment = { id: createUuid(), organizationId, roleTitle, startDate };
    const keepsPrimary = employments.some(
      (employment) =>
        employment !== endedEmployment &&
        employment.isPrimary &&
        getEmploymentStatus(employment, startDate) !== 'past',
    );
    addEffect('employments', 'create', {
      ...body.newEmployment,
      contactId: contact.id,
      isPrimary: !keepsPrimary,
    });
  }

  if (endedEmployment && values.successorId) {
    const { organizationId, roleTitle } = endedEmployment;
    const successor = { contactId: values.successorId, roleTitle, startDate: values.endDate };
    body.successor = { ...successor, employmentId: createUuid() };
    addEffect('employments', 'create', {
      ...successor,
      id: body.successor.employmentId,
      organizationId,
    });
  }

  if (values.plansCall) {
    const subject = `Call ${name} about the job change`;
    body.call = { id: createUuid(), subject, startAt: values.callStartAt };
    addEffect('activities', 'create', {
      ...body.call,
      type: 'call',
      durationMin: CALL_DURATION_MIN,
      contactId: contact.id,
      organizationId: values.organizationId,
    });
  }

  if (suggestionId) {
    body.suggestionId = suggestionId;
    addEffect('job-suggestions', 'update', { id: suggestionId, status: 'accepted' });
  }

  return {
    title: `${name} changed jobs`,
    path: `/contacts/${contact.id}/change-job`,
    body,
    effects,
  };
}
