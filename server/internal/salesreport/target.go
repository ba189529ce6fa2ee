package salesreport

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/shopspring/decimal"

	"entente/server/internal/money"
	"entente/server/internal/record"
	"entente/server/internal/sale"
)

type targetList []sale.Target

// loadTargets returns the targets of the months that overlap days. A concern has no targets.
func (r *report) loadTargets(days period) (targetList, error) {
	if r.filters.ConcernID != nil {
		return nil, nil
	}
	if r.filters.OwnerID != nil {
		return record.Find[sale.Target](r.scope, "month BETWEEN ? AND ? AND user_id = ?",
			getMonthStart(days.from), days.to, *r.filters.OwnerID)
	}
	return record.Find[sale.Target](r.scope, "month BETWEEN ? AND ?", getMonthStart(days.from), days.to)
}

// sum returns the target of userID, or of the team if userID is nil, over the whole months that
// overlap days. In a month without a team target, the team's is the sum of its members'. The result
// is nil when no month has a target.
func (targets targetList) sum(days period, userID *uuid.UUID) *decimal.Decimal {
	hasTeamTarget := map[int64]bool{}
	for _, target := range targets {
		if target.UserID == nil {
			hasTeamTarget[target.Month.Unix()] = true
		}
	}

	var amounts []decimal.Decimal
	firstMonth := getMonthStart(days.from)
	for _, target := range targets {
		isCounted := target.UserID == nil || !hasTeamTarget[target.Month.Unix()]
		if userID != nil {
			isCounted = target.UserID != nil && *target.UserID == *userID
		}
		if isCounted && !target.Month.Before(firstMonth.Time) && !target.Month.After(days.to.Time) {
			amounts = append(amounts, target.Amount)
		}
	}
	if len(amounts) == 0 {
		return nil
	}
	return new(decimal.Sum(decimal.Zero, amounts...))
}

func (r *report) encodeTarget(amount *decimal.Decimal) nullable.Nullable[string] {
	if amount == nil {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(money.Encode(*amount, r.currency))
}
