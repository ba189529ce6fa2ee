// Package selection turns criteria into SQL conditions on contacts, organizations, sales and
// activities. Field and operator names come from allow-lists, and every value is bound.
package selection

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
)

// Entity is a kind of record that criteria apply to.
type Entity string

// The entities. Activities can be selected for an export but not saved as a query.
const (
	EntityContact      Entity = "contact"
	EntityOrganization Entity = "org"
	EntitySale         Entity = "sale"
	EntityActivity     Entity = "activity"
)

// Criterion is one row of the criteria builder.
type Criterion struct {
	Field    string `json:"field"`
	Operator string `json:"op"`
	Value    any    `json:"value"`
}

// Selection names records: those of the saved query QueryID, or else all of Entity, narrowed by
// Criteria and by IDs where these are set.
type Selection struct {
	QueryID  *uuid.UUID  `json:"queryId,omitempty"`
	Entity   Entity      `json:"entity,omitempty"`
	Criteria []Criterion `json:"criteria,omitempty"`
	IDs      []uuid.UUID `json:"ids,omitempty"`
}

// Condition is an SQL expression with its bound values.
type Condition struct {
	SQL       string
	Arguments []any
}

// Filter is a compiled selection. Its Condition refers to TableName and does not restrict the
// tenant or deleted_at.
type Filter struct {
	Condition
	Entity    Entity
	TableName string
}

// Environment is what criteria depend on besides their values.
type Environment struct {
	TenantID uuid.UUID
	// Now is in the workspace's time zone. Relative dates are counted from it.
	Now time.Time
}

// Compile returns the filter for criteria, or a 422.
func Compile(entity Entity, criteria []Criterion, ids []uuid.UUID, environment Environment) (Filter, error) {
	source, isKnown := sources[entity]
	if !isKnown {
		return Filter{}, apperror.InvalidField("entity", "Choose contacts, organizations or sales.")
	}
	conditions := []Condition{{SQL: "true"}}
	if ids != nil {
		conditions = append(conditions, Condition{source.tableName + ".id = ANY(?)", []any{database.UUIDArray(ids)}})
	}

	employment := employmentFilter{activeCondition: buildCurrentEmploymentCondition(environment.Now)}
	for index, criterion := range criteria {
		field, isKnown := source.fields[criterion.Field]
		if !isKnown {
			return Filter{}, newCriterionError(index, "has a field that doesn't exist")
		}
		operator, isNegated := splitNegation(criterion.Operator)
		condition, err := field.buildCondition(operator, criterion.Value, environment)
		if err != nil {
			return Filter{}, newCriterionError(index, err.Error())
		}
		switch {
		case field.kind == kindEmploymentDate:
			employment.activeCondition, employment.isDated = condition, true
		case field.isOnEmployment && isNegated:
			employment.excluded = append(employment.excluded, condition)
		case field.isOnEmployment:
			employment.required = append(employment.required, condition)
		case isNegated:
			// IS NOT TRUE also matches NULL, such as a contact that never had an activity.
			conditions = append(conditions, condition.wrap("(%s) IS NOT TRUE"))
		default:
			conditions = append(conditions, condition)
		}
	}
	conditions = append(conditions, employment.buildConditions(source.employmentSource)...)
	return Filter{Condition: joinConditions(conditions), Entity: entity, TableName: source.tableName}, nil
}

// employmentFilter collects the criteria on employments. The required ones must hold for one and
// the same employment, so that "Buyer" and "at Kade" do not match a buyer who also advises Kade.
type employmentFilter struct {
	activeCondition    Condition
	isDated            bool
	required, excluded []Condition
}

func (filter employmentFilter) buildConditions(employmentSource string) []Condition {
	var conditions []Condition
	if filter.isDated || len(filter.required) > 0 {
		conditions = append(conditions, joinConditions(append(filter.required, filter.activeCondition)).wrap("EXISTS (SELECT "+employmentSource+" AND %s)"))
	}
	for _, condition := range filter.excluded {
		conditions = append(conditions, joinConditions([]Condition{condition, filter.activeCondition}).wrap("NOT EXISTS (SELECT "+employmentSource+" AND %s)"))
	}
	return conditions
}

// buildCurrentEmploymentCondition matches what the app shows as current: an employment is past from
// its end date on.
func buildCurrentEmploymentCondition(now time.Time) Condition {
	today := database.NewDate(now)
	return Condition{
		"(employments.start_date IS NULL OR employments.start_date <= ?) AND (employments.end_date IS NULL OR employments.end_date > ?)",
		[]any{today, today},
	}
}

func (condition Condition) wrap(format string) Condition {
	return Condition{fmt.Sprintf(format, condition.SQL), condition.Arguments}
}

func joinConditions(conditions []Condition) Condition {
	var parts []string
	var arguments []any
	for _, condition := range conditions {
		parts = append(parts, "("+condition.SQL+")")
		arguments = append(arguments, condition.Arguments...)
	}
	return Condition{strings.Join(parts, " AND "), arguments}
}

func newCriterionError(index int, problem string) error {
	return apperror.InvalidField("criteria", fmt.Sprintf("Condition %d %s.", index+1, problem))
}
