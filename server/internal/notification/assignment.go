package notification

import (
	"cmp"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/record"
	"entente/server/internal/user"
)

// mergeWindow is how long further assignments join an unread notification, so that a write in
// several batches yields one.
const mergeWindow = time.Minute

// notifyNewOwners tells users about the records that a colleague has assigned to them, once per
// entity.
func notifyNewOwners(tx *record.Tx, changes []record.OwnerChange) error {
	if tx.Principal.IsSystem() {
		return nil
	}
	type groupKey struct {
		ownerID uuid.UUID
		entity  string
	}
	groups := map[groupKey][]record.OwnerChange{}
	for _, change := range changes {
		if change.OwnerID != tx.Principal.UserID {
			key := groupKey{change.OwnerID, change.Entity}
			groups[key] = append(groups[key], change)
		}
	}
	for _, group := range groups {
		if err := notifyNewOwner(tx.Privileged(), group[0], len(group)); err != nil {
			return err
		}
	}
	return nil
}

func notifyNewOwner(tx *record.Tx, first record.OwnerChange, recordCount int) error {
	sender, err := record.Get[user.User](tx, tx.Principal.UserID)
	if err != nil {
		return err
	}
	recent, err := record.FindFirst[Notification](tx,
		"user_id = ? AND kind = ? AND ref_type = ? AND created_by = ? AND read_at IS NULL AND sync_timestamp > ?",
		first.OwnerID, KindAssigned, first.Entity, sender.ID, tx.Now.Add(-mergeWindow))
	if err != nil {
		return err
	}
	if recent != nil {
		if recent.RefID != nil && *recent.RefID == first.RecordID && recordCount == 1 {
			return nil
		}
		summarize(recent, sender, first.Noun, recent.RecordCount+recordCount)
		return record.Update(tx, recent)
	}

	recordName, err := getRecordName(first.Record)
	if err != nil {
		return err
	}
	notification := Notification{
		UserID:      first.OwnerID,
		Kind:        KindAssigned,
		Title:       fmt.Sprintf("%s assigned %s to you", sender.Name, addArticle(first.Noun)),
		Body:        recordName,
		RefType:     first.Entity,
		RefID:       &first.RecordID,
		RecordCount: 1,
	}
	if recordCount > 1 {
		summarize(&notification, sender, first.Noun, recordCount)
	}
	return Send(tx, notification)
}

// summarize turns a notification about one record into one about recordCount records.
func summarize(notification *Notification, sender *user.User, noun string, recordCount int) {
	notification.Title = fmt.Sprintf("%s assigned %d %s to you", sender.Name, recordCount, pluralize(noun))
	notification.Body, notification.RefID, notification.RecordCount = "", nil, recordCount
}

// getRecordName returns what users call model, whichever entity it belongs to.
func getRecordName(model any) (string, error) {
	encoded, err := json.Marshal(model)
	if err != nil {
		return "", fmt.Errorf("encode %T: %w", model, err)
	}
	var names struct{ Name, Title, Subject, FirstName, LastName string }
	if err := json.Unmarshal(encoded, &names); err != nil {
		return "", fmt.Errorf("read the name of %T: %w", model, err)
	}
	return cmp.Or(names.Name, names.Title, names.Subject, strings.TrimSpace(names.FirstName+" "+names.LastName)), nil
}

func addArticle(noun string) string {
	if strings.ContainsAny(noun[:1], "aeiou") {
		return "an " + noun
	}
	return "a " + noun
}

func pluralize(noun string) string {
	if stem, hasSuffix := strings.CutSuffix(noun, "y"); hasSuffix {
		return stem + "ies"
	}
	return noun + "s"
}
