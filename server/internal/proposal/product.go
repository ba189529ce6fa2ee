package proposal

import (
	"strings"

	"github.com/shopspring/decimal"

	"entente/server/internal/apperror"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
	"entente/server/internal/textnorm"
)

// Product is an item of the price list. UnitPrice is before tax, in the base currency.
type Product struct {
	record.Base
	Name        string          `json:"name"`
	Description string          `json:"description"`
	Unit        string          `json:"unit"`
	UnitPrice   decimal.Decimal `json:"unitPrice"`
	TaxRate     decimal.Decimal `json:"taxRate"`
}

// TableName implements record.Model.
func (Product) TableName() string { return "products" }

func registerProducts(store *record.Store) {
	record.Register(store, record.Entity[Product]{
		Name:      "products",
		Noun:      "product",
		Authorize: record.AuthorizeRoles[Product](principal.RoleAdmin, principal.RoleManager),
		Validate:  validateProduct,
	})
	tenant.ProtectBaseCurrency[Product](store, "unit_price > 0", "product prices")
}

func validateProduct(_ *record.Tx, change record.Change[Product]) error {
	product := change.Current
	product.Name = textnorm.CollapseSpace(product.Name)
	product.Description = strings.TrimSpace(product.Description)
	product.Unit = textnorm.CollapseSpace(product.Unit)
	if product.Name == "" {
		return apperror.InvalidField("name", "Enter a name.")
	}
	return nil
}
