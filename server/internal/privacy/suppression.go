package privacy

import (
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/contact"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/record"
)

// OptOutSourceErasure is the OptOutSource of a contact who has the address of an erased opt-out.
const OptOutSourceErasure = "erasure"

const (
	hashesTable    = "erased_hashes"
	hashKindOptOut = "opt_out"
	hashKindMail   = "mail"
)

// suppressions is what a write of a contact is checked against.
type suppressions struct {
	isErasedID     map[uuid.UUID]bool
	isOptedOutHash map[string]bool
}

// hashValue is keyed by SECRET_KEY, so a copy of the database does not confirm a guessed address.
func (s *Service) hashValue(tx *record.Tx, value string) string {
	return hex.EncodeToString(s.hashKey.Hash(tx.Principal.TenantID.String() + value))
}

// rememberErased keeps the person's opt-out and the fingerprints of their mail, as hashes.
func (s *Service) rememberErased(tx *record.Tx, subject *person, mailIDs database.UUIDArray) error {
	var fingerprints []string
	err := tx.Table("correspondence").Where("id = ANY(?) AND fingerprint <> ''", mailIDs).Pluck("fingerprint", &fingerprints).Error
	if err != nil {
		return fmt.Errorf("list fingerprints of %d messages: %w", len(mailIDs), err)
	}
	if err := s.storeHashes(tx, hashKindMail, fingerprints); err != nil || !subject.hasOptOut() {
		return err
	}

	emails := subject.listOwnEmails()
	for _, row := range subject.rows {
		if row.OptOut && row.Email != "" {
			emails = append(emails, row.Email)
		}
	}
	// An opt-out covers its address, so another contact who has it takes the opt-out over.
	values := map[string]any{"opt_out": true, "opt_out_at": tx.Now, "opt_out_source": OptOutSourceErasure}
	if err := record.UpdateDerived[contact.Contact](tx, values, "email IN ? AND NOT opt_out", []string(emails)); err != nil {
		return err
	}
	return s.storeHashes(tx, hashKindOptOut, emails)
}

func (s *Service) storeHashes(tx *record.Tx, kind string, values []string) error {
	hashes := make(database.List[string], len(values))
	for index, value := range values {
		hashes[index] = s.hashValue(tx, value)
	}
	const statement = `
		INSERT INTO erased_hashes (tenant_id, kind, hash)
		SELECT ?, ?, jsonb_array_elements_text(CAST(? AS jsonb)) ON CONFLICT DO NOTHING`
	if err := tx.DB().Exec(statement, tx.Principal.TenantID, kind, hashes).Error; err != nil {
		return fmt.Errorf("store %d hashes of kind %s: %w", len(hashes), kind, err)
	}
	return nil
}

func loadSuppressions(tx *record.Tx) (suppressions, error) {
	const statement = `
		SELECT jsonb_array_elements_text(contact_ids) AS value, true AS is_id FROM erasures WHERE tenant_id = @tenant
		UNION ALL
		SELECT hash, false FROM erased_hashes WHERE tenant_id = @tenant AND kind = 'opt_out'`
	var rows []struct {
		Value string
		IsID  bool
	}
	loaded := suppressions{isErasedID: map[uuid.UUID]bool{}, isOptedOutHash: map[string]bool{}}
	if err := tx.DB().Raw(statement, map[string]any{"tenant": tx.Principal.TenantID}).Scan(&rows).Error; err != nil {
		return loaded, fmt.Errorf("load erased ids and opt-outs: %w", err)
	}
	for _, row := range rows {
		if row.IsID {
			loaded.isErasedID[uuid.MustParse(row.Value)] = true
		} else {
			loaded.isOptedOutHash[row.Value] = true
		}
	}
	return loaded, nil
}

// checkContact refuses the id of an erased contact, which a phone may still have queued, and applies
// an erased opt-out to a contact who gets its address. Opting that contact in lifts it.
func (s *Service) checkContact(tx *record.Tx, change record.Change[contact.Contact]) error {
	current := change.Current
	getsAddress := change.Action == record.ActionCreate || change.HasChanged("email")
	if !getsAddress {
		if !change.HasChanged("optOut") || current.OptOut {
			return nil
		}
		const statement = "DELETE FROM erased_hashes WHERE tenant_id = ? AND kind = ? AND hash = ?"
		return tx.DB().Exec(statement, tx.Principal.TenantID, hashKindOptOut, s.hashValue(tx, current.Email)).Error
	}
	erased, err := record.LoadOnce(tx, func() (suppressions, error) { return loadSuppressions(tx) })
	if err != nil {
		return err
	}
	if erased.isErasedID[current.ID] {
		return apperror.Refused("erased", "An administrator has erased this person for good.")
	}
	if len(erased.isOptedOutHash) > 0 && !current.OptOut && erased.isOptedOutHash[s.hashValue(tx, current.Email)] {
		current.OptOut, current.OptOutAt, current.OptOutSource = true, new(tx.Now), OptOutSourceErasure
	}
	return nil
}

// checkMail keeps a mailbox that is read again from bringing an erased message back.
func (s *Service) checkMail(tx *record.Tx, change record.Change[correspondence.Correspondence]) error {
	item := change.Current
	isFromOutside := !slices.Contains([]correspondence.Source{correspondence.SourceManual, correspondence.SourceServer}, item.Source)
	if change.Action != record.ActionCreate || !isFromOutside {
		return nil
	}
	var matchCount int64
	err := tx.Table(hashesTable).Where("kind = ? AND hash = ?", hashKindMail, s.hashValue(tx, item.Fingerprint)).Count(&matchCount).Error
	if err != nil {
		return fmt.Errorf("look up fingerprint %s: %w", item.Fingerprint, err)
	}
	if matchCount > 0 {
		return apperror.Refused("erased", "This message was erased for good, so it can't be archived again.")
	}
	return nil
}
