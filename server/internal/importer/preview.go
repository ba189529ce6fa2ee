package importer

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"unicode/utf8"

	"entente/server/internal/api"
	"entente/server/internal/apperror"
	"entente/server/internal/importmap"
	"entente/server/internal/record"
	"entente/server/internal/spreadsheet"
	"entente/server/internal/tenant"
)

const (
	previewRowCount   = 10
	previewErrorCount = 20
	sampleValueCount  = 3
	maxSampleLength   = 80
)

// source is an uploaded file, read with the settings of its import.
type source struct {
	table     *spreadsheet.Table
	mapper    *importmap.Mapper
	processor *processor
}

func readTable(content []byte, choices importmap.Choices) (*spreadsheet.Table, error) {
	table, err := importmap.ReadFile(content, choices.Encoding, choices.SheetName)
	if fileError, isFileError := errors.AsType[*spreadsheet.FileError](err); isFileError {
		return nil, apperror.InvalidField("file", fileError.Message)
	}
	return table, err
}

// newSource also completes current: its row count, and the suggested mapping if it has none.
func newSource(scope *record.Scope, current *Import, table *spreadsheet.Table) (*source, error) {
	workspace, err := tenant.GetWorkspace(scope)
	if err != nil {
		return nil, err
	}
	current.RowCount = len(table.Rows)
	if current.Mapping == nil {
		current.Mapping = map[string]string(importmap.SuggestMapping(table, current.Entity))
	}
	options := importmap.Options{Choices: current.Options, BaseCurrency: workspace.Currency}
	mapper, err := importmap.NewMapper(table, current.Entity, importmap.Mapping(current.Mapping), options)
	if err != nil {
		return nil, apperror.InvalidField("mapping", "One of the columns is matched to a field that doesn't exist.")
	}
	rowProcessor, err := newProcessor(scope, current, workspace)
	return &source{table: table, mapper: mapper, processor: rowProcessor}, err
}

func (s *source) mapRows(tableRows []spreadsheet.Row) []importmap.Row {
	rows := make([]importmap.Row, len(tableRows))
	for index, tableRow := range tableRows {
		rows[index] = s.mapper.MapRow(tableRow)
	}
	return rows
}

func (s *source) buildPreview(scope *record.Scope) (*api.ImportPreview, error) {
	results, err := s.processor.processRows(scope, nil, s.mapRows(s.table.Rows))
	if err != nil {
		return nil, err
	}
	var progress Progress
	progress.addResults(results)

	preview := &api.ImportPreview{
		Questions:            s.mapper.Questions,
		SheetNames:           append([]string{}, s.table.SheetNames...),
		SheetName:            s.table.SheetName,
		Encoding:             s.table.Encoding,
		EncodingSample:       findEncodingSample(s.table),
		FooterRowCount:       len(s.table.FooterRows),
		Rows:                 []api.ImportPreviewRow{},
		Created:              progress.CreatedCount,
		Updated:              progress.UpdatedCount,
		Skipped:              progress.SkippedCount,
		NewOrganizationCount: s.processor.newOrganizationCount,
		Errors:               append([]api.ImportRowError{}, progress.Errors[:min(len(progress.Errors), previewErrorCount)]...),
		Warnings:             append([]api.ImportWarning{}, progress.Warnings...),
	}
	for _, field := range importmap.GetFields(s.processor.entity) {
		preview.Fields = append(preview.Fields, api.ImportField{Key: field.Key, Label: field.Label, Kind: string(field.Kind)})
	}
	for index, header := range s.table.Headers {
		preview.Columns = append(preview.Columns, api.ImportColumn{Header: header, SampleValues: listSampleValues(s.table, index)})
	}
	for _, result := range results[:min(len(results), previewRowCount)] {
		values := maps.Clone(result.Values)
		for key, list := range result.Lists {
			values[key] = strings.Join(list, ", ")
		}
		preview.Rows = append(preview.Rows, api.ImportPreviewRow{Row: result.Number, Outcome: result.getOutcome(), Reason: result.SkipReason, Values: values})
	}
	return preview, nil
}

func listSampleValues(table *spreadsheet.Table, columnIndex int) []string {
	values := []string{}
	for _, row := range table.Rows {
		if len(values) == sampleValueCount {
			break
		}
		if value := shortenSample(row.Cell(columnIndex)); value != "" && !slices.Contains(values, value) {
			values = append(values, value)
		}
	}
	return values
}

// findEncodingSample returns a value from which the user can tell whether a legacy encoding is right.
func findEncodingSample(table *spreadsheet.Table) string {
	if table.Encoding == "" || strings.HasPrefix(table.Encoding, "utf-") {
		return ""
	}
	for _, row := range table.Rows {
		for _, cell := range row.Cells {
			if sample := shortenSample(cell); utf8.RuneCountInString(sample) != len(sample) {
				return sample
			}
		}
	}
	return ""
}

func shortenSample(cell string) string {
	if len(cell) > maxSampleLength {
		cell = strings.ToValidUTF8(cell[:maxSampleLength], "")
	}
	return strings.ReplaceAll(cell, "\n", " ")
}
