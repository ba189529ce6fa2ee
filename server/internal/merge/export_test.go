package merge

import "slices"

// ListReferenceColumns returns "table.column" for each reference that a merge moves.
func ListReferenceColumns() []string {
	var columns []string
	for _, each := range slices.Concat(contactReferences, organizationReferences) {
		columns = append(columns, each.table+"."+each.column)
	}
	return columns
}
