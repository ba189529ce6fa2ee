package report

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"entente/server/internal/api"
	"entente/server/internal/record"
)

// recordRow is an api.ReportRecord with the key by which its list is ordered.
type recordRow struct {
	ID       uuid.UUID
	Entity   string
	RecordID uuid.UUID
	Series   string
	Title    string
	Subtitle string
	Date     string
	SortKey  string
}

// buildPage takes up to pageSize+1 rows; the extra row tells that another page follows.
func buildPage(rows []recordRow, pageSize int) api.ReportRecordPage {
	page := api.ReportRecordPage{Items: []api.ReportRecord{}, NextCursor: nullable.NewNullNullable[string]()}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		last := rows[pageSize-1]
		page.NextCursor.Set(record.Cursor{Key: last.SortKey, ID: last.ID}.Encode())
	}
	for _, row := range rows {
		page.Items = append(page.Items, api.ReportRecord{
			ID: row.ID, Entity: row.Entity, RecordID: row.RecordID, Series: row.Series, Title: row.Title, Subtitle: row.Subtitle, Date: row.Date,
		})
	}
	return page
}
