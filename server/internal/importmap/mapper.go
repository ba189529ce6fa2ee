package importmap

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"entente/server/internal/spreadsheet"
)

// Choices holds what the user has chosen for a file besides its Mapping.
type Choices struct {
	Encoding         string                       `json:"encoding,omitempty"`
	SheetName        string                       `json:"sheetName,omitempty"`
	DateOrder        spreadsheet.DateOrder        `json:"dateOrder,omitempty"`
	DecimalSeparator spreadsheet.DecimalSeparator `json:"decimalSeparator,omitempty"`
	// LabelID is added to every imported contact or organization.
	LabelID *uuid.UUID `json:"labelId,omitempty"`
}

// Options controls a Mapper.
type Options struct {
	Choices
	// BaseCurrency decides which dollar a bare dollar sign is.
	BaseCurrency string
}

// Question is an ambiguity that the file does not settle.
type Question struct {
	// Option is "dateOrder" or "decimalSeparator".
	Option string `json:"option"`
	Header string `json:"header"`
	Value  string `json:"value"`
}

// Row is a converted row. Values and Lists have no empty entries, so an empty cell erases nothing.
type Row struct {
	Number int
	// Values holds dates as YYYY-MM-DD, numbers with a decimal point and countries as ISO codes.
	Values map[string]string
	Lists  map[string][]string
	// SkipReason is set for a row that cannot be imported. It and Warnings are written for the user.
	SkipReason string
	Warnings   []string
}

// Mapper converts the rows of one table.
type Mapper struct {
	// Questions lists the ambiguities of the file, answered or not.
	Questions []Question

	table   *spreadsheet.Table
	entity  Entity
	options Options
	columns []column
}

type column struct {
	index            int
	field            Field
	dateOrder        spreadsheet.DateOrder
	decimalSeparator spreadsheet.DecimalSeparator
	// typeIndex is the index of Google's "Phone 1 - Label" column for this column, or -1.
	typeIndex int
	// holdsFractions is set for a probability column that runs from 0 to 1.
	holdsFractions bool
}

// NewMapper returns an error when mapping names an unknown field. Entries for headers that the
// table lacks are ignored, as happens after the user selects another sheet.
func NewMapper(table *spreadsheet.Table, entity Entity, mapping Mapping, options Options) (*Mapper, error) {
	mapper := &Mapper{Questions: []Question{}, table: table, entity: entity, options: options}
	for index, header := range table.Headers {
		if mapping[header] == "" {
			continue
		}
		field, isKnown := findField(entity, mapping[header])
		if !isKnown {
			return nil, fmt.Errorf("map column %q: entity %q has no field %q", header, entity, mapping[header])
		}
		mapper.columns = append(mapper.columns, mapper.inspectColumn(index, field))
	}
	return mapper, nil
}

func (mapper *Mapper) inspectColumn(index int, field Field) column {
	header := mapper.table.Headers[index]
	result := column{index: index, field: field, typeIndex: -1}
	var ambiguousValue string
	switch field.Kind {
	case KindDate:
		if result.dateOrder, ambiguousValue = mapper.table.DetectDateOrder(index); ambiguousValue != "" {
			result.dateOrder = mapper.options.DateOrder
			mapper.addQuestion(Question{"dateOrder", header, ambiguousValue})
		}
	case KindAmount, KindPercent:
		if result.decimalSeparator, ambiguousValue = mapper.table.DetectDecimalSeparator(index); ambiguousValue != "" {
			result.decimalSeparator = mapper.options.DecimalSeparator
			mapper.addQuestion(Question{"decimalSeparator", header, ambiguousValue})
		}
		result.holdsFractions = field.Kind == KindPercent && holdsFractions(mapper.table, result)
	case KindPhone:
		if prefix, isGoogleColumn := strings.CutSuffix(header, "Value"); isGoogleColumn {
			result.typeIndex = max(slices.Index(mapper.table.Headers, prefix+"Label"), slices.Index(mapper.table.Headers, prefix+"Type"))
		}
	default:
	}
	return result
}

func (mapper *Mapper) addQuestion(question Question) {
	if !slices.ContainsFunc(mapper.Questions, func(other Question) bool { return other.Option == question.Option }) {
		mapper.Questions = append(mapper.Questions, question)
	}
}

// FindUnansweredQuestion returns the first question that Options does not answer.
func (mapper *Mapper) FindUnansweredQuestion() (Question, bool) {
	for _, question := range mapper.Questions {
		if question.Option == "dateOrder" && mapper.options.DateOrder == "" ||
			question.Option == "decimalSeparator" && mapper.options.DecimalSeparator == "" {
			return question, true
		}
	}
	return Question{}, false
}

// MapRow converts one row of the table.
func (mapper *Mapper) MapRow(source spreadsheet.Row) Row {
	row := Row{Number: source.Number, Values: map[string]string{}, Lists: map[string][]string{}}
	if len(source.Cells) > len(mapper.table.Headers) {
		row.SkipReason = "It has more values than there are column names. A value may contain a separator."
	}
	for _, column := range mapper.columns {
		if source.Cell(column.index) == "" {
			continue
		}
		if skipReason := mapper.convertCell(&row, source, column); row.SkipReason == "" {
			row.SkipReason = skipReason
		}
	}
	if mapper.entity == EntityContact {
		completeName(row.Values)
		completeAddress(row.Values)
		completeEmails(&row)
	}
	for _, column := range mapper.columns {
		if field := column.field; row.SkipReason == "" && len([]rune(row.Values[field.Key])) > field.MaxLength {
			row.SkipReason = fmt.Sprintf("%s is longer than %d characters.", field.Label, field.MaxLength)
		}
	}
	return row
}
