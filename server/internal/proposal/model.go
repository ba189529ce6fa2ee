// Package proposal holds the price list and the versions of the proposal for a sale.
package proposal

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/database"
	"entente/server/internal/money"
	"entente/server/internal/record"
)

// Status tells where a version is in its life. Only a draft can change.
type Status string

// The statuses of the API.
const (
	StatusDraft      Status = "draft"
	StatusSent       Status = "sent"
	StatusSuperseded Status = "superseded"
	StatusAccepted   Status = "accepted"
)

// Proposal is one version. All versions for a sale share Number, and at most one is a draft.
type Proposal struct {
	record.Base
	SaleID       uuid.UUID           `json:"saleId"`
	Currency     string              `json:"currency"`
	Introduction string              `json:"introduction"`
	Terms        string              `json:"terms"`
	ValidUntil   *database.Date      `json:"validUntil"`
	Lines        database.List[Line] `json:"lines"`
	Status       Status              `json:"status"`
	SentAt       *database.Instant   `json:"sentAt"`

	Number     string          `json:"number" record:"derived"`
	Version    int             `json:"version" record:"derived"`
	Subtotal   decimal.Decimal `json:"subtotal" record:"derived"`
	Total      decimal.Decimal `json:"total" record:"derived"`
	DocumentID *uuid.UUID      `json:"documentId" record:"derived"`
}

// TableName implements record.Model.
func (Proposal) TableName() string { return "proposals" }

// Line is a copy of a product's details, so that a later price change leaves the proposal alone.
type Line struct {
	Name        string `json:"name"`
	Description string `json:"description"`
	Unit        string `json:"unit"`
	money.Line
}

// CalculateTotals sums the proposal's lines.
func (p *Proposal) CalculateTotals() money.Totals {
	figures := make([]money.Line, len(p.Lines))
	for index, line := range p.Lines {
		figures[index] = line.Line
	}
	return money.CalculateTotals(figures, p.Currency)
}
