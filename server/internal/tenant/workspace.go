// Package tenant creates tenants and holds the workspace, the record that describes one.
package tenant

import (
	"encoding/base64"
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/language"

	"entente/server/internal/apperror"
	"entente/server/internal/database"
	"entente/server/internal/money"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/textnorm"
	"entente/server/internal/user"
)

const logoURIPrefix = "data:image/png;base64,"

// Workspace has the id of its tenant.
type Workspace struct {
	record.Base
	Name     string `json:"name"`
	Address  string `json:"address"`
	Postcode string `json:"postcode"`
	City     string `json:"city"`
	Region   string `json:"region"`
	Country  string `json:"country"`
	// Currency is the base currency of all totals.
	Currency string `json:"currency"`
	TimeZone string `json:"timeZone"`
	// FeedsEnabled lets the server contact the sites whose feeds the users follow.
	FeedsEnabled bool `json:"feedsEnabled"`
	// Logo is empty or a PNG data URI, which lets the app show it offline.
	Logo string `json:"logo" record:"derived"`
}

// TableName implements record.Model.
func (Workspace) TableName() string {
	return "workspaces"
}

// Register adds the workspaces entity to store.
func Register(store *record.Store) {
	record.Register(store, record.Entity[Workspace]{
		Name: "workspaces",
		Noun: "workspace",
		Authorize: func(tx *record.Tx, _ record.Change[Workspace]) error {
			return tx.Principal.RequireRole(principal.RoleAdmin)
		},
		Validate: validateWorkspace,
	})
}

func validateWorkspace(_ *record.Tx, change record.Change[Workspace]) error {
	workspace := change.Current
	workspace.Name = textnorm.CollapseSpace(workspace.Name)
	workspace.Country = strings.ToUpper(workspace.Country)
	workspace.Currency = strings.ToUpper(workspace.Currency)

	fields := apperror.Fields{}
	fields.Check(workspace.Name != "", "name", "Enter a name.")
	fields.Check(workspace.Country == "" || isCountry(workspace.Country), "country", "Choose a country from the list.")
	fields.Check(money.IsCurrency(workspace.Currency), "currency", "Choose a currency from the list.")
	fields.Check(user.IsValidTimeZone(workspace.TimeZone), "timeZone", "Choose a time zone from the list.")
	return fields.Err()
}

func isCountry(code string) bool {
	region, err := language.ParseRegion(code)
	return err == nil && region.IsCountry()
}

// GetWorkspace returns the workspace of the scope's tenant, without its logo.
func GetWorkspace(scope record.Reader) (*Workspace, error) {
	var workspace Workspace
	if err := record.Query[Workspace](scope).Omit("logo").Take(&workspace).Error; err != nil {
		return nil, fmt.Errorf("load workspace: %w", err)
	}
	return &workspace, nil
}

// GetLogo returns the logo of the scope's tenant as a PNG file, or nil when there is none.
func GetLogo(scope record.Reader) ([]byte, error) {
	var workspace Workspace
	if err := record.Query[Workspace](scope).Select("logo").Take(&workspace).Error; err != nil {
		return nil, fmt.Errorf("load logo: %w", err)
	}
	if workspace.Logo == "" {
		return nil, nil
	}
	return base64.StdEncoding.DecodeString(strings.TrimPrefix(workspace.Logo, logoURIPrefix))
}

// GetLocation returns the workspace's time zone.
func (w *Workspace) GetLocation() *time.Location {
	return user.LoadLocation(w.TimeZone)
}

// GetDate returns the workspace's calendar date at instant.
func (w *Workspace) GetDate(instant time.Time) database.Date {
	return database.NewDate(instant.In(w.GetLocation()))
}
