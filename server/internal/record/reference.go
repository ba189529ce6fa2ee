package record

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// RequireReference returns a 422 for the field jsonName unless id is an undeleted T that the caller
// may see.
func RequireReference[T Model](tx *Tx, jsonName string, id uuid.UUID) error {
	target := getTable[T](tx.store)
	key := recordKey{target.Name, id}
	isLive, isCached := tx.state.isLive[key]
	// The cache does not record who may see a record.
	if !isCached || target.PrivateTo != "" || target.Visibility != nil {
		var err error
		if isLive, err = Exists[T](tx, "id = ?", id); err != nil {
			return err
		}
		tx.state.isLive[key] = isLive
	}
	if !isLive {
		return apperror.InvalidField(jsonName, "This "+target.Noun+" no longer exists.")
	}
	return nil
}

// CheckReference applies RequireReference to each id that change adds to the field jsonName, which
// is a uuid.UUID, a pointer to one or a list of them. An id that the record already held may refer
// to a deleted record, so that the record stays editable.
func CheckReference[Target, T Model](tx *Tx, change Change[T], jsonName string) error {
	referenceField := getFields[T]().getByJSONName(jsonName)
	var previousIDs []uuid.UUID
	if change.Previous != nil {
		previousIDs = getReferencedIDs(referenceField, change.Previous)
	}
	for _, id := range getReferencedIDs(referenceField, change.Current) {
		if slices.Contains(previousIDs, id) {
			continue
		}
		if err := RequireReference[Target](tx, jsonName, id); err != nil {
			return err
		}
	}
	return nil
}

// RequireUnique returns a 422 with message for the field jsonName if an undeleted record other than
// model meets an SQL condition.
func RequireUnique[T Model](tx *Tx, model *T, jsonName, message, condition string, arguments ...any) error {
	isTaken, err := Exists[T](tx, "("+condition+") AND id <> ?", append(slices.Clone(arguments), GetBase(model).ID)...)
	if isTaken {
		return apperror.InvalidField(jsonName, message)
	}
	return err
}

// PreloadReferences looks up ids with one query, so that the reference checks of a Batch need none.
func PreloadReferences[T Model](tx *Tx, ids []uuid.UUID) error {
	target := getTable[T](tx.store)
	var liveIDs []uuid.UUID
	if err := Query[T](tx).Where("id = ANY(?)", database.UUIDArray(ids)).Pluck("id", &liveIDs).Error; err != nil {
		return fmt.Errorf("preload references to %s: %w", target.Name, err)
	}
	for _, id := range liveIDs {
		tx.state.isLive[recordKey{target.Name, id}] = true
	}
	return nil
}

func getReferencedIDs(referenceField *field, model any) []uuid.UUID {
	switch value := referenceField.getValue(model).Interface().(type) {
	case uuid.UUID:
		return []uuid.UUID{value}
	case *uuid.UUID:
		if value == nil {
			return nil
		}
		return []uuid.UUID{*value}
	case database.List[uuid.UUID]:
		return value
	default:
		panic(fmt.Sprintf("field %s of type %T holds no ids", referenceField.jsonName, value))
	}
}
