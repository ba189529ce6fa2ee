package tenant

import (
	"fmt"

	"entente/server/internal/apperror"
	"entente/server/internal/record"
)

// ProtectBaseCurrency refuses a change of the workspace's currency while a T meets condition,
// because stored amounts are not converted. Deleted records count, since they can be restored.
// pluralNoun is the users' word for the records.
func ProtectBaseCurrency[T record.Model](store *record.Store, condition, pluralNoun string) {
	record.BeforeWrite(store, func(tx *record.Tx, change record.Change[Workspace]) error {
		if change.Previous == nil || !change.HasChanged("currency") {
			return nil
		}
		var recordCount int64
		if err := record.QueryWithDeleted[T](tx).Where(condition).Count(&recordCount).Error; err != nil {
			return fmt.Errorf("count %T where %s: %w", *new(T), condition, err)
		}
		if recordCount == 0 {
			return nil
		}
		return apperror.InvalidField("currency",
			fmt.Sprintf("The base currency stays %s, because %s have been recorded in it.", change.Previous.Currency, pluralNoun))
	})
}
