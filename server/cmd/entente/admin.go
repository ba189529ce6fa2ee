package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"entente/server/internal/config"
	"entente/server/internal/database"
	"entente/server/internal/label"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/sale"
	"entente/server/internal/starter"
	"entente/server/internal/template"
	"entente/server/internal/tenant"
	"entente/server/internal/user"
)

func runMigrate(ctx context.Context, arguments []string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	return database.Migrate(ctx, settings.URL)
}

func runCreateTenant(ctx context.Context, arguments []string) error {
	input := tenant.CreateInput{AdminPassword: os.Getenv("ADMIN_PASSWORD")}
	flags := flag.NewFlagSet("create-tenant", flag.ContinueOnError)
	flags.StringVar(&input.Name, "name", "", "name of the workspace (required)")
	flags.StringVar(&input.AdminName, "admin-name", "", "name of the first administrator (required)")
	flags.StringVar(&input.AdminEmail, "admin-email", "", "e-mail address of the first administrator (required)")
	flags.StringVar(&input.Currency, "currency", "EUR", "ISO 4217 code of the base currency")
	flags.StringVar(&input.TimeZone, "time-zone", "UTC", "IANA time zone")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	if err := rejectArguments(flags.Args()); err != nil {
		return err
	}
	if input.Name == "" || input.AdminName == "" || input.AdminEmail == "" {
		return errors.New("--name, --admin-name and --admin-email are required")
	}

	return runWithStore(ctx, func(store *record.Store) error {
		user.Register(store)
		tenant.Register(store)
		sale.Register(store)
		label.Register(store)
		template.Register(store)
		admin, err := tenant.Create(ctx, store, input)
		if err != nil {
			return err
		}
		fmt.Printf("Created tenant %s with administrator %s\n", admin.TenantID, admin.Email)
		author := principal.Principal{TenantID: admin.TenantID, UserID: admin.ID, Role: admin.Role}
		return starter.CreateRecords(principal.NewContext(ctx, author), store)
	})
}

// runWithStore applies migrations and calls run with a store that has no entities.
func runWithStore(ctx context.Context, run func(store *record.Store) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	if err := database.Migrate(ctx, settings.URL); err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	return errors.Join(run(record.NewStore(db, nil)), database.Close(db))
}
