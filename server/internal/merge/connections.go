package merge

import (
	"strings"

	"entente/server/internal/connection"
	"entente/server/internal/record"
)

// dropDoubleConnections drops the connections between the two records, and those of the merged one
// that the kept one has too. The note of such a double is added to the one that stays.
func dropDoubleConnections(tx *record.Tx, ids pair) error {
	err := dropRows[connection.Connection](tx, "(from_id, to_id) IN ((?, ?), (?, ?))", ids.keptID, ids.mergedID, ids.mergedID, ids.keptID)
	if err != nil {
		return err
	}
	links, err := record.Find[connection.Connection](tx, "(from_id = ? OR to_id = ?)", ids.mergedID, ids.mergedID)
	if err != nil {
		return err
	}
	for _, link := range links {
		if link.FromID == ids.mergedID {
			link.FromID = ids.keptID
		} else {
			link.ToID = ids.keptID
		}
		existing, err := connection.FindDuplicate(tx, &link)
		if err != nil {
			return err
		}
		if existing == nil {
			continue
		}
		if err := dropRows[connection.Connection](tx, "id = ?", link.ID); err != nil {
			return err
		}
		if !strings.Contains(existing.Note, link.Note) {
			existing.Note += "\n" + link.Note
			if err := record.Update(tx, existing); err != nil {
				return err
			}
		}
	}
	return nil
}
