package selection

import (
	"errors"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/database"
)

const (
	maxValueCount  = 500
	maxValueLength = 500
	// textArray binds a database.List[string] as text[].
	textArray = "ARRAY(SELECT jsonb_array_elements_text(?::jsonb))"
	// concernMembers binds organization ids and the tenant id.
	concernMembers = `WITH RECURSIVE member (id) AS (
		SELECT unnest(?::uuid[])
		UNION SELECT child.id FROM organizations AS child JOIN member ON child.tenant_id = ? AND child.parent_id = member.id
	) SELECT id FROM member`
)

// Both errors complete the user's message "Condition 2 …".
var (
	errUnsupportedOperator = errors.New("has a comparison that doesn't suit its field")
	errInvalidValue        = errors.New("needs a valid value")
)

var positiveOperators = map[string]string{
	"notEquals": "equals", "notContains": "contains", "notIn": "in", "isEmpty": "isNotEmpty", "notInLastDays": "inLastDays",
}

var numberComparisons = map[string]string{"equals": "=", "greaterThan": ">", "lessThan": "<", "atLeast": ">=", "atMost": "<="}

// splitNegation returns the positive form of operator, so that each condition is written once.
func splitNegation(operator string) (positiveOperator string, isNegated bool) {
	if positiveOperator, isNegated = positiveOperators[operator]; isNegated {
		return positiveOperator, true
	}
	return operator, false
}

func (field field) buildCondition(operator string, value any, environment Environment) (Condition, error) {
	if operator == "isNotEmpty" && field.kind != kindEmploymentDate {
		return field.buildPresenceCondition(), nil
	}
	values, err := readValues(value)
	if err != nil {
		return Condition{}, err
	}
	switch field.kind {
	case kindText:
		return buildTextCondition(field.expression, operator, values)
	case kindNumber:
		return buildNumberCondition(field.expression, operator, values)
	case kindDate, kindInstant, kindEmploymentDate:
		return field.buildDateCondition(operator, values, environment.Now)
	default:
		return field.buildMembershipCondition(operator, values, environment.TenantID)
	}
}

func (field field) buildPresenceCondition() Condition {
	switch field.kind {
	case kindText, kindChoice:
		return Condition{SQL: field.expression + " <> ''"}
	case kindLabels:
		return Condition{SQL: field.expression + " <> '[]'"}
	default:
		return Condition{SQL: field.expression + " IS NOT NULL"}
	}
}

// readValues returns a JSON scalar, or each element of a JSON array, as non-empty text.
func readValues(value any) ([]string, error) {
	elements, isList := value.([]any)
	if !isList {
		elements = []any{value}
	}
	if len(elements) == 0 || len(elements) > maxValueCount {
		return nil, errInvalidValue
	}
	values := make([]string, len(elements))
	for index, element := range elements {
		switch typed := element.(type) {
		case string:
			values[index] = strings.TrimSpace(typed)
		case float64:
			values[index] = strconv.FormatFloat(typed, 'f', -1, 64)
		case bool:
			values[index] = strconv.FormatBool(typed)
		}
		if values[index] == "" || len(values[index]) > maxValueLength {
			return nil, errInvalidValue
		}
	}
	return values, nil
}

func buildTextCondition(expression, operator string, values []string) (Condition, error) {
	folded := "fold_query_text(" + expression + ")"
	// The subqueries make PostgreSQL fold each value once, not once per row.
	switch operator {
	case "equals", "in":
		return Condition{folded + " = ANY(ARRAY(SELECT fold_query_text(jsonb_array_elements_text(?::jsonb))))", []any{database.List[string](values)}}, nil
	case "contains":
		return Condition{"strpos(" + folded + ", (SELECT fold_query_text(?))) > 0", []any{values[0]}}, nil
	case "startsWith":
		return Condition{"starts_with(" + folded + ", (SELECT fold_query_text(?)))", []any{values[0]}}, nil
	default:
		return Condition{}, errUnsupportedOperator
	}
}

func buildNumberCondition(expression, operator string, values []string) (Condition, error) {
	var numbers []any
	for _, value := range values {
		number, err := decimal.NewFromString(value)
		if err != nil || strings.ContainsAny(value, "eE") {
			return Condition{}, errInvalidValue
		}
		numbers = append(numbers, number)
	}
	comparison, isComparison := numberComparisons[operator]
	switch {
	case isComparison && len(numbers) == 1:
		return Condition{expression + " " + comparison + " ?::numeric", numbers}, nil
	case operator == "between" && len(numbers) == 2:
		return Condition{expression + " BETWEEN SYMMETRIC ?::numeric AND ?::numeric", numbers}, nil
	case isComparison || operator == "between":
		return Condition{}, errInvalidValue
	default:
		return Condition{}, errUnsupportedOperator
	}
}

func (field field) buildMembershipCondition(operator string, values []string, tenantID uuid.UUID) (Condition, error) {
	isAnyOf := operator == "equals" || operator == "in"
	if !isAnyOf && (field.kind != kindLabels || operator != "containsAll" && operator != "contains") {
		return Condition{}, errUnsupportedOperator
	}
	if field.kind == kindChoice {
		return Condition{field.expression + " = ANY(" + textArray + ")", []any{database.List[string](values)}}, nil
	}
	if field.kind == kindBoolean {
		isTrue, err := strconv.ParseBool(values[0])
		if err != nil {
			return Condition{}, errInvalidValue
		}
		if !isTrue {
			return Condition{SQL: "NOT " + field.expression}, nil
		}
		return Condition{SQL: field.expression}, nil
	}

	ids := make([]uuid.UUID, len(values))
	for index, value := range values {
		var err error
		if ids[index], err = uuid.Parse(value); err != nil {
			return Condition{}, errInvalidValue
		}
	}
	switch {
	case field.kind == kindReference:
		return Condition{field.expression + " = ANY(?)", []any{database.UUIDArray(ids)}}, nil
	case field.kind == kindConcern:
		return Condition{field.expression + " IN (" + concernMembers + ")", []any{database.UUIDArray(ids), tenantID}}, nil
	case isAnyOf:
		return Condition{"jsonb_exists_any(" + field.expression + ", " + textArray + ")", []any{database.List[uuid.UUID](ids)}}, nil
	default:
		return Condition{"jsonb_exists_all(" + field.expression + ", " + textArray + ")", []any{database.List[uuid.UUID](ids)}}, nil
	}
}
