package campaign

import (
	"fmt"

	"gorm.io/gorm"

	"entente/server/internal/contact"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// addressOptOut is the opt-out of a deleted contact, which still covers their address.
type addressOptOut struct {
	Email        string
	OptOutAt     *database.Instant
	OptOutSource string
}

// inheritAddressOptOut shows that opt-out on a contact who takes over the address. Mailings skip
// the address either way.
func inheritAddressOptOut(tx *record.Tx, change record.Change[contact.Contact]) error {
	current := change.Current
	claimsEmail := change.Action == record.ActionRestore || change.HasChanged("email")
	if current.OptOut || current.Email == "" || !claimsEmail {
		return nil
	}
	query := func() *gorm.DB { return tx.Table("contacts").Where("opt_out AND deleted_at IS NOT NULL") }
	var optOuts map[string]addressOptOut
	var err error
	if change.IsBulk {
		optOuts, err = record.LoadOnce(tx, func() (map[string]addressOptOut, error) { return loadAddressOptOuts(query()) })
	} else {
		optOuts, err = loadAddressOptOuts(query().Where("email = ?", current.Email))
	}
	if found, ok := optOuts[current.Email]; ok {
		current.OptOut, current.OptOutAt, current.OptOutSource = true, found.OptOutAt, found.OptOutSource
	}
	return err
}

func loadAddressOptOuts(query *gorm.DB) (map[string]addressOptOut, error) {
	var rows []addressOptOut
	if err := query.Select("email, opt_out_at, opt_out_source").Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load opt-outs of deleted contacts: %w", err)
	}
	optOuts := make(map[string]addressOptOut, len(rows))
	for _, row := range rows {
		optOuts[row.Email] = row
	}
	return optOuts, nil
}
