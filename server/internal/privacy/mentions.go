package privacy

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// textSource is a table whose free text can mention a person to whom its rows are not linked.
type textSource struct {
	table string
	// noun is the users' word for a row. Without it the mentions are redacted but not exported.
	noun string
	// keyColumn defaults to id.
	keyColumn string
	// changedAtColumn holds the tenant clock's value at the row's last write. Only small tables lack one.
	changedAtColumn string
	textColumns     []string
	// derivedColumns repeat textColumns in another form.
	derivedColumns []string
	jsonColumns    []string
}

const syncTimestamp = "sync_timestamp"

var textSources = []textSource{
	{table: "contacts", noun: "Contact", changedAtColumn: syncTimestamp, textColumns: []string{"notes"}},
	{table: "organizations", noun: "Organization", changedAtColumn: syncTimestamp, textColumns: []string{"notes"}},
	{table: "employments", noun: "Employment", changedAtColumn: syncTimestamp, textColumns: []string{"role_title"}},
	{table: "activities", noun: "Activity", changedAtColumn: syncTimestamp, textColumns: []string{"subject", "notes"}},
	{
		table: "sales", noun: "Sale", changedAtColumn: syncTimestamp,
		textColumns: []string{"title", "lost_reason", "notes"}, derivedColumns: []string{"sort_key"},
	},
	{
		table: "proposals", noun: "Proposal", changedAtColumn: syncTimestamp,
		textColumns: []string{"introduction", "terms"}, jsonColumns: []string{"lines"},
	},
	{
		table: "documents", noun: "Document", changedAtColumn: syncTimestamp,
		textColumns: []string{"title", "file_name", "category"}, jsonColumns: []string{"previous_versions"},
	},
	{
		table: "correspondence", noun: "Message", changedAtColumn: syncTimestamp,
		textColumns: []string{"subject", "body", "from_name"}, derivedColumns: []string{"html"},
		jsonColumns: []string{"attachments", "delivery_statuses"},
	},
	{table: "connections", noun: "Connection", changedAtColumn: syncTimestamp, textColumns: []string{"note"}},
	{table: "favours", noun: "Favour", changedAtColumn: syncTimestamp, textColumns: []string{"description"}},
	{table: "posts", noun: "Post", changedAtColumn: syncTimestamp, textColumns: []string{"title", "text", "url"}},
	{table: "products", noun: "Product", changedAtColumn: syncTimestamp, textColumns: []string{"name", "description"}},
	{
		table: "campaigns", noun: "Campaign", changedAtColumn: syncTimestamp,
		textColumns: []string{"name", "description", "mail_subject", "mail_body"},
	},
	{table: "templates", changedAtColumn: syncTimestamp, textColumns: []string{"name", "subject", "body"}},
	{table: "queries", changedAtColumn: syncTimestamp, textColumns: []string{"name"}, jsonColumns: []string{"criteria"}},
	{
		table: "outgoing_mails", changedAtColumn: syncTimestamp,
		textColumns: []string{"subject", "body"}, jsonColumns: []string{"attachments"},
	},
	{table: "notifications", changedAtColumn: syncTimestamp, textColumns: []string{"title", "body"}},
	{table: "record_changes", keyColumn: "record_id", changedAtColumn: "changed_at", jsonColumns: []string{"fields"}},
	{
		table: "meeting_invitations", keyColumn: "activity_id",
		textColumns: []string{"location", "message"}, jsonColumns: []string{"recipients"},
	},
	{table: "mail_uploads", textColumns: []string{"name"}},
	{table: "imports", textColumns: []string{"file_name", "message"}, jsonColumns: []string{"errors", "warnings"}},
	{table: "jobs", textColumns: []string{"title", "message"}, jsonColumns: []string{"payload", "result"}},
}

// mention is a row of a textSource that contains an identifier.
type mention struct {
	key uuid.UUID
	// rowLocation is the ctid, which is valid while the row is locked.
	rowLocation string
	// values and redactedValues hold the columns that contain an identifier.
	values, redactedValues map[string]string
}

// listTextSources returns none for an empty list, whose pattern would match every row.
func listTextSources(list identifiers) []textSource {
	if len(list) == 0 {
		return nil
	}
	return textSources
}

func (s textSource) getKeyColumn() string {
	return cmp.Or(s.keyColumn, "id")
}

