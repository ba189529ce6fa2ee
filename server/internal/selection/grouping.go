package selection

import (
	"time"

	"entente/server/internal/apperror"
)

// BuildGroupJoin returns a lateral join that gives each record of entity one row per value of the
// field fieldName, as the text column grouped.key. A record without a value has one row with a
// NULL or empty key. A date yields its month as YYYY-MM, and an id field yields the id.
func BuildGroupJoin(entity Entity, fieldName string, now time.Time) (Condition, error) {
	source := sources[entity]
	field, isKnown := source.fields[fieldName]
	if !isKnown || field.kind == kindEmploymentDate {
		return Condition{}, apperror.InvalidField("field", "Choose another field to group by.")
	}
	key := Condition{SQL: "(" + field.expression + ")::text"}
	switch field.kind {
	case kindLabels:
		key.SQL = "jsonb_array_elements_text(" + field.expression + ")"
	case kindDate:
		key.SQL = "to_char(" + field.expression + ", 'YYYY-MM')"
	case kindInstant:
		key = Condition{"to_char(" + field.expression + " AT TIME ZONE ?, 'YYYY-MM')", []any{now.Location().String()}}
	default:
	}

	subquery := key.wrap("SELECT DISTINCT %s AS key")
	if field.isOnEmployment {
		isCurrent := buildCurrentEmploymentCondition(now)
		subquery = Condition{
			subquery.SQL + " " + source.employmentSource + " AND " + isCurrent.SQL,
			append(subquery.Arguments, isCurrent.Arguments...),
		}
	}
	return subquery.wrap("LEFT JOIN LATERAL (%s) AS grouped ON true"), nil
}
