package outgoingmail

import (
	"fmt"

	"github.com/google/uuid"

	"entente/server/internal/record"
)

const restoreReason = "Delivery unknown: the server was restored from a backup. Check with the recipient before you send it again."

// FailAfterRestore fails the tenant's queued mail, which may have been sent after the backup, and
// returns the number of mails.
func FailAfterRestore(tx *record.Tx) (int, error) {
	var mailIDs []uuid.UUID
	if err := record.Query[OutgoingMail](tx).Where("status = ?", StatusQueued).Pluck("id", &mailIDs).Error; err != nil {
		return 0, fmt.Errorf("list queued mail: %w", err)
	}
	for _, mailID := range mailIDs {
		if err := markFailed(tx, mailID, restoreReason); err != nil {
			return 0, err
		}
	}
	return len(mailIDs), nil
}
