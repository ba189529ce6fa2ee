package sale

import (
	"slices"

	"entente/server/internal/database"
)

const (
	wonProbability  = 100
	lostProbability = 0
	// reopenedProbability is restored to a sale that was created closed.
	reopenedProbability = 50
	// proposalProbability is what the app suggests for StageProposal.
	proposalProbability = 50
)

// AdvanceToProposal moves a lead to StageProposal at changedAt, and leaves a later stage alone. A
// probability that nobody has changed moves along, as it does in the app.
func (s *Sale) AdvanceToProposal(changedAt database.Instant) {
	if s.Stage != StageLead {
		return
	}
	s.Stage, s.StageChangedAt = StageProposal, changedAt
	if s.Probability == defaultProbability {
		s.Probability = proposalProbability
	}
}

// applyInitialStage completes the stage fields of a new sale.
func applyInitialStage(current *Sale, now database.Instant) {
	if current.OpenedAt.IsZero() {
		current.OpenedAt = now
	}
	current.OpenProbability = reopenedProbability
	current.StageChangedAt = current.OpenedAt
	if current.Stage.IsClosed() {
		current.StageChangedAt = now
		if current.ClosedAt != nil {
			current.StageChangedAt = *current.ClosedAt
		}
	}
	current.StageHistory = []StageEntry{{Stage: current.Stage, EnteredAt: current.StageChangedAt}}
	enforceStageInvariants(current)
}

// applyStageChange updates the fields that follow from the stage of an edited sale.
func applyStageChange(previous, current *Sale, now database.Instant) {
	defer enforceStageInvariants(current)
	defer restoreRateOnUndo(previous, current)
	if current.Stage == previous.Stage {
		current.StageChangedAt = previous.StageChangedAt
		return
	}

	if current.StageChangedAt.Equal(previous.StageChangedAt.Time) {
		current.StageChangedAt = now
	}
	current.StageHistory = addStageEntry(previous.StageHistory, StageEntry{current.Stage, current.StageChangedAt})

	if !previous.Stage.IsClosed() && current.Stage.IsClosed() {
		current.OpenProbability = previous.Probability
	}
	isReopened := previous.Stage.IsClosed() && !current.Stage.IsClosed()
	if isReopened && current.Probability == previous.Probability {
		current.Probability = previous.OpenProbability
	}
}

// restoreRateOnUndo gives a sale whose reopening is undone the rate at which it first closed. It
// needs the updated StageHistory, which only an undo shortens.
func restoreRateOnUndo(previous, current *Sale) {
	switch {
	case current.Currency != previous.Currency:
		current.PreviousExchangeRate = nil
	case previous.Stage.IsClosed() && !current.Stage.IsClosed():
		current.PreviousExchangeRate = previous.ExchangeRate
	case !previous.Stage.IsClosed() && current.Stage.IsClosed() && len(current.StageHistory) < len(previous.StageHistory):
		current.ExchangeRate = previous.PreviousExchangeRate
	}
}

// addStageEntry returns a copy of history that ends in entry. An entry equal to the last but one
// is an undo, which removes the last entry, so that the funnel does not count the undone stage.
func addStageEntry(history []StageEntry, entry StageEntry) []StageEntry {
	lastIndex := len(history) - 1
	if lastIndex > 0 && history[lastIndex-1].Stage == entry.Stage && history[lastIndex-1].EnteredAt.Equal(entry.EnteredAt.Time) {
		return slices.Clone(history[:lastIndex])
	}
	return append(slices.Clone(history), entry)
}

func enforceStageInvariants(current *Sale) {
	if current.Stage != StageLost {
		current.LostReason = ""
	}
	if !current.Stage.IsClosed() {
		current.ClosedAt = nil
		return
	}

	current.Probability = lostProbability
	if current.Stage == StageWon {
		current.Probability = wonProbability
	}
	if current.ClosedAt == nil {
		current.ClosedAt = new(current.StageChangedAt)
	}
	// A sale may be registered after it closed. The pipeline movement needs openedAt <= closedAt.
	if current.ClosedAt.Before(current.OpenedAt.Time) {
		current.OpenedAt = *current.ClosedAt
	}
}

// updateAmountHistory keeps the amount that an edit replaces. Amounts in another currency are not
// comparable, so a change of currency restarts the history.
func updateAmountHistory(previous, current *Sale, now database.Instant) {
	switch {
	case current.Currency != previous.Currency:
		current.AmountHistory = nil
	case !current.Amount.Equal(previous.Amount):
		current.AmountHistory = append(slices.Clone(previous.AmountHistory), AmountEntry{previous.Amount, now})
	}
}
