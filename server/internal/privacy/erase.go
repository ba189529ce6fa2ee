package privacy

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/campaign"
	"entente/server/internal/correspondence"
	"entente/server/internal/database"
	"entente/server/internal/importer"
	"entente/server/internal/job"
	"entente/server/internal/record"
)

// errPersonChanged makes the job start again, with a new search.
var errPersonChanged = errors.New("the person's identifiers changed during the text search")

// Erasure records who erased a person and when. It holds ids only.
type Erasure struct {
	record.Base
	RecordIDs  database.Map[[]uuid.UUID] `json:"recordIds" gorm:"column:record_ids"`
	HasOptOut  bool                      `json:"hasOptOut"`
	ContactIDs database.List[uuid.UUID]  `json:"-" gorm:"column:contact_ids"`
}

// TableName implements record.Model.
func (Erasure) TableName() string {
	return "erasures"
}

// runErasure erases the rows in one transaction and then deletes the files. A repeat after the
// commit only deletes the files.
func (s *Service) runErasure(ctx context.Context, run *job.Run, payload personPayload) error {
	isErased, err := record.Exists[Erasure](s.Store.Read(ctx), "contact_ids @> ?", database.List[uuid.UUID]{payload.ContactID})
	if err != nil {
		return err
	}
	if !isErased {
		if err := s.eraseRows(ctx, run, payload.ContactID); err != nil {
			return err
		}
	}
	run.SetResult("Erased for good", nil)
	return s.deleteQueuedFiles(ctx, s.Store.Read(ctx).Table(fileDeletionsTable))
}

func (s *Service) eraseRows(ctx context.Context, run *job.Run, contactID uuid.UUID) error {
	scope, err := s.readAsAdmin(ctx)
	if err != nil {
		return err
	}
	subject, err := loadPerson(scope, contactID)
	if err != nil {
		return err
	}
	search, err := searchText(scope, subject, func(completedCount int) error {
		return run.SetProgress(ctx, completedCount, len(textSources)+1)
	})
	if err != nil {
		return err
	}
	return s.Store.Write(ctx, func(tx *record.Tx) error {
		current, err := subject.reload(tx)
		if err != nil {
			return err
		}
		return s.erasePerson(tx.Privileged(), current, search)
	})
}

func (s *Service) erasePerson(tx *record.Tx, subject *person, search *textSearch) error {
	if err := withdrawGeneratedFiles(tx); err != nil {
		return err
	}
	held, err := loadPersonInventory(&tx.Scope, subject)
	if err != nil {
		return err
	}
	if err := requireNoJobUsing(tx, held); err != nil {
		return err
	}
	if err := s.rememberErased(tx, subject, held.getKeys("mail")); err != nil {
		return err
	}
	if err := s.eraseAndRecount(tx, held); err != nil {
		return err
	}
	redactedKeys, err := search.redact(tx)
	if err != nil {
		return err
	}
	mailFiles, err := eraseMailOriginals(tx, slices.Concat(redactedKeys["correspondence"], held.getKeys("sharedMail")))
	if err != nil {
		return err
	}

	erasure := &Erasure{
		RecordIDs: database.Map[[]uuid.UUID]{}, HasOptOut: subject.hasOptOut(), ContactIDs: database.List[uuid.UUID](subject.listContactIDs()),
	}
	for _, set := range slices.Concat(held.sets, mailFiles.sets) {
		entityName := getEntityName(set.table)
		if _, isEntity := tx.FindTable(entityName); isEntity && set.isErased() {
			erasure.RecordIDs[entityName] = append(erasure.RecordIDs[entityName], set.keys...)
		}
	}
	return record.Create(tx, erasure)
}

// requireNoJobUsing makes the erasure wait for its next attempt while a running job has one of the
// person's records as its payload. Such a job, like the sending of a mail, stores what it has read.
func requireNoJobUsing(tx *record.Tx, held *inventory) error {
	var payloads []string
	err := tx.Table("jobs").Where("status = ? AND kind <> ?", job.StatusRunning, erasureJobKind).Pluck("payload", &payloads).Error
	if err != nil {
		return fmt.Errorf("list running jobs: %w", err)
	}
	isHeld := held.indexKeys()
	for _, text := range uuidPattern.FindAllString(strings.Join(payloads, " "), -1) {
		if isHeld[uuid.MustParse(text)] {
			return fmt.Errorf("a running job uses record %s", text)
		}
	}
	return nil
}

// withdrawGeneratedFiles queues the deletion of every job result and import file. They are temporary,
// and their formats cannot be searched reliably.
func withdrawGeneratedFiles(tx *record.Tx) error {
	importPaths, err := importer.WithdrawFiles(tx)
	if err != nil {
		return err
	}
	jobPaths, err := job.WithdrawFiles(tx, "true")
	if err != nil {
		return err
	}
	return enqueueFileDeletions(tx, slices.Concat(importPaths, jobPaths))
}

// eraseAndRecount erases held, and updates the figures of other records that counted its rows.
func (s *Service) eraseAndRecount(tx *record.Tx, held *inventory) error {
	var campaignIDs, contactIDs []uuid.UUID
	if err := tx.Table("campaign_members").Where("id = ANY(?)", held.getKeys("campaignMembers")).Pluck("campaign_id", &campaignIDs).Error; err != nil {
		return fmt.Errorf("list campaigns of a person: %w", err)
	}
	err := tx.Table("correspondence").Where("id = ANY(?)", held.getKeys("mail")).
		Select("DISTINCT CAST(jsonb_array_elements_text(contact_ids) AS uuid)").Scan(&contactIDs).Error
	if err != nil {
		return fmt.Errorf("list contacts of erased mail: %w", err)
	}
	if err := held.erase(tx); err != nil {
		return err
	}
	if err := campaign.UpdateCountsByID(tx, campaignIDs...); err != nil {
		return err
	}
	return s.LastActivity.Recompute(tx, contactIDs)
}

// eraseMailOriginals leaves only the redacted text of the mail with mailIDs, and returns the erased files.
func eraseMailOriginals(tx *record.Tx, mailIDs database.UUIDArray) (*inventory, error) {
	for _, mailID := range database.Deduplicate(database.List[uuid.UUID](mailIDs)) {
		if err := correspondence.KeepTextOnly(tx, mailID); err != nil {
			return nil, err
		}
	}
	files, err := loadInventory(&tx.Scope, redactedMailFiles, map[string]any{"redactedMail": mailIDs})
	if err != nil {
		return nil, err
	}
	return files, files.erase(tx)
}
