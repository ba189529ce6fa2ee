package app

import (
	"context"
	"errors"
	"fmt"

	"entente/server/internal/campaign"
	"entente/server/internal/config"
	"entente/server/internal/outgoingmail"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// StoppedMail is the mail of one workspace that RecoverFromRestore kept from being sent.
type StoppedMail struct {
	WorkspaceName   string
	PausedCampaigns []campaign.Campaign
	FailedMailCount int
}

// RecoverFromRestore prepares a restored, migrated database: it stops the mail that may have been
// sent after the backup, and makes every phone pull again. It runs no job.
func RecoverFromRestore(ctx context.Context, settings config.Config) (stopped []StoppedMail, err error) {
	app := &App{Config: settings}
	defer func() { err = errors.Join(err, app.Close()) }()
	if _, err := app.wire(ctx); err != nil {
		return nil, err
	}
	var workspaces []tenant.Workspace
	if err := app.DB.WithContext(ctx).Select("tenant_id", "name").Order("name").Find(&workspaces).Error; err != nil {
		return nil, fmt.Errorf("list workspaces: %w", err)
	}
	for _, workspace := range workspaces {
		mail := StoppedMail{WorkspaceName: workspace.Name}
		err := app.Store.Write(principal.NewContext(ctx, principal.NewSystem(workspace.TenantID)), func(tx *record.Tx) (err error) {
			if mail.PausedCampaigns, err = campaign.PauseAfterRestore(tx.Privileged()); err != nil {
				return err
			}
			mail.FailedMailCount, err = outgoingmail.FailAfterRestore(tx.Privileged())
			return err
		})
		if err != nil {
			return nil, fmt.Errorf("stop mail of tenant %s: %w", workspace.TenantID, err)
		}
		stopped = append(stopped, mail)
	}
	return stopped, app.Store.ResetSyncEpochs(ctx)
}
