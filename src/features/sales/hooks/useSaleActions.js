import { useNavigation } from '@react-navigation/native';
import { addBusinessDays } from 'date-fns';

import { showErrorToast } from '../../../components';
import { showToast } from '../../../design-system';
import { useAccount, useRecordWriter } from '../../../sync';
import { formatCount, formatDay, getToday, parseDate, toDateString } from '../../../utils/format';
import { useActivityActions } from '../../activities';
import { selectOpenActivities } from '../queries/saleDetail';
import { buildStageChange, pickStageFields, STAGE_DETAILS } from '../rules/stages';

export function getActivityLinks(sale) {
  return { saleId: sale.id, organizationId: sale.organizationId, contactId: sale.contactId };
}

function describeStageChange(stage) {
  const { label } = STAGE_DETAILS[stage];
  return stage === 'won' || stage === 'lost'
    ? `Marked as ${label.toLowerCase()}`
    : `Moved to ${label}`;
}

/** Returns what any screen can do with a sale. All of it works offline and reports its outcome. */
export function useSaleActions() {
  const navigation = useNavigation();
  const { database } = useAccount();
  const { runAction, updateRecord } = useRecordWriter();
  const { startCall } = useActivityActions();

  async function updateWithUndo(sale, fields, undoFields, message) {
    try {
      const updatedSale = await updateRecord('sales', sale, fields);
      showToast({
        message,
        onUndo: () => updateRecord('sales', updatedSale, undoFields).catch(showErrorToast),
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  /** `closing` holds `closedAt` and `lostReason` for a closed stage. */
  function changeStage(sale, stage, closing) {
    const fields = buildStageChange(sale, stage, { now: new Date().toISOString(), ...closing });
    return updateWithUndo(sale, fields, pickStageFields(sale), describeStageChange(stage));
  }

  function setFollowUpDate(sale, followUpDate) {
    const message = followUpDate ? `Follow-up: ${formatDay(followUpDate)}` : 'Follow-up removed';
    return updateWithUndo(sale, { followUpDate }, { followUpDate: sale.followUpDate }, message);
  }

  /** Moves the follow-up to the first working day after today, or after its date if that is later. */
  function snoozeFollowUp(sale) {
    const today = getToday();
    const startDate = sale.followUpDate > today ? sale.followUpDate : today;
    return setFollowUpDate(sale, toDateString(addBusinessDays(parseDate(startDate), 1)));
  }

  async function reassignSales(sales, owner) {
    const ids = sales.map((sale) => sale.id);
    const previousOwnerIds = new Map(sales.map((sale) => [sale.id, sale.ownerId]));
    const toEffect = (entity, id) => ({
      entity,
      id,
      type: 'update',
      fields: { ownerId: owner.id },
    });
    const subject = sales.length === 1 ? sales[0].title : formatCount(sales.length, 'sale');
    try {
      const activities = (await selectOpenActivities(database, ids)).filter(
        (activity) => activity.ownerId === previousOwnerIds.get(activity.saleId),
      );
      await runAction({
        title: `Hand ${subject} to ${owner.name}`,
        path: '/sales/reassign',
        body: { ids, ownerId: owner.id },
        effects: [
          ...ids.map((id) => toEffect('sales', id)),
          ...activities.map((activity) => toEffect('activities', activity.id)),
        ],
      });
      showToast({ message: `${subject} handed to ${owner.name}` });
    } catch (error) {
      showErrorToast(error);
    }
  }

  function openActivityEditor(sale, values) {
    navigation.navigate('ActivityEditor', {
      initialValues: { ...getActivityLinks(sale), ...values },
    });
  }

  return {
    changeStage,
    setFollowUpDate,
    snoozeFollowUp,
    reassignSales,
    openSale: (sale) => navigation.push('SaleDetail', { id: sale.id }),
    callContact: (sale) => startCall({ phoneNumber: sale.phoneNumber, ...getActivityLinks(sale) }),
    logActivity: (sale) => openActivityEditor(sale, { done: true }),
    planActivity: (sale) => openActivityEditor(sale),
  };
}
