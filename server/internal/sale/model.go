// Package sale holds sales, the people involved in them, and the lists that they draw on: lost
// reasons, exchange rates and targets.
package sale

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"entente/server/internal/database"
	"entente/server/internal/record"
)

// Stage is a sale's position in the pipeline.
type Stage string

// The stages of the API.
const (
	StageLead        Stage = "lead"
	StageProposal    Stage = "proposal"
	StageNegotiation Stage = "negotiation"
	StageWon         Stage = "won"
	StageLost        Stage = "lost"
)

// OpenStages lists the stages of an open sale in pipeline order.
var OpenStages = []Stage{StageLead, StageProposal, StageNegotiation}

// IsClosed reports whether the stage is won or lost.
func (s Stage) IsClosed() bool {
	return s == StageWon || s == StageLost
}

func (s Stage) isValid() bool {
	return s.IsClosed() || slices.Contains(OpenStages, s)
}

// Sale is an opportunity to sell to an organization. A new one needs only Title, OrganizationID and
// Amount; the write fills in the rest.
type Sale struct {
	record.Base
	Title           string            `json:"title"`
	OrganizationID  uuid.UUID         `json:"organizationId"`
	ContactID       *uuid.UUID        `json:"contactId"`
	OwnerID         uuid.UUID         `json:"ownerId"`
	Amount          decimal.Decimal   `json:"amount"`
	Currency        string            `json:"currency"`
	Probability     int               `json:"probability"`
	OpenProbability int               `json:"openProbability"`
	Stage           Stage             `json:"stage"`
	ExpectedClose   database.Date     `json:"expectedClose"`
	FollowUpDate    *database.Date    `json:"followUpDate"`
	ProposalSentAt  *database.Instant `json:"proposalSentAt"`
	ValidUntil      *database.Date    `json:"validUntil"`
	OpenedAt        database.Instant  `json:"openedAt"`
	StageChangedAt  database.Instant  `json:"stageChangedAt"`
	ClosedAt        *database.Instant `json:"closedAt"`
	LostReason      string            `json:"lostReason"`
	Notes           string            `json:"notes"`

	ExchangeRate   *decimal.Decimal           `json:"exchangeRate" record:"derived"`
	StageHistory   database.List[StageEntry]  `json:"stageHistory" record:"derived"`
	SortKey        string                     `json:"sortKey" record:"derived"`
	AmountHistory  database.List[AmountEntry] `json:"-"`
	FractionDigits int32                      `json:"-"`
	// PreviousExchangeRate is the frozen rate that reopening cleared, which an undo restores.
	PreviousExchangeRate *decimal.Decimal `json:"-"`
}

// TableName implements record.Model.
func (Sale) TableName() string { return "sales" }

// StageEntry records that a sale entered a stage. Entries are in chronological order.
type StageEntry struct {
	Stage     Stage            `json:"stage"`
	EnteredAt database.Instant `json:"enteredAt"`
}

// AmountEntry is an earlier amount of a sale, from which the pipeline movement values the sale at
// a past instant. Entries are in chronological order.
type AmountEntry struct {
	Amount     decimal.Decimal  `json:"amount"`
	ReplacedAt database.Instant `json:"replacedAt"`
}
