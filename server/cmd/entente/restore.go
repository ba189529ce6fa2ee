package main

import (
	"context"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"

	"entente/server/internal/app"
	"entente/server/internal/config"
	"entente/server/internal/database"
)

func runResetSyncEpoch(ctx context.Context, arguments []string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.Database.URL); err != nil {
		return err
	}
	stoppedMail, err := app.RecoverFromRestore(ctx, settings)
	if err != nil {
		return err
	}
	for _, stopped := range stoppedMail {
		fmt.Printf("Workspace %q: sync epoch reset, queued e-mails marked as failed: %d\n", stopped.WorkspaceName, stopped.FailedMailCount)
		for _, paused := range stopped.PausedCampaigns {
			fmt.Printf("  Paused the mailing of campaign %q\n", paused.Name)
		}
	}
	return nil
}