func (s textSource) listColumns() []string {
	return slices.Concat(s.textColumns, s.derivedColumns, s.jsonColumns)
}

// queryCandidates reads every row, so for a large table it belongs outside the write transaction.
func (s textSource) queryCandidates(scope *record.Scope, list identifiers) *gorm.DB {
	return scope.Table(s.table).Where("concat_ws('|', "+strings.Join(s.listColumns(), ", ")+") ~* ?", list.buildPattern())
}

// scanMentions passes each row of query that contains one of list to visit.
func (s textSource) scanMentions(query *gorm.DB, list identifiers, visit func(found mention)) (err error) {
	columns := s.listColumns()
	rows, err := query.Select(s.getKeyColumn() + ", ctid::text, " + strings.Join(columns, "::text, ") + "::text").Rows()
	if err != nil {
		return fmt.Errorf("search %s: %w", s.table, err)
	}
	defer func() { err = errors.Join(err, rows.Err(), rows.Close()) }()
	for rows.Next() {
		found := mention{values: map[string]string{}, redactedValues: map[string]string{}}
		values := make([]string, len(columns))
		destinations := []any{&found.key, &found.rowLocation}
		for index := range values {
			destinations = append(destinations, &values[index])
		}
		if err := rows.Scan(destinations...); err != nil {
			return fmt.Errorf("scan row of %s: %w", s.table, err)
		}
		for index, column := range columns {
			redacted := list.redact(values[index])
			if isJSON := index >= len(columns)-len(s.jsonColumns); isJSON {
				if redacted, err = redactJSON(values[index], list); err != nil {
					return fmt.Errorf("redact %s.%s of %s: %w", s.table, column, found.key, err)
				}
			}
			if redacted != values[index] {
				found.values[column], found.redactedValues[column] = values[index], redacted
			}
		}
		if len(found.values) > 0 {
			visit(found)
		}
	}
	return nil
}

// redactMentions redacts the rows with one of keys and those written after scannedAt, and returns
// the keys of the rows that it changed.
func (s textSource) redactMentions(tx *record.Tx, list identifiers, keys database.UUIDArray, scannedAt database.Instant) ([]uuid.UUID, error) {
	query := s.queryCandidates(&tx.Scope, list)
	if s.changedAtColumn != "" {
		query = tx.Table(s.table).Where(s.getKeyColumn()+" = ANY(?) OR "+s.changedAtColumn+" > ?", keys, scannedAt)
	}
	var mentions []mention
	err := s.scanMentions(query.Clauses(clause.Locking{Strength: "UPDATE"}), list, func(found mention) { mentions = append(mentions, found) })
	if err != nil {
		return nil, err
	}
	var changedKeys []uuid.UUID
	for _, found := range mentions {
		parameters := map[string]any{"rowLocation": found.rowLocation}
		var assignments []string
		for _, column := range s.listColumns() {
			if value, isChanged := found.redactedValues[column]; isChanged {
				parameters[column] = value
				assignments = append(assignments, column+" = @"+column)
			}
		}
		err := updateRows(tx, s.table, strings.Join(assignments, ", "), "ctid = CAST(CAST(@rowLocation AS text) AS tid)", parameters)
		if err != nil {
			return nil, fmt.Errorf("redact %s %s: %w", s.table, found.key, err)
		}
		changedKeys = append(changedKeys, found.key)
	}
	return changedKeys, nil
}

// redactJSON redacts the strings of a JSON value, and returns encoded itself if none has changed.
func redactJSON(encoded string, list identifiers) (string, error) {
	decoder := json.NewDecoder(strings.NewReader(encoded))
	decoder.UseNumber()
	var decoded any
	if err := decoder.Decode(&decoded); err != nil {
		return "", err
	}
	hasChanged := false
	var redactValue func(value any) any
	redactValue = func(value any) any {
		switch typed := value.(type) {
		case string:
			redacted := list.redact(typed)
			hasChanged = hasChanged || redacted != typed
			return redacted
		case []any:
			for index := range typed {
				typed[index] = redactValue(typed[index])
			}
		case map[string]any:
			for key := range typed {
				typed[key] = redactValue(typed[key])
			}
		}
		return value
	}
	if decoded = redactValue(decoded); !hasChanged {
		return encoded, nil
	}
	redacted, err := json.Marshal(decoded)
	return string(redacted), err
}
