package privacy

import (
	"encoding/json"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"entente/server/internal/record"
)

// plainTables holds the exported form of the tables that are not entities, as arguments of
// json_build_object. Naming each column keeps a later secret out of the exports.
var plainTables = map[string]string{
	"campaign_members": `'id', id, 'campaignId', campaign_id, 'contactId', contact_id, 'email', email, 'status', status,
		'statusReason', status_reason, 'sentAt', sent_at, 'respondedAt', responded_at, 'unsubscribedAt', unsubscribed_at,
		'followUpActivityId', follow_up_activity_id`,
	"campaign_exclusions": `'campaignId', campaign_id, 'contactId', contact_id`,
	"meeting_invitations": `'activityId', activity_id, 'organizerId', organizer_id, 'location', location, 'message', message,
		'isCancelled', is_cancelled, 'recipients', jsonb_path_query_array(recipients, '$[*].email')`,
	"record_changes": `'entity', entity, 'recordId', record_id, 'action', action, 'changedBy', changed_by,
		'changedAt', changed_at, 'fields', fields`,
}

// queryRows starts a query on the rows of an entity or a plain table that the caller may see.
func queryRows(scope *record.Scope, tableName string) *gorm.DB {
	if entity, isEntity := scope.FindTable(getEntityName(tableName)); isEntity {
		return entity.QueryWithDeleted(scope)
	}
	return scope.Table(tableName)
}

// scanRows passes each row of query to visit: a model, which is encoded as in the API, or for a plain
// table a json.RawMessage.
func scanRows(scope *record.Scope, tableName string, query *gorm.DB, visit func(row any) error) (err error) {
	if entity, isEntity := scope.FindTable(getEntityName(tableName)); isEntity {
		return entity.Scan(query, visit)
	}
	rows, err := query.Select("json_build_object(" + plainTables[tableName] + ")::text").Rows()
	if err != nil {
		return fmt.Errorf("read %s: %w", tableName, err)
	}
	defer func() { err = errors.Join(err, rows.Err(), rows.Close()) }()
	for rows.Next() {
		var encoded []byte
		if err := rows.Scan(&encoded); err != nil {
			return fmt.Errorf("scan row of %s: %w", tableName, err)
		}
		if err := visit(json.RawMessage(encoded)); err != nil {
			return err
		}
	}
	return nil
}
