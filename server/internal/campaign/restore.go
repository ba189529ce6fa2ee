package campaign

import (
	"fmt"

	"entente/server/internal/record"
)

// PauseAfterRestore pauses the tenant's unfinished mailings and returns their campaigns. A backup
// does not know of the mail that was sent after it, so only a person may continue them.
func PauseAfterRestore(tx *record.Tx) ([]Campaign, error) {
	var campaigns []Campaign
	unfinishedStatuses := []MailingStatus{MailingScheduled, MailingSending, MailingPaused}
	if err := record.Query[Campaign](tx).Where("mailing_status IN ?", unfinishedStatuses).Find(&campaigns).Error; err != nil {
		return nil, fmt.Errorf("list unfinished mailings: %w", err)
	}
	for index := range campaigns {
		campaign := &campaigns[index]
		if campaign.PauseReason != PausedByRestore && campaign.Status != StatusClosed {
			if err := notifySender(tx, campaign, campaign.Name+" is paused", pauseMessages[PausedByRestore]); err != nil {
				return nil, err
			}
		}
		campaign.MailingStatus, campaign.PauseReason, campaign.BatchID = MailingPaused, PausedByRestore, nil
		if err := record.Update(tx, campaign); err != nil {
			return nil, err
		}
	}
	return campaigns, nil
}
