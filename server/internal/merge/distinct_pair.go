package merge

import (
	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/connection"
	"entente/server/internal/record"
)

// DistinctPair states that two contacts or two organizations are not duplicates.
type DistinctPair struct {
	record.Base
	RecordType string    `json:"recordType"`
	FirstID    uuid.UUID `json:"firstId"`
	SecondID   uuid.UUID `json:"secondId"`
}

// TableName implements record.Model.
func (DistinctPair) TableName() string {
	return "distinct_pairs"
}

func registerDistinctPairs(store *record.Store) {
	record.Register(store, record.Entity[DistinctPair]{
		Name:         "distinct-pairs",
		Noun:         "pair",
		Authorize:    record.AuthorizeShared[DistinctPair],
		Validate:     validateDistinctPair,
		SkipsHistory: true,
	})
}

func validateDistinctPair(tx *record.Tx, change record.Change[DistinctPair]) error {
	current := change.Current
	if current.FirstID == current.SecondID {
		return apperror.InvalidField("secondId", "These two have been merged, or are the same.")
	}
	if err := connection.RequireEnd(tx, "firstId", current.RecordType, current.FirstID); err != nil {
		return err
	}
	return connection.RequireEnd(tx, "secondId", current.RecordType, current.SecondID)
}

func dropDistinctPair(tx *record.Tx, ids pair) error {
	return dropRows[DistinctPair](tx, "(first_id, second_id) IN ((?, ?), (?, ?))", ids.keptID, ids.mergedID, ids.mergedID, ids.keptID)
}
