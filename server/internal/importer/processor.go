package importer

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/importmap"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

// rowResult is a row and what the import did with it.
type rowResult struct {
	importmap.Row
	isUpdate bool
}

func (result *rowResult) getOutcome() api.ImportPreviewRowOutcome {
	switch {
	case result.SkipReason != "":
		return api.ImportPreviewRowOutcomeSkipped
	case result.isUpdate:
		return api.ImportPreviewRowOutcomeUpdated
	default:
		return api.ImportPreviewRowOutcomeCreated
	}
}

func (result *rowResult) addWarning(format string, arguments ...any) {
	result.Warnings = append(result.Warnings, fmt.Sprintf(format, arguments...))
}

// newRowError returns the error that skips the current row with reason.
func newRowError(format string, arguments ...any) error {
	return apperror.Refused("row_skipped", fmt.Sprintf(format, arguments...))
}

// processor holds what stays the same for every batch of one import.
type processor struct {
	entity    importmap.Entity
	labelID   *uuid.UUID
	caller    principal.Principal
	workspace *tenant.Workspace
	today     database.Date
	// usersByName holds the active users by folded name and by e-mail address.
	usersByName map[string][]*user.User
	// contactIDsByProfile is loaded when the first row with a social profile needs it.
	contactIDsByProfile  map[string]uuid.UUID
	newOrganizationCount int
}

// batch processes rows in one transaction. A preview runs the same code with a nil tx, and writes
// nothing.
type batch struct {
	*processor
	reader record.Reader
	tx     *record.Tx
	// labelIDsByName is keyed by buildLabelKey.
	labelIDsByName map[string]uuid.UUID
}

func newProcessor(scope *record.Scope, source *Import, workspace *tenant.Workspace) (*processor, error) {
	users, err := record.Find[user.User](scope, "active")
	if err != nil {
		return nil, err
	}
	usersByName := map[string][]*user.User{}
	for index, activeUser := range users {
		for _, key := range database.Deduplicate([]string{textnorm.Fold(activeUser.Name), activeUser.Email}) {
			usersByName[key] = append(usersByName[key], &users[index])
		}
	}
	return &processor{
		entity:      source.Entity,
		labelID:     source.Options.LabelID,
		caller:      scope.Principal,
		workspace:   workspace,
		today:       workspace.GetDate(time.Now()),
		usersByName: usersByName,
	}, nil
}

func (p *processor) processRows(reader record.Reader, tx *record.Tx, rows []importmap.Row) ([]*rowResult, error) {
	results := make([]*rowResult, len(rows))
	for index, row := range rows {
		results[index] = &rowResult{Row: row}
	}
	current := &batch{processor: p, reader: reader, tx: tx}
	if err := current.loadLabels(); err != nil {
		return nil, err
	}
	switch p.entity {
	case importmap.EntityContact:
		return results, current.importContacts(results)
	case importmap.EntityOrganization:
		return results, current.importOrganizations(results)
	default:
		return results, current.importSales(results)
	}
}

// forEachRow calls importRow for the rows that are not skipped, and skips a row that it refuses.
func forEachRow(results []*rowResult, importRow func(result *rowResult) error) error {
	for _, result := range results {
		if result.SkipReason != "" {
			continue
		}
		err := importRow(result)
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			result.SkipReason = refusal.Message
		} else if err != nil {
			return fmt.Errorf("import row %d: %w", result.Number, err)
		}
	}
	return nil
}

// collectValues returns the distinct non-empty results of getValue.
func collectValues(results []*rowResult, getValue func(values map[string]string) string) database.List[string] {
	var values database.List[string]
	isCollected := map[string]bool{"": true}
	for _, result := range results {
		if value := getValue(result.Values); !isCollected[value] {
			isCollected[value] = true
			values = append(values, value)
		}
	}
	return values
}

// findByValues returns the undeleted records whose SQL expression equals one of values.
func findByValues[T record.Model](reader record.Reader, expression string, values database.List[string]) ([]T, error) {
	if len(values) == 0 {
		return nil, nil
	}
	// The condition on '' lets PostgreSQL use a partial index.
	return record.Find[T](reader, expression+" <> '' AND "+expression+" = ANY(ARRAY(SELECT jsonb_array_elements_text(?::jsonb)))", values)
}
