export const OPEN_STAGES = ['lead', 'proposal', 'negotiation'];
export const STAGES = [...OPEN_STAGES, 'won', 'lost'];

/** `probability` is forced by a closed stage, and suggested by an open one. */
export const STAGE_DETAILS = {
  lead: { label: 'Lead', icon: 'lightbulb-outline', tone: 'info', probability: 10 },
  proposal: { label: 'Proposal', icon: 'file-document-outline', tone: 'primary', probability: 50 },
  negotiation: {
    label: 'Negotiation',
    icon: 'handshake-outline',
    tone: 'warning',
    probability: 75,
  },
  won: { label: 'Won', icon: 'trophy-outline', tone: 'success', probability: 100 },
  lost: { label: 'Lost', icon: 'close-circle-outline', tone: 'danger', probability: 0 },
};

export const STAGE_OPTIONS = STAGES.map((stage) => ({ value: stage, ...STAGE_DETAILS[stage] }));

export function isOpenStage(stage) {
  return OPEN_STAGES.includes(stage);
}

/**
 * Returns the probability that `sale` has once it is in `stage`. Between open stages, a suggested
 * probability follows the stage, and one that the user chose stays.
 */
export function getProbabilityInStage(sale, stage) {
  if (!isOpenStage(stage)) {
    return STAGE_DETAILS[stage].probability;
  }
  if (!isOpenStage(sale.stage)) {
    return sale.openProbability;
  }
  const isSuggested = sale.probability === STAGE_DETAILS[sale.stage].probability;
  return isSuggested ? STAGE_DETAILS[stage].probability : sale.probability;
}

/**
 * Returns the fields that move `sale` to `stage`. The instants come from the phone, so that an
 * edit made offline does not get the time of its replay.
 */
export function buildStageChange(sale, stage, { now, closedAt = now, lostReason = '' }) {
  const isOpen = isOpenStage(stage);
  return {
    stage,
    probability: getProbabilityInStage(sale, stage),
    openProbability: isOpenStage(sale.stage) && !isOpen ? sale.probability : sale.openProbability,
    stageChangedAt: now,
    closedAt: isOpen ? null : closedAt,
    lostReason: stage === 'lost' ? lostReason : '',
  };
}

/** Returns the fields that undo a stage change of `sale`. */
export function pickStageFields({ stage, probability, stageChangedAt, closedAt, lostReason }) {
  return { stage, probability, stageChangedAt, closedAt, lostReason };
}

/** Returns the stage history, with the entry of a stage change that has not synced yet. */
export function completeStageHistory({ stageHistory, stage, stageChangedAt }) {
  return stageHistory.at(-1)?.stage === stage
    ? stageHistory
    : [...stageHistory, { stage, enteredAt: stageChangedAt }];
}

const MILLISECONDS_PER_DAY = 86_400_000;

/**
 * Returns the stages that `sale` has been in, oldest first, with the whole days spent in each. A
 * closed stage has the closing date and no `dayCount`.
 */
export function listStagePeriods(sale, now) {
  const entries = completeStageHistory(sale).map((entry, index, history) =>
    index === history.length - 1 && sale.closedAt ? { ...entry, enteredAt: sale.closedAt } : entry,
  );
  return entries.map(({ stage, enteredAt }, index) => {
    const leftAt = entries[index + 1]?.enteredAt ?? now;
    const elapsedDays = (Date.parse(leftAt) - Date.parse(enteredAt)) / MILLISECONDS_PER_DAY;
    const dayCount = isOpenStage(stage) ? Math.max(0, Math.floor(elapsedDays)) : null;
    return { stage, enteredAt, dayCount };
  });
}
