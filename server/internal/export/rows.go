package export

import (
	"encoding/json"
	"errors"
	"fmt"
	"iter"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/mergefield"
	"entente/server/internal/query"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
)

const listSeparator = "; "

// pageSize rows are read per statement, so that a slow reader of the file holds no connection.
const pageSize = 2000

// rowReader reads the matches of a selection as rows of text.
type rowReader struct {
	matches *query.Matches
	layout  layout
	// namesByID holds the names of users and labels.
	namesByID    map[string]string
	countryNames map[string]string
}

// BuildSheet returns a sheet whose rows are read, page by page, while it is written.
func BuildSheet(scope *record.Scope, matches *query.Matches, name string) (spreadsheet.Sheet, error) {
	reader, err := newRowReader(scope, matches, layouts[matches.Entity])
	if err != nil {
		return spreadsheet.Sheet{}, err
	}
	sheet := spreadsheet.Sheet{Name: name, Rows: reader.iterateRows()}
	for _, each := range reader.layout.columns {
		sheet.Columns = append(sheet.Columns, spreadsheet.Column{Header: each.header, Type: each.cellType})
	}
	return sheet, nil
}

func newRowReader(scope *record.Scope, matches *query.Matches, rowLayout layout) (*rowReader, error) {
	reader := &rowReader{matches: matches, layout: rowLayout, namesByID: map[string]string{}, countryNames: map[string]string{"": ""}}
	for _, tableName := range []string{"users", "labels"} {
		var rows []struct{ ID, Name string }
		if err := scope.Table(tableName).Select("id, name").Where("deleted_at IS NULL").Scan(&rows).Error; err != nil {
			return nil, fmt.Errorf("load names of %s: %w", tableName, err)
		}
		for _, row := range rows {
			reader.namesByID[row.ID] = row.Name
		}
	}
	return reader, nil
}

func (r *rowReader) iterateRows() iter.Seq2[[]string, error] {
	return func(yield func([]string, error) bool) {
		var after *record.Cursor
		for {
			rows, lastCursor, err := r.loadPage(after)
			if err != nil {
				yield(nil, err)
				return
			}
			for _, row := range rows {
				if !yield(row, nil) {
					return
				}
			}
			if len(rows) < pageSize {
				return
			}
			after = &lastCursor
		}
	}
}

func (r *rowReader) loadPage(after *record.Cursor) (rows [][]string, lastCursor record.Cursor, err error) {
	tableName := r.matches.TableName
	expressions := []string{r.matches.GetSortColumn() + "::text AS cursor_key", tableName + ".id AS cursor_id"}
	for _, each := range r.layout.columns {
		expressions = append(expressions, "coalesce(("+each.expression+")::text, '')")
	}
	result, err := r.matches.NewPageQuery(after, pageSize).Select(strings.Join(expressions, ", ")).
		Joins("JOIN workspaces ON workspaces.tenant_id = " + tableName + ".tenant_id AND workspaces.id = " + tableName + ".tenant_id" + r.layout.joins).Rows()
	if err != nil {
		return nil, lastCursor, fmt.Errorf("query page of %s: %w", tableName, err)
	}
	defer func() { err = errors.Join(err, result.Close()) }()

	var id string
	targets := append([]any{&lastCursor.Key, &id}, make([]any, len(r.layout.columns))...)
	for result.Next() {
		row := make([]string, len(r.layout.columns))
		for index := range row {
			targets[index+2] = &row[index]
		}
		if err := result.Scan(targets...); err != nil {
			return nil, lastCursor, fmt.Errorf("scan row of %s: %w", tableName, err)
		}
		for index, each := range r.layout.columns {
			if row[index], err = r.convertValue(row[index], each.conversion); err != nil {
				return nil, lastCursor, fmt.Errorf("convert column %q of %s: %w", each.header, id, err)
			}
		}
		rows = append(rows, row)
	}
	if len(rows) > 0 {
		lastCursor.ID, err = uuid.Parse(id)
	}
	return rows, lastCursor, errors.Join(err, result.Err())
}

func (r *rowReader) convertValue(value string, method conversion) (string, error) {
	switch method {
	case toUserName:
		return r.namesByID[value], nil
	case toCountryName:
		if _, isCached := r.countryNames[value]; !isCached {
			r.countryNames[value] = mergefield.GetCountryName(value)
		}
		return r.countryNames[value], nil
	case toLabelNames, toListText:
		var elements, texts []string
		if err := json.Unmarshal([]byte(value), &elements); err != nil {
			return "", err
		}
		for _, element := range elements {
			if method == toLabelNames {
				element = r.namesByID[element]
			}
			if element != "" {
				texts = append(texts, element)
			}
		}
		return strings.Join(texts, listSeparator), nil
	default:
		return value, nil
	}
}
