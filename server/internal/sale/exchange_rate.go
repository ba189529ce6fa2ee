package sale

import (
	"github.com/shopspring/decimal"

	"entente/server/internal/apperror"
	"entente/server/internal/money"
	"entente/server/internal/principal"
	"entente/server/internal/record"
	"entente/server/internal/tenant"
)

// ExchangeRate is the value of one unit of Currency in the workspace's base currency.
type ExchangeRate struct {
	record.Base
	Currency string          `json:"currency"`
	Rate     decimal.Decimal `json:"rate"`
}

// TableName implements record.Model.
func (ExchangeRate) TableName() string { return "exchange_rates" }

func registerExchangeRates(store *record.Store) {
	record.Register(store, record.Entity[ExchangeRate]{
		Name:      "exchange-rates",
		Noun:      "exchange rate",
		Authorize: record.AuthorizeRoles[ExchangeRate](principal.RoleAdmin, principal.RoleManager),
		Validate:  validateExchangeRate,
	})
	record.AfterWrite(store, freezeMissingRates)
	tenant.ProtectBaseCurrency[ExchangeRate](store, "TRUE", "exchange rates")
	tenant.ProtectBaseCurrency[Sale](store, "exchange_rate IS NOT NULL", "the rates of closed sales")
	tenant.ProtectBaseCurrency[Target](store, "TRUE", "sales targets")
}

func validateExchangeRate(tx *record.Tx, change record.Change[ExchangeRate]) error {
	current := change.Current
	workspace, err := tenant.GetWorkspace(tx)
	if err != nil {
		return err
	}
	isTaken, err := record.Exists[ExchangeRate](tx, "currency = ? AND id <> ?", current.Currency, current.ID)
	if err != nil {
		return err
	}

	fields := apperror.Fields{}
	fields.Check(money.IsCurrency(current.Currency), "currency", "Choose a currency from the list.")
	fields.Check(current.Currency != workspace.Currency, "currency", "The base currency needs no rate.")
	fields.Check(!isTaken, "currency", "This currency already has a rate.")
	fields.Check(current.Rate.IsPositive(), "rate", "Enter a rate above 0.")
	return fields.Err()
}

// updateFrozenRate gives a sale that closes the current rate of its currency, and clears the rate
// of an open one.
func updateFrozenRate(tx *record.Tx, change record.Change[Sale]) error {
	current := change.Current
	if current.Stage.IsClosed() && current.ExchangeRate != nil && !change.HasChanged("currency") {
		return nil
	}
	current.ExchangeRate = nil
	if !current.Stage.IsClosed() {
		return nil
	}
	exchangeRate, err := record.FindFirst[ExchangeRate](tx, "currency = ?", current.Currency)
	if exchangeRate != nil {
		current.ExchangeRate = &exchangeRate.Rate
	}
	return err
}

// freezeMissingRates gives the sales that closed before their currency had a rate its first one.
func freezeMissingRates(tx *record.Tx, change record.Change[ExchangeRate]) error {
	if change.Action == record.ActionDelete {
		return nil
	}
	return record.UpdateDerived[Sale](tx, map[string]any{"exchange_rate": change.Current.Rate},
		"currency = ? AND closed_at IS NOT NULL AND exchange_rate IS NULL", change.Current.Currency)
}
